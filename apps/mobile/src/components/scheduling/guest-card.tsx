import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Appointment } from '@salon/core/contract/appointments';
import { GuestLink } from '@/components/guests/guest-link';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { SectionTitle } from '@/components/ui/section-title';
import { showFailure } from '@/components/ui/toast';
import { contactBy } from '@/lib/contact';

interface GuestCardProps {
  appointment: Appointment;
  phone: string | undefined;
}

/** Who is coming, and how to reach them. */
export function GuestCard({ appointment, phone }: GuestCardProps): ReactElement {
  const { guestId, guestName } = appointment;

  return (
    <>
      <SectionTitle title="Guest" />
      <Card>
        <View className="flex-row items-center gap-2">
          <GuestLink guestId={guestId} guestName={guestName} phone={phone} />
          {phone ? (
            <>
              <IconButton
                icon="call-outline"
                variant="tinted"
                label={`Call ${guestName}`}
                onPress={() => void contactBy('tel', phone).catch(showFailure)}
              />
              <IconButton
                icon="chatbubble-outline"
                variant="tinted"
                label={`Text ${guestName}`}
                onPress={() => void contactBy('sms', phone).catch(showFailure)}
              />
            </>
          ) : null}
        </View>
      </Card>
    </>
  );
}
