import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { amountBeforeDiscount } from '@salon/core/checkout/totals';
import { upgradeKinds } from '@salon/core/checkout/upgrades';
import type { Appointment } from '@salon/core/contract/appointments';
import type { CatalogItem } from '@salon/core/contract/catalog';
import { limits } from '@salon/core/limits';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useMoney } from '@/hooks/use-money';
import { useOnline } from '@/hooks/use-online';
import { useSellableItems } from '@/hooks/use-sellable-items';
import { useTask } from '@/hooks/use-task';
import { useAddUpgrade } from '@/hooks/use-upgrades';
import { pinnedText } from '@/lib/large-text';
import { CatalogSheet } from './catalog-sheet';

interface UpgradeSheetProps {
  appointment: Appointment;
  onClose: () => void;
}

/** Offer it where core's `canUpgrade` holds. Opening it, the item and Add are the three taps. */
export function UpgradeSheet({ appointment, onClose }: UpgradeSheetProps): ReactElement {
  const items = useSellableItems(appointment.centerId, appointment.guestId);
  const addUpgrade = useAddUpgrade();
  const money = useMoney();
  const online = useOnline();
  const { busy, failure, run } = useTask();
  const [chosen, setChosen] = useState<{ item: CatalogItem; qty: number } | null>(null);

  async function add({ item, qty }: NonNullable<typeof chosen>): Promise<void> {
    await addUpgrade(appointment, item, qty);
    onClose();
    showToast(
      online ? `${item.name} added to the invoice` : `${item.name} saved. It is sent once online.`,
    );
  }

  const footer = chosen ? (
    <>
      <Notice tone="bad" message={failure} />
      <View className="flex-row items-center gap-3">
        <Text variant="strong" className="flex-1" numberOfLines={2} {...pinnedText()}>
          {chosen.item.name}
        </Text>
        <Stepper
          label="quantity"
          value={chosen.qty}
          min={1}
          max={limits.lineQuantity}
          onChange={(qty) => setChosen({ ...chosen, qty })}
        />
      </View>
      <Button
        label={`Add to invoice · ${money(amountBeforeDiscount({ qty: chosen.qty, unitPrice: chosen.item.price }))}`}
        busy={busy}
        onPress={() => void run(() => add(chosen))}
      />
    </>
  ) : (
    <Button disabled label="Choose a service or product" />
  );

  return (
    <CatalogSheet
      title="Add upgrade"
      items={items}
      kinds={upgradeKinds}
      countOf={({ id }) => (id === chosen?.item.id ? chosen.qty : 0)}
      onPick={(item) => setChosen({ item, qty: 1 })}
      onClose={onClose}
      footer={footer}
    />
  );
}
