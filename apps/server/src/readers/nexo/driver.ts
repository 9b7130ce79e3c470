import { randomBytes } from 'node:crypto';
import { z } from 'zod';
import { READER_NOT_CONNECTED } from '@salon/core/contract/readers';
import type {
  Charge,
  Health,
  Outcome,
  Reference,
  Terminal,
  TerminalTransaction,
} from '../terminal';
import type { Timings } from '../timings';
import { toMajorUnits } from './amounts';
import type { Delivery, Dialect, MessageHeader } from './dialect';
import { readDiagnosis, readResult, readStatus } from './responses';

/** The same in every process, because a status query must repeat the original's. */
const SALE_ID = 'SalonPOS';

const CATEGORIES = { payment: 'Payment', reversal: 'Reversal' } as const;

const anyResponse = z.looseObject({ MessageHeader: z.record(z.string(), z.unknown()) });
const ECHOED = ['MessageCategory', 'SaleID', 'POIID', 'ServiceID'] as const;

/** nexo allows ten letters and digits. */
export function newServiceId(): string {
  return randomBytes(8).readBigUInt64BE().toString(36).padStart(10, '0').slice(-10);
}

function messageReference({ kind, serviceId }: Reference): object {
  return { MessageCategory: CATEGORIES[kind], SaleID: SALE_ID, ServiceID: serviceId };
}

/** A terminal that speaks nexo Sale-to-POI 3. */
export class NexoTerminal implements Terminal {
  constructor(
    private readonly poiId: string,
    private readonly dialect: Dialect,
    private readonly timings: Timings,
    private readonly signal: AbortSignal,
  ) {}

  /** It asks for neither a tip nor a partial approval: the invoice owns the amount. */
  pay(charge: Charge, inTime: () => boolean): Promise<Outcome> {
    const { paymentId, createdAt, amount, currency } = charge;
    return this.moveMoney(charge, inTime, {
      SaleData: { SaleTransactionID: { TransactionID: paymentId, TimeStamp: createdAt } },
      PaymentTransaction: {
        AmountsReq: { Currency: currency, RequestedAmount: toMajorUnits(amount, currency) },
      },
    });
  }

  reverse(
    reference: Reference,
    { id, at }: TerminalTransaction,
    inTime: () => boolean,
  ): Promise<Outcome> {
    return this.moveMoney(reference, inTime, {
      OriginalPOITransaction: { POITransactionID: { TransactionID: id, TimeStamp: at } },
      ReversalReason: 'MerchantCancel',
    });
  }

  async askAfter(reference: Reference): Promise<Outcome> {
    const delivery = await this.send('TransactionStatus', {
      MessageReference: messageReference(reference),
      ReceiptReprintFlag: true,
      DocumentQualifier: ['CustomerReceipt'],
    });
    if (!('reply' in delivery)) return { kind: 'unknown' };
    return readStatus(delivery.reply, reference, this.dialect);
  }

  async abort(reference: Reference): Promise<void> {
    await this.send('Abort', {
      AbortReason: 'MerchantAbort',
      MessageReference: messageReference(reference),
    });
  }

  async diagnose(): Promise<Health> {
    const delivery = await this.send('Diagnosis', { HostDiagnosisFlag: false });
    if ('reply' in delivery) return readDiagnosis(delivery.reply);
    return { connected: false, busy: false, problem: delivery.problem };
  }

  private async moveMoney(
    reference: Reference,
    inTime: () => boolean,
    body: object,
  ): Promise<Outcome> {
    const delivery = await this.send(CATEGORIES[reference.kind], body, {
      serviceId: reference.serviceId,
      replyMs: this.timings.paymentMs,
      inTime,
    });
    if ('reply' in delivery) return readResult(delivery.reply, reference, this.dialect);
    return delivery.sent ? { kind: 'unknown' } : { kind: 'refused', reason: READER_NOT_CONNECTED };
  }

  private async send(
    category: string,
    body: object,
    {
      serviceId = newServiceId(),
      replyMs = this.timings.queryMs,
      inTime,
    }: { serviceId?: string; replyMs?: number; inTime?: () => boolean } = {},
  ): Promise<Delivery<unknown>> {
    const header: MessageHeader = {
      ProtocolVersion: this.dialect.protocolVersion,
      MessageClass: 'Service',
      MessageCategory: category,
      MessageType: 'Request',
      SaleID: SALE_ID,
      POIID: this.poiId,
      ServiceID: serviceId,
    };
    const delivery = await this.dialect.send(
      { MessageHeader: header, [`${category}Request`]: body },
      { connectMs: this.timings.connectMs, replyMs, signal: this.signal, inTime },
    );
    if (!('reply' in delivery)) return delivery;
    // A genuine answer to another request must not pass for this one's.
    const { data } = anyResponse.safeParse(delivery.reply);
    return data && ECHOED.every((field) => data.MessageHeader[field] === header[field])
      ? { reply: data[`${category}Response`] }
      : { sent: true, problem: 'The reader gave an answer that cannot be read' };
  }
}
