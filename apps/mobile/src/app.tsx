import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { formatMoney } from '@salon/core/money/currency';

export function App(): ReactElement {
  return <Text className="p-5 text-lg">{formatMoney(0, 'USD')}</Text>;
}
