import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { tipPresets, tipShares } from '@salon/core/checkout/tips';
import type { Invoice } from '@salon/core/contract/invoices';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chips';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { reportingFailure } from '@/components/ui/toast';
import { useInvoiceEdits } from '@/hooks/use-invoice';
import { useMoney } from '@/hooks/use-money';
import { useTeam } from '@/hooks/use-team';
import { useAppNavigation } from '@/navigation/params';
import { AmountDialog } from './amount-dialog';
import { AmountTiles } from './amount-tiles';

interface TipChoicesProps {
  invoice: Invoice;
  /** For a guest: large, and with nothing chosen for them. */
  large?: boolean;
  onChoose: (tip: number) => void;
}

export function TipChoices({ invoice, large, onChoose }: TipChoicesProps): ReactElement {
  const money = useMoney();
  const [typing, setTyping] = useState(false);
  const presets = tipPresets(invoice.items);
  const chosen = presets.find(({ amount }) => amount > 0 && amount === invoice.tip);
  const isCustom = invoice.tip > 0 && !chosen;
  const choose = (tip: number): void => reportingFailure(() => onChoose(tip));
  const other = { role: large ? 'button' : 'radio', className: 'grow basis-[40%]' } as const;

  return (
    <View role={large ? 'group' : 'radiogroup'} aria-label="Tip" className="gap-2">
      <AmountTiles
        large={large}
        amounts={presets.map((preset) => ({
          label: `${preset.percent}%`,
          detail: money(preset.amount),
          selected: large ? undefined : preset === chosen,
          onPress: () => choose(preset.amount),
        }))}
      />
      <View className="flex-row flex-wrap gap-2">
        <Chip
          {...other}
          label="No tip"
          selected={!large && invoice.tip === 0}
          onPress={() => choose(0)}
        />
        <Chip
          {...other}
          label={isCustom && !large ? `Custom · ${money(invoice.tip)}` : 'Custom'}
          selected={isCustom && !large}
          onPress={() => setTyping(true)}
        />
      </View>
      {typing && (
        <AmountDialog
          title="Custom tip"
          label="Tip amount"
          confirmLabel="Set tip"
          initial={isCustom ? invoice.tip : undefined}
          onConfirm={onChoose}
          onClose={() => setTyping(false)}
        />
      )}
    </View>
  );
}

export function TipCard({ invoice }: { invoice: Invoice }): ReactElement {
  const navigation = useAppNavigation();
  const { setTip } = useInvoiceEdits(invoice);
  const { nameOf } = useTeam();
  const money = useMoney();
  const shares = tipShares(invoice.items, invoice.tip).map(
    ({ providerId, amount }) => `${nameOf(providerId)} gets ${money(amount)}`,
  );

  return (
    <>
      <SectionTitle
        title="Tip"
        action={
          <Button
            compact
            variant="quiet"
            className="-my-3 -mr-3"
            icon="hand-left-outline"
            label="Ask the guest"
            onPress={() => navigation.navigate('Tip', { invoiceId: invoice.id })}
          />
        }
      />
      <Card>
        <TipChoices invoice={invoice} onChoose={setTip} />
        {invoice.tip > 0 && (
          <Text variant="secondary" className="text-center">
            {shares.join(' · ')}
          </Text>
        )}
      </Card>
    </>
  );
}
