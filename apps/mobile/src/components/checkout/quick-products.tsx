import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Invoice } from '@salon/core/contract/invoices';
import { Icon } from '@/components/ui/icon';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { reportingFailure } from '@/components/ui/toast';
import { Touch } from '@/components/ui/touch';
import { useInvoiceEdits } from '@/hooks/use-invoice';
import { useMoney } from '@/hooks/use-money';
import { useSellableItems } from '@/hooks/use-sellable-items';

const SHOWN = 4;

/** For the room that a desk has under the lines: the likeliest products, one tap each. */
export function QuickProducts({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { addItem } = useInvoiceEdits(invoice);
  const money = useMoney();
  const products = useSellableItems(invoice.centerId, invoice.guestId)
    .data?.filter(({ kind }) => kind === 'product')
    .slice(0, SHOWN);
  if (!products?.length) return null;
  return (
    <>
      <SectionTitle title="To take home" />
      <View className="flex-row flex-wrap gap-2">
        {products.map((item) => (
          <Touch
            key={item.id}
            label={`Add ${item.name}, ${money(item.price)}`}
            onPress={() => reportingFailure(() => addItem(item))}
            className="grow basis-[40%] flex-row items-center gap-2 rounded-card bg-card px-4 py-3"
          >
            <View className="flex-1">
              <Text variant="strong">{item.name}</Text>
              <Text variant="secondary">
                {[money(item.price), item.pick].filter(Boolean).join(' · ')}
              </Text>
            </View>
            <Icon name="add-circle-outline" size={28} color="accent-deep" />
          </Touch>
        ))}
      </View>
    </>
  );
}
