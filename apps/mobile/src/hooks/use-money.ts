import { formatMoney } from '@salon/core/money/currency';
import { useWorkplace } from '@/context/workplace';

/** Shows minor units in the business's currency. */
export function useMoney(): (minor: number) => string {
  const { currency } = useWorkplace().business;
  return (minor) => formatMoney(minor, currency);
}
