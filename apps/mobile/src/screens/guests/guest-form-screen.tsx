import type { ReactElement } from 'react';
import type { Guest } from '@salon/core/contract/guests';
import { fullName } from '@salon/core/guests/name';
import { ContactFields } from '@/components/guests/contact-fields';
import { Card } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { FormField } from '@/components/ui/form-field';
import { PendingScreen } from '@/components/ui/pending-screen';
import { SaveBar } from '@/components/ui/save-bar';
import { Screen } from '@/components/ui/screen';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useGuestForm } from '@/hooks/use-guest-form';
import { useGuest } from '@/hooks/use-guests';
import { useToday } from '@/hooks/use-now';
import { useAppNavigation, type ScreenProps } from '@/navigation/params';

function GuestForm({ guest }: { guest?: Guest }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const openProfile = ({ id }: Guest): void => navigation.replace('GuestProfile', { guestId: id });
  const form = useGuestForm({
    guest,
    onSaved: (saved) => {
      showToast('Guest saved');
      if (guest) navigation.goBack();
      else openProfile(saved);
    },
  });

  return (
    <Screen
      title={guest ? 'Edit guest' : 'New guest'}
      subtitle={guest && fullName(guest)}
      unsaved={form.unsaved}
      footer={<SaveBar form={form} label="Save guest" />}
    >
      <Card>
        <ContactFields form={form} onKnownGuest={guest ? undefined : openProfile} />
        <FormField
          form={form}
          name="dateOfBirth"
          as={DateField}
          label="Date of birth"
          max={today}
          onClear={() => form.setValue('dateOfBirth', null, { shouldDirty: true })}
        />
      </Card>
      <Card>
        <FormField form={form} name="notes" as={TextField} label="Notes" multiline />
        <FormField
          form={form}
          name="tags"
          as={TextField}
          label="Tags"
          hint="Separate them with commas."
        />
      </Card>
    </Screen>
  );
}

export function GuestFormScreen({ route }: ScreenProps<'GuestForm'>): ReactElement {
  const guestId = route.params?.guestId;
  const guest = useGuest(guestId);
  if (guestId && !guest.data) return <PendingScreen title="Guest" read={guest} />;
  return <GuestForm key={guestId} guest={guest.data} />;
}
