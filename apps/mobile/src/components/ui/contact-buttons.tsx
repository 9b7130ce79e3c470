import type { ReactElement } from 'react';
import { View } from 'react-native';
import { contactBy } from '@/lib/contact';
import { IconButton } from './icon-button';
import { showFailure } from './toast';

export function ContactButtons({ name, phone }: { name: string; phone: string }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <IconButton
        icon="call-outline"
        variant="tinted"
        label={`Call ${name}`}
        onPress={() => void contactBy('tel', phone).catch(showFailure)}
      />
      <IconButton
        icon="chatbubble-outline"
        variant="tinted"
        label={`Text ${name}`}
        onPress={() => void contactBy('sms', phone).catch(showFailure)}
      />
    </View>
  );
}
