import type { ReactElement } from 'react';
import { fullName } from '@salon/core/guests/name';
import { BookingActions } from '@/components/guests/booking-actions';
import { GuestForms } from '@/components/forms/guest-forms';
import { GuestPurchases, GuestVisits } from '@/components/guests/guest-history';
import { GuestMemberships } from '@/components/guests/guest-memberships';
import { GuestSummary } from '@/components/guests/guest-summary';
import { TreatmentHistory } from '@/components/treatments/treatment-history';
import { Button } from '@/components/ui/button';
import { PendingScreen } from '@/components/ui/pending-screen';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { TwoPanes } from '@/components/ui/two-panes';
import { useGuest } from '@/hooks/use-guests';
import type { ScreenProps } from '@/navigation/params';

export function GuestProfileScreen({
  route,
  navigation,
}: ScreenProps<'GuestProfile'>): ReactElement {
  const { guestId } = route.params;
  const guest = useGuest(guestId);
  if (!guest.data) return <PendingScreen title="Guest" read={guest} />;

  return (
    <Screen
      title={fullName(guest.data)}
      subtitle="Guest profile"
      actions={
        <Button
          compact
          variant="onDark"
          icon="create-outline"
          label="Edit"
          onPress={() => navigation.navigate('GuestForm', { guestId })}
        />
      }
      footer={<BookingActions guest={guest.data} />}
    >
      <TwoPanes
        first={
          <>
            <GuestSummary guest={guest.data} />
            <GuestVisits guestId={guestId} />
            <GuestForms guestId={guestId} />
          </>
        }
        second={
          <>
            <SectionTitle title="Treatments" />
            <TreatmentHistory guestId={guestId} />
            <GuestMemberships guestId={guestId} />
            <GuestPurchases guestId={guestId} />
          </>
        }
      />
    </Screen>
  );
}
