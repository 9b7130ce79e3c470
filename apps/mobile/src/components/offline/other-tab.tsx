import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';

export function OtherTab({ onUseHere }: { onUseHere: () => void }): ReactElement {
  return (
    <View role="main" className="flex-1 justify-center bg-page">
      <EmptyState
        icon="browsers-outline"
        message="Salon POS is open in another tab"
        hint="It works in one tab at a time. Saved changes come with you; a form left open there does not."
        action={{ label: 'Use it here', onPress: onUseHere }}
      />
    </View>
  );
}
