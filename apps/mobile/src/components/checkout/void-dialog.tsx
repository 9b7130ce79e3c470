import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Payment } from '@salon/core/contract/payments';
import { NeedsConnection } from '@/components/offline/needs-connection';
import { FigureRow } from '@/components/ui/figure-row';
import { LoadState } from '@/components/ui/load-state';
import { ReasonDialog } from '@/components/ui/reason-dialog';
import { Text } from '@/components/ui/text';
import { useMoney } from '@/hooks/use-money';
import { useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';

const REASONS = ['Wrong amount', 'Wrong method', 'Guest refunded'];

function VoidPreview({ paymentId }: { paymentId: string }): ReactElement {
  const money = useMoney();
  return (
    <LoadState read={useRead('previewVoid', { params: { id: paymentId } })}>
      {({ earnings, memberships }) => (
        <View className="gap-1 rounded-field bg-page p-3">
          <Text variant="label">
            {earnings.length > 0 ? 'Today’s earnings change' : 'Nobody’s earnings change'}
          </Text>
          {earnings.map(({ employeeId, employeeName, amount }) => (
            <FigureRow key={employeeId} label={employeeName} value={money(amount)} />
          ))}
          {memberships.map((name, index) => (
            <FigureRow key={index} label={name} value="Cancelled" />
          ))}
        </View>
      )}
    </LoadState>
  );
}

interface VoidDialogProps {
  payment: Payment;
  /** Records a refund that was made some other way, after the terminal refused the reversal. */
  refundedOutside: boolean;
  onClose: () => void;
}

export function VoidDialog({ payment, refundedOutside, onClose }: VoidDialogProps): ReactElement {
  const { write } = useWrite();
  const amount = useMoney()(payment.amount);
  const refund =
    payment.method === 'cash'
      ? `Hand ${amount} back in cash.`
      : 'The card reader is asked to reverse the charge.';
  const consequence = refundedOutside ? 'Nothing is sent to the card reader.' : refund;
  return (
    <ReasonDialog
      title={refundedOutside ? `Was ${amount} refunded outside the app?` : `Void ${amount}?`}
      message={`${consequence} The invoice returns to open.`}
      confirmLabel={refundedOutside ? 'Record refund' : 'Void payment'}
      suggestions={refundedOutside ? undefined : REASONS}
      onConfirm={(reason) =>
        write('voidPayment', { params: { id: payment.id }, body: { reason, refundedOutside } })
      }
      onClose={onClose}
    >
      <NeedsConnection action="Voiding" />
      <VoidPreview paymentId={payment.id} />
    </ReasonDialog>
  );
}
