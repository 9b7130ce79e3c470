import type { ReactElement } from 'react';
import { can } from '@salon/core/access/permissions';
import { BookingForm } from '@/components/scheduling/booking-form';
import { EmptyState } from '@/components/ui/empty-state';
import { PendingScreen } from '@/components/ui/pending-screen';
import { Screen } from '@/components/ui/screen';
import { useWorkplace } from '@/context/workplace';
import type { BookingStart } from '@/hooks/use-booking-form';
import { useOffer } from '@/hooks/use-offer';
import { useRebooking } from '@/hooks/use-rebooking';
import type { ScreenProps } from '@/navigation/params';

const TITLE = 'New appointment';

/** Here `providerId` names the stand-in for a provider who has left. */
function Rebook({ fromId, ...start }: BookingStart & { fromId: string }): ReactElement {
  const { guestId, providerId } = start.params;
  const read = useRebooking({ appointmentId: fromId, guestId }, providerId);
  if (!read.data) return <PendingScreen title={TITLE} read={read} />;
  return <BookingForm {...start} rebooking={read.data} />;
}

export function NewAppointmentScreen({
  route: { params = {} },
  navigation,
}: ScreenProps<'NewAppointment'>): ReactElement {
  const { employee } = useWorkplace();
  const read = useOffer();
  if (!read.data) return <PendingScreen title={TITLE} read={read} />;

  if (read.data.services.length === 0) {
    const toCatalog = { label: 'Add a service', onPress: () => navigation.navigate('Catalog') };
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="cut-outline"
          message="Add services in Employees/Settings"
          hint="An appointment needs a service, and this center has none yet."
          action={can(employee, 'manage') ? toCatalog : undefined}
        />
      </Screen>
    );
  }

  const key = JSON.stringify([read.data.center.id, params]);
  const start = { params, offer: read.data };
  return params.rebookFromId ? (
    <Rebook key={key} {...start} fromId={params.rebookFromId} />
  ) : (
    <BookingForm key={key} {...start} />
  );
}
