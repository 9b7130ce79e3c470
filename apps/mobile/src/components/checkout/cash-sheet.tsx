import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { likelyTenders } from '@salon/core/checkout/cash-notes';
import { changeDue, tenderFor, type Tender } from '@salon/core/checkout/tender';
import { FigureRow } from '@/components/ui/figure-row';
import { FormField } from '@/components/ui/form-field';
import { MoneyField } from '@/components/ui/number-fields';
import { SaveBar } from '@/components/ui/save-bar';
import { Sheet } from '@/components/ui/sheet';
import { useWorkplace } from '@/context/workplace';
import { useForm } from '@/hooks/use-form';
import { useMoney } from '@/hooks/use-money';
import { typedAmount } from '@/lib/typed-fields';
import { AmountTiles } from './amount-tiles';
import { DoubleTapGuard } from './double-tap-guard';

interface CashSheetProps {
  due: number;
  onTake: (tender: Tender) => void;
  onClose: () => void;
}

export function CashSheet({ due, onTake, onClose }: CashSheetProps): ReactElement {
  const { currency } = useWorkplace().business;
  const money = useMoney();
  const [exact = due, ...notes] = likelyTenders(due, currency);

  function take(tendered: number): void {
    onTake(tenderFor(due, { method: 'cash', tendered }));
    onClose();
  }

  const schema = z.object({ tendered: typedAmount(currency) });
  const form = useForm({
    schema,
    initial: { tendered: '' },
    onSubmit: ({ tendered }) => take(tendered),
  });
  const typed = schema.safeParse(useWatch({ control: form.control })).data?.tendered;

  return (
    <Sheet title={`Cash · ${money(due)}`} onClose={onClose}>
      <DoubleTapGuard className="gap-2">
        <AmountTiles
          large
          amounts={[{ label: money(exact), detail: 'Exact', onPress: () => take(exact) }]}
        />
        <AmountTiles
          large
          amounts={notes.map((tendered) => ({
            label: money(tendered),
            detail: `Change ${money(changeDue(due, tendered))}`,
            onPress: () => take(tendered),
          }))}
        />
      </DoubleTapGuard>
      <FormField
        form={form}
        name="tendered"
        as={MoneyField}
        label="Amount tendered"
        currency={currency}
        onSubmitEditing={form.submit}
      />
      {typed !== undefined && typed < due ? (
        <FigureRow total label="Left to pay" value={money(due - typed)} />
      ) : (
        <FigureRow total label="Change due" value={money(changeDue(due, typed ?? 0))} />
      )}
      <SaveBar form={form} label="Take cash" />
    </Sheet>
  );
}
