import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { awaitsSignature } from '@salon/core/checkout/invoice-actions';
import type { Invoice } from '@salon/core/contract/invoices';
import { BigFigure } from '@/components/checkout/big-figure';
import { InvoiceFrame } from '@/components/checkout/invoice-frame';
import { PaymentChoice } from '@/components/checkout/payment-choice';
import { PaymentList } from '@/components/checkout/payment-list';
import {
  NeedsConnection,
  OnTheReader,
  PartPaid,
  ResultUnknown,
  Sending,
} from '@/components/checkout/payment-progress';
import { nextPart, SplitSheet, type Split } from '@/components/checkout/split-sheet';
import { TimelineButton } from '@/components/checkout/timeline-button';
import { invoiceCaption } from '@/components/checkout/wording';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useMoney } from '@/hooks/use-money';
import { useOnline } from '@/hooks/use-online';
import { usePaymentRun } from '@/hooks/use-payment-run';
import { useTillExit } from '@/hooks/use-till-exit';
import { useScreenAwake } from '@/lib/keep-awake';
import { useAppNavigation, type ScreenProps } from '@/navigation/params';
import type { PaymentStep } from '@/services/payment-run';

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

function Paying({ invoice }: { invoice: Invoice }): ReactElement {
  const { run, step, asking, trouble } = usePaymentRun(invoice);
  const exit = useTillExit();
  const money = useMoney();
  const online = useOnline();
  const [split, setSplit] = useState<Split | null>(null);
  const [splitting, setSplitting] = useState(false);
  const success = step.name === 'finished' && step.payment.status === 'succeeded' ? step : null;
  const paidCount = invoice.payments.filter(({ status }) => status === 'succeeded').length;
  const part = nextPart(invoice.balance, paidCount, split);
  useMoveOn(success);
  useScreenAwake();

  const cancel = (
    <Button
      className="grow"
      variant="outline"
      label="Cancel payment"
      busy={asking === 'cancel'}
      disabled={!online}
      onPress={() => void run.cancel()}
    />
  );
  let figure = { label: part.name ?? 'Amount due', amount: part.amount };
  let body: ReactNode;
  let footer: ReactNode;

  if (step.name === 'sending') {
    figure.amount = step.attempt.amount;
    body = <Sending method={step.attempt.method} />;
  } else if (step.name === 'unknown') {
    figure = { label: 'Payment of', amount: step.attempt.amount };
    body = <ResultUnknown attempt={step.attempt} />;
    footer = (
      <View className="flex-row flex-wrap gap-3">
        {cancel}
        <Button
          className="grow"
          label="Retry"
          busy={asking === 'retry'}
          disabled={!online}
          onPress={() => void run.retry()}
        />
      </View>
    );
  } else if (step.name === 'waiting') {
    figure.amount = step.payment.amount;
    body = <OnTheReader payment={step.payment} />;
    footer = step.payment.status === 'pending' && cancel;
  } else if (invoice.status === 'paid') {
    figure = { label: 'Paid in full', amount: invoice.total };
    body = <PaymentList invoice={invoice} />;
    footer = (
      <Button label="View receipt" onPress={() => exit('Receipt', { invoiceId: invoice.id })} />
    );
  } else if (success) {
    figure = { label: 'Left to pay', amount: invoice.balance };
    body = <PartPaid payment={success.payment} balance={invoice.balance} />;
    footer = (
      <Button label={`Next payment · ${money(part.amount)}`} onPress={() => run.dismiss()} />
    );
  } else {
    body = (
      <>
        {step.name === 'choosing' && <Notice tone="bad" message={step.refusal} />}
        <PaymentChoice
          invoice={invoice}
          part={part}
          declined={
            step.name === 'finished' && step.payment.status === 'failed' ? step.payment : undefined
          }
          onPay={(attempt) => void run.start(attempt)}
          onSplit={() => setSplitting(true)}
        />
        {paidCount > 0 && <PaymentList invoice={invoice} />}
      </>
    );
  }

  const progress = [
    figure.amount !== invoice.total && `Total ${money(invoice.total)}`,
    invoice.status === 'open' && invoice.amountPaid > 0 && `${money(invoice.amountPaid)} paid`,
    invoice.tip > 0 && `Includes ${money(invoice.tip)} tip`,
  ];
  return (
    <Screen
      title="Payment"
      subtitle={invoiceCaption(invoice)}
      actions={<TimelineButton invoice={invoice} />}
      header={
        <BigFigure
          onDark
          label={figure.label}
          value={money(figure.amount)}
          note={progress.filter(Boolean).join(' · ')}
        />
      }
      footer={footer}
    >
      <NeedsConnection />
      {online && <Notice tone="bad" message={trouble} />}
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
