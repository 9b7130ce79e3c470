import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Appointment } from '@salon/core/contract/appointments';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { showFailure } from '@/components/ui/toast';
import { Touch } from '@/components/ui/touch';
import { contactBy } from '@/lib/contact';
import { useAppNavigation } from '@/navigation/params';

interface GuestCardProps {
  appointment: Appointment;
  phone: string | undefined;
}

/** Who is coming, and how to reach them. */
export function GuestCard({ appointment, phone }: GuestCardProps): ReactElement {
  const { guestId, guestName } = appointment;
  const navigation = useAppNavigation();

  return (
    <>
      <SectionTitle title="Guest" />
      <Card>
        <View className="flex-row items-center gap-2">
          <Touch
            label={`Profile of ${guestName}`}
            className="min-h-target flex-1 flex-row items-center gap-3"
            onPress={() => navigation.navigate('GuestProfile', { guestId })}
          >
            <Avatar name={guestName} />
            <View className="flex-1">
              <Text variant="strong" color="accent-deep">
                {guestName}
              </Text>
              {phone ? <Text variant="secondary">{phone}</Text> : null}
            </View>
          </Touch>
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
