import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { can } from '@salon/core/access/permissions';
import type { Payment } from '@salon/core/contract/payments';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ReasonDialog } from '@/components/ui/reason-dialog';
import { useWorkplace } from '@/context/workplace';
import { useMoney } from '@/hooks/use-money';
import { useWrite } from '@/hooks/use-write';

const PROOFS = { succeeded: 'Shown on the reader’s slip', failed: 'Not in the reader’s history' };
type Outcome = keyof typeof PROOFS;

/** For a payment, or its reversal, that the terminal never answered. */
export function SettleByHand({ payment }: { payment: Payment }): ReactElement {
  const manages = can(useWorkplace().employee, 'manage');
  const { write } = useWrite();
  const amount = useMoney()(payment.amount);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const deed = payment.reversal === 'pending' ? 'reversed' : 'charged';
  const verdict = (chosen: Outcome): string => (chosen === 'succeeded' ? deed : `not ${deed}`);
  const advice = manages
    ? 'Look it up on the reader or its slip, then record what happened.'
    : 'Ask a manager to open this invoice and settle it by hand.';

  return (
    <Notice
      tone="warn"
      title="The reader has not answered"
      message={`The card may or may not have been ${deed}. ${advice}`}
    >
      {manages && (
        <View className="mt-1 flex-row flex-wrap gap-2">
          {(['succeeded', 'failed'] as const).map((each) => (
            <Button
              key={each}
              compact
              variant="outline"
              className="grow"
              label={`It was ${verdict(each)}`}
              onPress={() => setOutcome(each)}
            />
          ))}
        </View>
      )}
      {outcome && (
        <ReasonDialog
          title={`Record ${amount} as ${verdict(outcome)}?`}
          message="This goes on the record under your name. If the reader later says otherwise, Day summary shows it."
          confirmLabel="Settle by hand"
          suggestions={[PROOFS[outcome]]}
          onConfirm={(reason) =>
            write('settlePayment', { params: { id: payment.id }, body: { outcome, reason } })
          }
          onClose={() => setOutcome(null)}
        />
      )}
    </Notice>
  );
}
