import type { EntryMode } from '@salon/core/contract/payments';
import { z } from 'zod';
import { CANCELLED, type Approval, type Health, type Outcome, type Reference } from '../terminal';
import { toMinorUnits } from './amounts';
import type { Dialect } from './dialect';

const LONGEST_TEXT = 200;

/** Money has moved by now, so an odd detail must not make the whole answer unreadable. */
function detail<Schema extends z.ZodType>(schema: Schema): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

function printable(text: string): string {
  return text
    .replace(/\p{Cc}/gu, ' ')
    .trim()
    .slice(0, LONGEST_TEXT);
}

const shortText = z.string().transform(printable);

const response = z.object({
  Result: z.enum(['Success', 'Partial', 'Failure']),
  ErrorCondition: detail(z.string()),
  AdditionalResponse: z.string().catch(''),
});

const cardData = z.object({
  PaymentBrand: detail(shortText),
  EntryMode: detail(z.array(z.string())),
  MaskedPan: detail(z.string()),
  MaskedPAN: detail(z.string()),
});

const receipt = z.object({
  DocumentQualifier: z.string(),
  OutputContent: z.object({ OutputText: detail(z.array(z.object({ Text: z.string() }))) }),
});

/** A payment's response. A reversal's is the same, with less in it. */
const moneyResponse = z.object({
  Response: response,
  POIData: detail(
    z.object({ POITransactionID: z.object({ TransactionID: shortText, TimeStamp: shortText }) }),
  ),
  PaymentResult: detail(
    z.object({
      AmountsResp: detail(z.object({ AuthorizedAmount: z.number().min(0) })),
      PaymentAcquirerData: detail(z.object({ ApprovalCode: shortText })),
      PaymentInstrumentData: detail(z.object({ CardData: cardData })),
    }),
  ),
  PaymentReceipt: detail(z.array(receipt)),
});
type MoneyResponse = z.infer<typeof moneyResponse>;

const statusResponse = z.object({
  Response: response,
  RepeatedMessageResponse: detail(
    z.object({
      MessageHeader: detail(z.object({ ServiceID: z.string() })),
      RepeatedResponseMessageBody: z.record(z.string(), z.unknown()),
    }),
  ),
});

const diagnosisResponse = z.object({ POIStatus: z.object({ GlobalStatus: z.string() }) });

const ENTRY_MODES = new Map<string, EntryMode>([
  ['MagStripe', 'swipe'],
  ['ICC', 'dip'],
  ['Contactless', 'tap'],
  ['Tapped', 'tap'],
  ['Mobile', 'wallet'],
]);

/** For these the terminal's own words are codes, not something to read out to a guest. */
const OUR_WORDS = new Map([
  ['Aborted', CANCELLED],
  ['Cancel', 'Cancelled on the reader'],
  ['Busy', 'The reader is busy. Finish what is on its screen, then try again'],
]);

const FALLBACK_WORDS = new Map([
  ['Refusal', 'Declined'],
  ['InvalidCard', 'The card cannot be used'],
  ['WrongPIN', 'Wrong PIN'],
  ['PaymentRestriction', 'The card cannot be used for this purchase'],
  ['InsertedCard', 'Take the card out of the reader, then try again'],
  ['UnreachableHost', 'The reader cannot reach the bank'],
]);

function reasonOf({ Response }: MoneyResponse, dialect: Dialect): string {
  const condition = Response.ErrorCondition ?? '';
  const reason =
    OUR_WORDS.get(condition) ||
    dialect.reasonIn(Response.AdditionalResponse) ||
    FALLBACK_WORDS.get(condition) ||
    'The reader could not complete the request';
  // Free text is not ours to trust with card numbers.
  return printable(reason.replace(/\d[\d *-]{4,}\d/g, '…'));
}

function approvalOf(answer: MoneyResponse, currency: string, dialect: Dialect): Approval {
  const result = answer.PaymentResult;
  const card = result?.PaymentInstrumentData?.CardData;
  const transaction = answer.POIData?.POITransactionID;
  const entryMode = card?.EntryMode?.map((mode) => ENTRY_MODES.get(mode)).find(Boolean) ?? null;
  const printed = answer.PaymentReceipt?.find(
    ({ DocumentQualifier }) => DocumentQualifier === 'CustomerReceipt',
  );
  return {
    amount: result?.AmountsResp
      ? toMinorUnits(result.AmountsResp.AuthorizedAmount, currency)
      : null,
    transaction: transaction ? { id: transaction.TransactionID, at: transaction.TimeStamp } : null,
    entryMode: dialect.isWallet(answer.Response.AdditionalResponse) ? 'wallet' : entryMode,
    cardBrand: card?.PaymentBrand ? dialect.brandName(card.PaymentBrand) : null,
    cardLast4: /\d{4}$/.exec((card?.MaskedPan ?? card?.MaskedPAN ?? '').trim())?.[0] ?? null,
    approvalCode: result?.PaymentAcquirerData?.ApprovalCode ?? null,
    receiptLines: (printed?.OutputContent.OutputText ?? [])
      .flatMap(({ Text }) => dialect.receiptLine(Text) ?? [])
      .map(({ label, value }) => ({ label, value: printable(value) })),
  };
}

export function readResult(body: unknown, { currency }: Reference, dialect: Dialect): Outcome {
  const { data } = moneyResponse.safeParse(body);
  if (!data) return { kind: 'unknown' };
  const { Result, ErrorCondition } = data.Response;
  if (ErrorCondition === 'InProgress') return { kind: 'in_progress' };
  if (Result === 'Failure') return { kind: 'refused', reason: reasonOf(data, dialect) };
  const approval = approvalOf(data, currency, dialect);
  // Some money moved, or none did, and the answer does not say how much: a person must look.
  const unclear = approval.amount === 0 || (Result === 'Partial' && approval.amount === null);
  return unclear ? { kind: 'unknown' } : { kind: 'approved', approval };
}

/** A successful status query means that the request finished, not that it was approved. */
export function readStatus(body: unknown, reference: Reference, dialect: Dialect): Outcome {
  const { data } = statusResponse.safeParse(body);
  const condition = data?.Response.ErrorCondition;
  if (condition === 'NotFound') return { kind: 'not_found' };
  if (condition === 'InProgress' || condition === 'Busy') return { kind: 'in_progress' };
  const repeated = data?.RepeatedMessageResponse;
  const serviceId = repeated?.MessageHeader?.ServiceID ?? reference.serviceId;
  if (serviceId !== reference.serviceId) return { kind: 'unknown' };
  const name = reference.kind === 'payment' ? 'PaymentResponse' : 'ReversalResponse';
  return readResult(repeated?.RepeatedResponseMessageBody[name], reference, dialect);
}

export function readDiagnosis(body: unknown): Health {
  const status = diagnosisResponse.safeParse(body).data?.POIStatus.GlobalStatus;
  const connected = status === 'OK' || status === 'Busy';
  return {
    connected,
    busy: status === 'Busy',
    problem: connected ? null : 'The reader is out of service. Look at its screen',
  };
}
