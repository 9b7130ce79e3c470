import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { amountBeforeDiscount, lineAmount } from '@salon/core/checkout/totals';
import type { Invoice, InvoiceItem } from '@salon/core/contract/invoices';
import { limits } from '@salon/core/limits';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import { Icon, IconCircle } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { reportingFailure } from '@/components/ui/toast';
import { Touch } from '@/components/ui/touch';
import { useInvoiceEdits } from '@/hooks/use-invoice';
import { useMoney } from '@/hooks/use-money';
import { useTeam } from '@/hooks/use-team';
import { useWaitingUpgrades } from '@/hooks/use-upgrades';
import { classNames } from '@/lib/class-names';
import { isTextLarge } from '@/lib/large-text';
import { kindLooks } from './catalog-kinds';
import { LineSheet } from './line-sheet';
import { NameAndAmount } from './name-and-amount';
import { WaitingBadge } from './visit-upgrades';

const ROW = 'min-h-[68px] flex-row items-center gap-3 px-4 py-3';

function LineFace({ line, waiting }: { line: InvoiceItem; waiting: boolean }): ReactElement {
  const money = useMoney();
  const { nameOf } = useTeam();
  const detail = [
    line.qty > 1 && `${line.qty} × ${money(line.unitPrice)}`,
    nameOf(line.providerId),
  ].filter(Boolean);
  return (
    <>
      {!isTextLarge() && <IconCircle name={kindLooks[line.kind].icon} />}
      <View className="flex-1 gap-0.5">
        <NameAndAmount name={line.name} amount={money(lineAmount(line))} />
        {detail.length > 0 && <Text variant="secondary">{detail.join(' · ')}</Text>}
        <View className="flex-row flex-wrap gap-1">
          {line.addedAsUpgrade && <Badge tone="accent" icon="sparkles" label="Upgrade" />}
          {line.discount > 0 && (
            <Badge
              tone="good"
              label={`${money(line.discount)} off ${money(amountBeforeDiscount(line))}`}
            />
          )}
          {waiting && <WaitingBadge refused={false} />}
        </View>
      </View>
    </>
  );
}

interface InvoiceLinesProps {
  invoice: Invoice;
  editable?: boolean;
}

export function InvoiceLines({ invoice, editable }: InvoiceLinesProps): ReactElement {
  const edits = useInvoiceEdits(invoice);
  const upgrades = useWaitingUpgrades(invoice.visitId);
  const [opened, setOpened] = useState<InvoiceItem | null>(null);

  function row(line: InvoiceItem): ReactElement {
    const waiting = upgrades.some(({ id }) => id === line.id);
    if (!editable || waiting) {
      return (
        <View key={line.id} className={ROW}>
          <LineFace line={line} waiting={waiting} />
        </View>
      );
    }
    return (
      <View key={line.id}>
        <Touch label={null} className={ROW} onPress={() => setOpened(line)}>
          <LineFace line={line} waiting={false} />
          <Icon name="chevron-forward" size={18} color="outline" />
        </Touch>
        {line.kind === 'product' && (
          <View
            className={classNames(
              '-mt-1 flex-row items-center justify-between pb-3 pr-2',
              isTextLarge() ? 'pl-4' : 'pl-[68px]',
            )}
          >
            <Stepper
              label={`quantity of ${line.name}`}
              value={line.qty}
              min={1}
              max={limits.lineQuantity}
              onChange={(qty) => reportingFailure(() => edits.changeLine(line, { qty }))}
            />
            <IconButton
              icon="trash-outline"
              label={`Remove ${line.name}`}
              onPress={() => reportingFailure(() => edits.removeLine(line))}
            />
          </View>
        )}
      </View>
    );
  }

  return (
    <>
      <RowGroup>{invoice.items.map(row)}</RowGroup>
      {opened && <LineSheet invoice={invoice} line={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
