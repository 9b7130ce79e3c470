import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { awaitsSignature, canVoid } from '@salon/core/checkout/invoice-actions';
import type { Invoice } from '@salon/core/contract/invoices';
import type { Payment } from '@salon/core/contract/payments';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionTitle } from '@/components/ui/section-title';
import { useWorkplace } from '@/context/workplace';
import { useMoney } from '@/hooks/use-money';
import { useAppNavigation } from '@/navigation/params';
import { NoticeButton } from './notice-button';
import { SettleByHand } from './settle-by-hand';
import { VoidDialog } from './void-dialog';
import { entryLabels, methodLooks, paymentName } from './wording';

const STATUSES: Record<Payment['status'], BadgeProps> = {
  pending: { label: 'On the reader', tone: 'info' },
  succeeded: { label: 'Paid', tone: 'good' },
  failed: { label: 'Not charged', tone: 'bad' },
  voided: { label: 'Voided' },
};

/** A terminal only acknowledges a reversal, so none of these says "refunded to the card". */
const REVERSALS: Record<NonNullable<Payment['reversal']>, BadgeProps> = {
  pending: { label: 'Asking the reader to reverse', tone: 'info' },
  requested: { label: 'Reversal requested' },
  refused: { label: 'Reversal refused', tone: 'bad' },
  outside: { label: 'Refunded outside the app' },
};

function PaymentRow({ invoice, payment }: { invoice: Invoice; payment: Payment }): ReactElement {
  const { employee } = useWorkplace();
  const money = useMoney();
  const [voiding, setVoiding] = useState<{ outside: boolean } | null>(null);
  const { entryMode, tendered, change, reversal } = payment;
  const voidable = canVoid(employee, invoice, payment);
  const reversalIsOverdue = reversal === 'pending' && payment.overdue;
  const detail = [
    entryMode && entryLabels[entryMode],
    tendered && change && `${money(tendered)} tendered, ${money(change)} change`,
    payment.failureReason,
    payment.voidReason,
  ].filter(Boolean);

  return (
    <View>
      <ListRow
        icon={methodLooks[payment.method].icon}
        title={`${paymentName(payment)} · ${money(payment.amount)}`}
        subtitle={detail.join(' · ')}
        trailing={
          voidable && (
            <Button
              compact
              variant="tinted"
              label="Void"
              spokenLabel={`Void ${paymentName(payment)}, ${money(payment.amount)}`}
              onPress={() => setVoiding({ outside: false })}
            />
          )
        }
      >
        <View className="mt-1 flex-row flex-wrap gap-1">
          <Badge {...STATUSES[payment.status]} />
          {reversal && <Badge {...REVERSALS[reversal]} />}
          {payment.settledByHand && <Badge tone="warn" label="Settled by hand" />}
          {payment.signatureId && <Badge label="Signed" />}
        </View>
      </ListRow>
      {(reversal === 'refused' || reversalIsOverdue || payment.disagreement) && (
        <View className="gap-2 px-4 pb-3">
          {reversalIsOverdue && <SettleByHand payment={payment} />}
          <Notice tone="bad" title="The reader disagrees" message={payment.disagreement} />
          {reversal === 'refused' && <Notice tone="bad" message={payment.reversalFailure} />}
          {reversal === 'refused' && voidable && (
            <Button
              compact
              variant="outline"
              label="Refunded outside the app"
              onPress={() => setVoiding({ outside: true })}
            />
          )}
        </View>
      )}
      {voiding && (
        <VoidDialog
          payment={payment}
          refundedOutside={voiding.outside}
          onClose={() => setVoiding(null)}
        />
      )}
    </View>
  );
}

/** Every attempt on an invoice and its result. With none it shows nothing. */
export function PaymentList({ invoice }: { invoice: Invoice }): ReactElement | null {
  if (invoice.payments.length === 0) return null;
  return (
    <>
      <SectionTitle title="Payments" />
      <RowGroup>
        {invoice.payments.map((payment) => (
          <PaymentRow key={payment.id} invoice={invoice} payment={payment} />
        ))}
      </RowGroup>
    </>
  );
}

export function MissingSignature({ invoice }: { invoice: Invoice }): ReactElement | null {
  const navigation = useAppNavigation();
  const unsigned = invoice.signatureMissing && invoice.payments.find(awaitsSignature);
  if (!unsigned) return null;
  return (
    <Notice
      tone="warn"
      title="Signature missing"
      message="The payment stands. The guest can still sign."
    >
      <NoticeButton
        label="Collect signature"
        onPress={() =>
          navigation.navigate('Signature', { invoiceId: invoice.id, paymentId: unsigned.id })
        }
      />
    </Notice>
  );
}
