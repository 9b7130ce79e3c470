import { useState, type ReactElement } from 'react';
import type { Split } from '@salon/core/checkout/split';
import { evenSplit, tenderFor } from '@salon/core/checkout/tender';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useMoney } from '@/hooks/use-money';
import { AmountDialog } from './amount-dialog';
import { AmountTiles } from './amount-tiles';

const WAYS = [2, 3, 4, 5, 6, 7];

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
      <AmountTiles
        large
        amounts={WAYS.map((ways) => ({
          label: `${ways} ways`,
          detail: `${money(evenSplit(balance, ways).at(-1) ?? balance)} each`,
          onPress: () => choose({ paidBefore, ways }),
        }))}
      />
      <Button variant="outline" label="By amount" onPress={() => setTyping(true)} />
      {isSplit && (
        <Button compact variant="quiet" label="Pay the rest in one" onPress={() => choose(null)} />
      )}
    </Sheet>
  );
}
