import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { evenSplit, tenderFor } from '@salon/core/checkout/tender';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useMoney } from '@/hooks/use-money';
import { AmountDialog } from './amount-dialog';
import { AmountTile } from './amount-tile';

const WAYS = [2, 3, 4, 5, 6, 7];

/** Even parts, or one amount. `paidBefore` counts the payments that had succeeded by then. */
export type Split = { paidBefore: number } & ({ ways: number } | { amount: number });

export interface Part {
  amount: number;
  /** Absent when the part is the whole balance and no split is running. */
  name?: string;
}

/** What the next payment is for. Even parts come from the balance, so a short approval carries over. */
export function nextPart(balance: number, paidCount: number, split: Split | null): Part {
  if (!split || balance <= 0) return { amount: balance };
  const done = paidCount - split.paidBefore;
  if ('amount' in split) {
    return done === 0
      ? { amount: Math.min(split.amount, balance), name: 'This part' }
      : { amount: balance };
  }
  if (done < 0 || done >= split.ways) return { amount: balance };
  const [amount = balance] = evenSplit(balance, split.ways - done);
  return { amount, name: `Part ${done + 1} of ${split.ways}` };
}

interface SplitSheetProps {
  balance: number;
  paidCount: number;
  isSplit: boolean;
  onSplit: (split: Split | null) => void;
  onClose: () => void;
}

export function SplitSheet(props: SplitSheetProps): ReactElement {
  const { balance, paidCount: paidBefore, isSplit, onSplit, onClose } = props;
  const money = useMoney();
  const [typing, setTyping] = useState(false);

  function choose(split: Split | null): void {
    onSplit(split);
    onClose();
  }

  if (typing) {
    return (
      <AmountDialog
        title="Split by amount"
        label="Amount of this part"
        hint={`Up to ${money(balance)}`}
        confirmLabel="Continue"
        onConfirm={(typed) =>
          onSplit({
            paidBefore,
            amount: tenderFor(balance, { method: 'card', amount: typed }).amount,
          })
        }
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={`Split ${money(balance)}`} onClose={onClose}>
      <Text color="ink-soft">Each part can be paid by card, wallet or cash.</Text>
      <View className="flex-row flex-wrap gap-2">
        {WAYS.map((ways) => (
          <AmountTile
            key={ways}
            large
            label={`${ways} ways`}
            detail={`${money(evenSplit(balance, ways).at(-1) ?? balance)} each`}
            onPress={() => choose({ paidBefore, ways })}
          />
        ))}
      </View>
      <Button variant="outline" label="By amount" onPress={() => setTyping(true)} />
      {isSplit && (
        <Button compact variant="quiet" label="Pay the rest in one" onPress={() => choose(null)} />
      )}
    </Sheet>
  );
}
