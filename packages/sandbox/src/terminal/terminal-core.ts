import { randomUUID } from 'node:crypto';
import { toMinorUnits } from '@salon/server/readers/nexo/amounts';
import type { MessageHeader } from '@salon/server/readers/nexo/dialect';
import { approval, failure, PRIVATE_CARD_DATA, SUCCESS } from './answers';
import type { Ending, LedgerEntry, Mishap, PaymentScript, ReversalScript } from './scripts';

type MessageReference = Pick<MessageHeader, 'MessageCategory' | 'SaleID' | 'ServiceID'>;

export interface NexoRequest {
  MessageHeader: MessageHeader;
  PaymentRequest?: {
    SaleData: { SaleTransactionID: { TransactionID: string } };
    PaymentTransaction: { AmountsReq: { Currency: string; RequestedAmount: number } };
  };
  ReversalRequest?: { OriginalPOITransaction: { POITransactionID: { TransactionID: string } } };
  TransactionStatusRequest?: { MessageReference: MessageReference };
  AbortRequest?: { MessageReference: MessageReference };
  DiagnosisRequest?: object;
}

/** Without a body, the reply is empty, as an abort's is. */
export type Reaction = Mishap & { body?: object };

type Sale = Pick<LedgerEntry, 'paymentId' | 'amount' | 'currency'>;

interface Prompt {
  key: string;
  sale: Sale;
  abortable: boolean;
  finish(body: object): void;
}

function keyOf({ MessageCategory, SaleID, ServiceID }: MessageReference): string {
  return [MessageCategory, SaleID, ServiceID].join('/');
}

/** What a terminal does with each message, apart from the wire. */
export class TerminalCore {
  /** Every charge. Nothing here guards against a repeat, so one would show. */
  readonly ledger: LedgerEntry[] = [];
  /** What the next payments and reversals do, in order. Unscripted, they go through. */
  readonly payments: PaymentScript[] = [];
  readonly reversals: ReversalScript[] = [];

  private readonly finished = new Map<string, object>();
  private prompt: Prompt | null = null;

  constructor(private readonly unscripted: PaymentScript = { does: 'approve' }) {}

  /** The payment for which the terminal is asking for a card. */
  get waitingFor(): Sale | null {
    return this.prompt?.sale ?? null;
  }

  /** Acts as the guest. False if the terminal was not asking for a card. */
  play(ending: Ending): boolean {
    const { prompt } = this;
    prompt?.finish(this.end(prompt.sale, ending));
    return prompt !== null;
  }

  async react(request: NexoRequest): Promise<Reaction> {
    const { MessageHeader: header, PaymentRequest: payment, ReversalRequest: reversal } = request;
    if (payment) {
      const { Currency: currency, RequestedAmount } = payment.PaymentTransaction.AmountsReq;
      const paymentId = payment.SaleData.SaleTransactionID.TransactionID;
      const amount = toMinorUnits(RequestedAmount, currency);
      return this.pay(header, { paymentId, amount, currency });
    }
    if (reversal)
      return this.reverse(header, reversal.OriginalPOITransaction.POITransactionID.TransactionID);
    if (request.TransactionStatusRequest)
      return { body: this.statusOf(keyOf(request.TransactionStatusRequest.MessageReference)) };
    if (request.AbortRequest) return this.abort(keyOf(request.AbortRequest.MessageReference));
    if (request.DiagnosisRequest)
      return { body: { ...SUCCESS, POIStatus: { GlobalStatus: this.prompt ? 'Busy' : 'OK' } } };
    return { body: failure('UnavailableService') };
  }

  private async pay(header: MessageHeader, sale: Sale): Promise<Reaction> {
    const script: PaymentScript = this.prompt
      ? { does: 'busy' }
      : (this.payments.shift() ?? this.unscripted);
    const { mishap } = script;
    if (mishap === 'missed') return { mishap };
    if (script.does === 'busy') return { mishap, body: this.remember(header, failure('Busy')) };
    if (script.does !== 'wait' && script.does !== 'hang')
      return { mishap, body: this.remember(header, this.end(sale, script)) };

    const answered = new Promise<object>((resolve) => {
      const delayMs = script.does === 'wait' ? script.approveAfterMs : undefined;
      const timer = delayMs
        ? setTimeout(() => this.play({ does: 'approve' }), delayMs).unref()
        : undefined;
      const finish = (body: object): void => {
        clearTimeout(timer);
        this.prompt = null;
        resolve(this.remember(header, body));
      };
      this.prompt = { key: keyOf(header), sale, abortable: script.does === 'wait', finish };
    });
    return { mishap, body: await answered };
  }

  private end(sale: Sale, ending: Ending): object {
    if (ending.does === 'cancel') return failure('Cancel', { message: '108 Shopper cancelled tx' });
    if (ending.does === 'decline') {
      const refusalReason = ending.reason ?? 'Not enough balance';
      return failure('Refusal', { ...PRIVATE_CARD_DATA, refusalReason });
    }
    const amount = ending.amount ?? sale.amount;
    const entry = { ...sale, amount, transactionId: randomUUID(), reversed: false };
    this.ledger.push(entry);
    return approval(entry, sale.amount, ending.by ?? 'tap');
  }

  private reverse(header: MessageHeader, transactionId: string): Reaction {
    const { does, mishap } = this.reversals.shift() ?? { does: 'accept' };
    if (mishap === 'missed') return { mishap };
    const entry = this.ledger.find((each) => each.transactionId === transactionId);
    if (does === 'refuse' || !entry || entry.reversed) {
      const refusal = failure('NotAllowed', { message: 'This payment cannot be reversed' });
      return { mishap, body: this.remember(header, refusal) };
    }
    entry.reversed = true;
    return { mishap, body: this.remember(header, SUCCESS) };
  }

  private abort(key: string): Reaction {
    if (this.prompt?.key === key && this.prompt.abortable) this.prompt.finish(failure('Aborted'));
    return {};
  }

  private statusOf(key: string): object {
    const RepeatedMessageResponse = this.finished.get(key);
    if (RepeatedMessageResponse) return { ...SUCCESS, RepeatedMessageResponse };
    return failure(this.prompt?.key === key ? 'InProgress' : 'NotFound');
  }

  private remember(header: MessageHeader, body: object): object {
    this.finished.set(keyOf(header), {
      MessageHeader: { ...header, MessageType: 'Response' },
      RepeatedResponseMessageBody: { [`${header.MessageCategory}Response`]: body },
    });
    return body;
  }
}
