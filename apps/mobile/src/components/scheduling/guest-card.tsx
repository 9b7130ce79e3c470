import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Appointment } from '@salon/core/contract/appointments';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card, Divider } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { showFailure } from '@/components/ui/toast';
import { Touch } from '@/components/ui/touch';
import { useGuest } from '@/hooks/use-guests';
import { contactBy } from '@/lib/contact';
import { useAppNavigation } from '@/navigation/params';

/** Who is coming: how to reach them, and what the salon has noted about them. */
export function GuestCard({ appointment }: { appointment: Appointment }): ReactElement {
  const { guestId, guestName } = appointment;
  const navigation = useAppNavigation();
  const guest = useGuest(guestId);
  const { phone = '', notes = '', tags = [] } = guest.data ?? {};
  const isMissing = guest.status === 'failed' || guest.status === 'offline';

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
        {isMissing && <Text variant="secondary">Their phone and notes could not be loaded.</Text>}
        {(notes !== '' || tags.length > 0) && <Divider />}
        {notes ? <Text selectable>{notes}</Text> : null}
        {tags.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {tags.map((tag) => (
              <Badge key={tag} tone="accent" label={tag} />
            ))}
          </View>
        )}
      </Card>
    </>
  );
}
