import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Guest } from '@salon/core/contract/guests';
import { fullName } from '@salon/core/guests/name';
import { RebookSheet } from '@/components/rebooking/rebook-sheet';
import { Button } from '@/components/ui/button';
import { useHistoryRead } from '@/hooks/use-appointments';
import { isTextLarge } from '@/lib/large-text';
import { useAppNavigation } from '@/navigation/params';

/** Books a guest from scratch, or their last visit again. */
export function BookingActions({ guest }: { guest: Guest }): ReactElement {
  const navigation = useAppNavigation();
  const [rebooking, setRebooking] = useState(false);
  const guestId = guest.id;
  const history = useHistoryRead(guestId);
  const last = history.data?.items.find(
    ({ status, kind }) => status === 'completed' && kind === 'service',
  );

  return (
    <View className="flex-row flex-wrap gap-2">
      {last && (
        <Button
          className="grow"
          variant="outline"
          label="Rebook"
          onPress={() => setRebooking(true)}
        />
      )}
      <Button
        className="grow"
        label={isTextLarge() ? 'Book' : 'Book appointment'}
        onPress={() => navigation.navigate('NewAppointment', { guestId })}
      />
      {rebooking && last && (
        <RebookSheet
          appointmentId={last.id}
          guestId={guestId}
          guestName={fullName(guest)}
          onClose={() => setRebooking(false)}
        />
      )}
    </View>
  );
}
