import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { isTextLarge } from '@/lib/large-text';

/** A name of more characters than this takes over two lines beside an amount. */
const LONG_NAME = 30;

/** The first line of a row. An amount that would squeeze the name goes under it. */
export function NameAndAmount({ name, amount }: { name: string; amount: string }): ReactElement {
  const share = name.length > LONG_NAME ? 'shrink grow basis-[75%]' : 'shrink grow basis-[58%]';
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Text variant="strong" className={isTextLarge() ? 'w-full' : share}>
        {name}
      </Text>
      <Text variant="strong">{amount}</Text>
    </View>
  );
}
