import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sizes } from '@/constants/theme';

export function SheetHandle(): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-t-header bg-page"
      style={{ height: sizes.sheetHandle }}
    >
      <View className="h-1 w-10 rounded-full bg-outline" />
    </View>
  );
}
