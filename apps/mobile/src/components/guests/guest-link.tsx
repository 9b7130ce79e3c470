import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { useAppNavigation } from '@/navigation/params';

interface GuestLinkProps {
  guestId: string;
  guestName: string;
  phone?: string;
}

/** A guest at the head of a card, leading to their profile. */
export function GuestLink({ guestId, guestName, phone }: GuestLinkProps): ReactElement {
  const navigation = useAppNavigation();
  return (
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
  );
}
