import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { awaitsSignature } from '@salon/core/checkout/invoice-actions';
import { nextPart, type Split } from '@salon/core/checkout/split';
import type { Invoice } from '@salon/core/contract/invoices';
import { BigFigure } from '@/components/checkout/big-figure';
import { DoubleTapGuard } from '@/components/checkout/double-tap-guard';
import { InvoiceFrame } from '@/components/checkout/invoice-frame';
import { PaymentChoice } from '@/components/checkout/payment-choice';
import { PaymentFooter } from '@/components/checkout/payment-footer';
import { PaymentList } from '@/components/checkout/payment-list';
import {
  OnTheReader,
  PartPaid,
  ResultUnknown,
  Sending,
  Trouble,
} from '@/components/checkout/payment-progress';
import { SplitSheet } from '@/components/checkout/split-sheet';
import { TimelineButton } from '@/components/checkout/timeline-button';
import { invoiceCaption } from '@/components/checkout/wording';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useMoney } from '@/hooks/use-money';
import { useKeptAttempt, usePaymentRun } from '@/hooks/use-payment-run';
import { useTillExit } from '@/hooks/use-till-exit';
import { useVisitUnstarted } from '@/hooks/use-visit-unstarted';
import { useScreenAwake } from '@/lib/keep-awake';
import { isTextLarge } from '@/lib/large-text';
import { useAppNavigation, type ScreenProps } from '@/navigation/params';
import type { PaymentStep } from '@/services/payment-run';

const ENDS_THE_VISIT = {
  full: 'This visit has not started. Paying ends it, and anything added later is a new sale.',
  brief: 'Visit not started. Paying ends it.',
};

type Finished = Extract<PaymentStep, { name: 'finished' }>;

/** After a success: Signature if the center asks for one, and Receipt once nothing is left to pay. */
function useMoveOn(success: Finished | null): void {
  const navigation = useAppNavigation();
  const exit = useTillExit();
  const focused = useIsFocused();
  const moveOn = useEffectEvent(({ payment, invoice }: Finished) => {
    const params = { invoiceId: invoice.id, paymentId: payment.id };
    const mustSign = invoice.signatureMissing && awaitsSignature(payment);
    if (!focused) return;
    if (invoice.status === 'paid') exit(mustSign ? 'Signature' : 'Receipt', params);
    else if (mustSign) navigation.navigate('Signature', params);
  });
  useEffect(() => {
    if (success) moveOn(success);
  }, [success]);
}

/** What the screen shows at one step. */
interface Face {
  label?: string;
  amount: number;
  body: ReactNode;
  footer?: ReactNode;
}

function Paying({ invoice }: { invoice: Invoice }): ReactElement {
  const payments = usePaymentRun(invoice);
  const { run, step } = payments;
  const exit = useTillExit();
  const money = useMoney();
  const [split, setSplit] = useState<Split | null>(null);
  const [splitting, setSplitting] = useState(false);
  const kept = useKeptAttempt(invoice.id);
  const [sent, setSent] = useState(kept);
  if (kept && kept !== sent) setSent(kept);
  const success = step.name === 'finished' && step.payment.status === 'succeeded' ? step : null;
  const paidCount = invoice.payments.filter(({ status }) => status === 'succeeded').length;
  const part = nextPart(invoice.balance, paidCount, split);
  const unstarted = useVisitUnstarted(invoice.visitId);
  useMoveOn(success);
  useScreenAwake();

  function face(): Face {
    if (step.name === 'sending') {
      return { amount: step.attempt.amount, body: <Sending method={step.attempt.method} /> };
    }
    if (step.name === 'unknown') {
      const body = <ResultUnknown attempt={step.attempt} />;
      return {
        label: 'Payment of',
        amount: step.attempt.amount,
        body,
        footer: <PaymentFooter {...payments} />,
      };
    }
    if (step.name === 'waiting') {
      const footer = step.payment.status === 'pending' && <PaymentFooter {...payments} />;
      return { amount: step.payment.amount, body: <OnTheReader payment={step.payment} />, footer };
    }
    if (invoice.status === 'paid') {
      const footer = (
        <Button label="View receipt" onPress={() => exit('Receipt', { invoiceId: invoice.id })} />
      );
      return {
        label: 'Paid in full',
        amount: invoice.total,
        body: <PaymentList invoice={invoice} />,
        footer,
      };
    }
    if (success) {
      const { payment } = success;
      const footer = (
        <DoubleTapGuard>
          <Button label={`Next payment · ${money(part.amount)}`} onPress={() => run.dismiss()} />
        </DoubleTapGuard>
      );
      return {
        label: 'Left to pay',
        amount: invoice.balance,
        body: (
          <PartPaid payment={payment} asked={(sent?.id === payment.id ? sent : payment).amount} />
        ),
        footer,
      };
    }
    const body = (
      <PaymentChoice
        invoice={invoice}
        part={part}
        refusal={step.name === 'choosing' ? step.refusal : undefined}
        declined={
          step.name === 'finished' && step.payment.status === 'failed' ? step.payment : undefined
        }
        onPay={(attempt) => void run.start(attempt)}
        onSplit={() => setSplitting(true)}
      />
    );
    // Pinned, so that it is always in view and never moves a tile under a finger.
    const warning = isTextLarge() ? ENDS_THE_VISIT.brief : ENDS_THE_VISIT.full;
    const footer = unstarted && <Notice tone="warn" message={warning} />;
    return { amount: part.amount, body, footer };
  }

  const { label, amount, body, footer } = face();
  const tipNote = invoice.tip > 0 ? `Includes ${money(invoice.tip)} tip` : undefined;
  const progress = `${money(invoice.amountPaid)} of ${money(invoice.total)} paid`;
  return (
    <Screen
      title="Payment"
      subtitle={invoiceCaption(invoice)}
      actions={<TimelineButton invoice={invoice} />}
      header={
        <BigFigure
          onDark
          label={label ?? part.name ?? 'Amount due'}
          value={money(amount)}
          note={amount === invoice.total ? tipNote : progress}
        />
      }
      footer={footer}
    >
      <Trouble {...payments} />
      {body}
      {splitting && (
        <SplitSheet
          balance={invoice.balance}
          paidCount={paidCount}
          isSplit={part.name !== undefined}
          onSplit={setSplit}
          onClose={() => setSplitting(false)}
        />
      )}
    </Screen>
  );
}

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactElement {
  return (
    <InvoiceFrame title="Payment" invoiceId={route.params.invoiceId}>
      {(invoice) => <Paying key={invoice.id} invoice={invoice} />}
    </InvoiceFrame>
  );
}
