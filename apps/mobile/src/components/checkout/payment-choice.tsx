import { useState, type ReactElement } from 'react';
import { obstacleTo } from '@salon/core/checkout/invoice-actions';
import type { Part } from '@salon/core/checkout/split';
import type { Invoice } from '@salon/core/contract/invoices';
import type { Payment, PaymentMethod } from '@salon/core/contract/payments';
import { READER_NOT_CONNECTED } from '@salon/core/contract/readers';
import { Notice } from '@/components/ui/notice';
import { editsSaved } from '@/hooks/use-invoice';
import { useOnline } from '@/hooks/use-online';
import { useReader } from '@/hooks/use-reader';
import { useUnsentCharges } from '@/hooks/use-unsent-charges';
import { newId } from '@/lib/ids';
import type { Attempt } from '@/services/payment-run';
import { CashSheet } from './cash-sheet';
import { MethodTiles } from './method-tiles';
import { NoticeButton } from './notice-button';
import { PaymentList } from './payment-list';
import { ReaderChoice } from './reader-choice';

interface PaymentChoiceProps {
  invoice: Invoice;
  part: Part;
  /** Why the server turned the last attempt away. */
  refusal?: string;
  /** The last attempt, if the terminal said no. */
  declined?: Payment;
  onPay: (attempt: Attempt) => void;
  onSplit: () => void;
}

/** The ways to pay, and whatever stands in their way. */
export function PaymentChoice(props: PaymentChoiceProps): ReactElement {
  const { invoice, part, refusal, declined, onPay, onSplit } = props;
  const { status, readers, reader } = useReader();
  const online = useOnline();
  const changeWaits = useUnsentCharges(invoice.visitId);
  const [takingCash, setTakingCash] = useState(false);
  const obstacle = obstacleTo('pay', invoice);
  const readerReady = reader?.connected === true;
  const disabled = !online || changeWaits || obstacle !== null;
  const mustPickReader = !reader && readers.some(({ connected }) => connected);

  /** The amount on screen counts unsent edits, so it is charged only once they are all saved. */
  async function pay(offer: Omit<Attempt, 'id'>): Promise<void> {
    if (await editsSaved(invoice.id)) onPay({ ...offer, id: newId() });
  }

  function choose(method: PaymentMethod): void {
    if (method === 'cash') setTakingCash(true);
    else void pay({ method, amount: part.amount, tendered: null, readerId: reader?.id ?? null });
  }

  return (
    <>
      <Notice tone="bad" message={refusal} />
      {declined && (
        <Notice
          tone="bad"
          title={declined.failureReason ?? 'The payment failed'}
          message="Nothing was charged. Try again, or choose another way to pay."
        >
          <NoticeButton
            label="Try again"
            disabled={disabled || !readerReady}
            onPress={() => choose(declined.method)}
          />
        </Notice>
      )}
      <Notice message={obstacle?.message} />
      {online && changeWaits && (
        <Notice message="A change to this visit is still on its way to the invoice." />
      )}
      <MethodTiles
        disabled={disabled}
        readerReady={readerReady}
        splitDetail={part.name ?? 'Evenly or by amount'}
        onMethod={choose}
        onSplit={onSplit}
      />
      {online && !readerReady && status.status !== 'loading' && (
        <Notice
          tone="warn"
          title={READER_NOT_CONNECTED}
          message={
            mustPickReader
              ? 'Choose this device’s reader below.'
              : (reader?.problem ?? 'Cash can still be taken.')
          }
        />
      )}
      <ReaderChoice />
      {invoice.amountPaid > 0 && <PaymentList invoice={invoice} />}
      {takingCash && !disabled && (
        <CashSheet
          due={part.amount}
          onTake={({ amount, tendered }) =>
            void pay({ method: 'cash', amount, tendered, readerId: null })
          }
          onClose={() => setTakingCash(false)}
        />
      )}
    </>
  );
}
