import type { ReactElement } from 'react';
import { can } from '@salon/core/access/permissions';
import { BookingForm } from '@/components/scheduling/booking-form';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadState } from '@/components/ui/load-state';
import { Screen } from '@/components/ui/screen';
import { useWorkplace } from '@/context/workplace';
import { useVisit } from '@/hooks/use-appointments';
import { useOffer } from '@/hooks/use-offer';
import { usePastAppointment } from '@/hooks/use-rebooking';
import type { ScreenProps } from '@/navigation/params';

export function NewAppointmentScreen({
  route: { params = {} },
  navigation,
}: ScreenProps<'NewAppointment'>): ReactElement {
  const { employee } = useWorkplace();
  const offer = useOffer();
  const { rebookFromId } = params;
  const past = usePastAppointment(rebookFromId, params.guestId);
  const pastVisit = useVisit(past.data);
  const rebooking = past.data && pastVisit.data && { from: past.data, visit: pastVisit.data };

  function whyNot(): ReactElement | null {
    if (!offer.data) return <LoadState read={offer} />;
    if (rebookFromId && !rebooking)
      return past.data ? <LoadState read={pastVisit} /> : <LoadState read={past} />;
    if (offer.data.services.length > 0) return null;
    const toCatalog = { label: 'Add a service', onPress: () => navigation.navigate('Catalog') };
    return (
      <EmptyState
        icon="cut-outline"
        message="Add services in Employees/Settings"
        hint="An appointment needs a service, and this center has none yet."
        action={can(employee, 'manage') ? toCatalog : undefined}
      />
    );
  }

  const obstacle = whyNot();
  if (obstacle || !offer.data) return <Screen title="New appointment">{obstacle}</Screen>;
  return (
    <BookingForm
      key={JSON.stringify(params)}
      params={params}
      offer={offer.data}
      rebooking={rebooking}
    />
  );
}
