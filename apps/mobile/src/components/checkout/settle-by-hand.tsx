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

const OUTCOMES = {
  succeeded: { label: 'It was charged', verb: 'charged', proof: 'Approved on the reader’s slip' },
  failed: {
    label: 'It was not charged',
    verb: 'not charged',
    proof: 'Not in the reader’s history',
  },
} as const;
type Outcome = keyof typeof OUTCOMES;

/** For a payment that the terminal never answered. */
export function SettleByHand({ payment }: { payment: Payment }): ReactElement {
  const manages = can(useWorkplace().employee, 'manage');
  const { write } = useWrite();
  const amount = useMoney()(payment.amount);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const advice = manages
    ? 'Look it up on the reader or its slip, then record what happened.'
    : 'Ask a manager to open this payment and settle it by hand.';

  return (
    <Notice
      tone="warn"
      title="The reader has not answered"
      message={`Do not charge the card again. ${advice}`}
    >
      {manages && (
        <View className="mt-1 flex-row flex-wrap gap-2">
          {(Object.keys(OUTCOMES) as Outcome[]).map((each) => (
            <Button
              key={each}
              compact
              variant="outline"
              className="grow"
              label={OUTCOMES[each].label}
              onPress={() => setOutcome(each)}
            />
          ))}
        </View>
      )}
      {outcome && (
        <ReasonDialog
          title={`Record ${amount} as ${OUTCOMES[outcome].verb}?`}
          message="This goes on the record under your name. If the reader later says otherwise, Day summary shows it."
          confirmLabel="Settle by hand"
          suggestions={[OUTCOMES[outcome].proof]}
          onConfirm={(reason) =>
            write('settlePayment', { params: { id: payment.id }, body: { outcome, reason } })
          }
          onClose={() => setOutcome(null)}
        />
      )}
    </Notice>
  );
}
