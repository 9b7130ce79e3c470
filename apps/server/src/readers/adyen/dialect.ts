import { z } from 'zod';
import type { Dialect } from '../nexo/dialect';
import type { Pairing, ReceiptLine } from '../terminal';
import { protect, unprotect } from './protection';
import { post } from './transport';

const WRONG_KEY = 'The reader does not accept this key. Check its identifier and passphrase';

/** What card schemes want on a receipt. The other lines hold the expiry date, a name or digits. */
const RECEIPT_LABELS = new Map([
  ['mid', 'Merchant ID'],
  ['tid', 'Terminal ID'],
  ['preferredName', 'Application'],
  ['aid', 'AID'],
  ['cvmRes', 'Verification'],
]);

const BRAND_NAMES = new Map([
  ['visa', 'Visa'],
  ['mc', 'Mastercard'],
  ['maestro', 'Maestro'],
  ['amex', 'American Express'],
  ['discover', 'Discover'],
  ['diners', 'Diners Club'],
  ['jcb', 'JCB'],
  ['cup', 'UnionPay'],
]);

const envelope = z.object({ SaleToPOIResponse: z.unknown() }).nullable().catch(null);
const anyFields = z.record(z.string(), z.unknown());

/** The parser's own error would quote the text, which may hold card data. */
function jsonOrNull(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return null;
  }
}

/** `AdditionalResponse` is form-encoded or base64 JSON, as the terminal is set up. */
function fieldOf(additionalResponse: string, name: string): string | null {
  const { data } = anyFields.safeParse(
    jsonOrNull(Buffer.from(additionalResponse, 'base64').toString()),
  );
  if (!data) return new URLSearchParams(additionalResponse).get(name);
  const value = data[name] ?? anyFields.safeParse(data.additionalData).data?.[name];
  return typeof value === 'string' ? value : null;
}

function receiptLine(text: string): ReceiptLine | null {
  const fields = new URLSearchParams(text);
  const label = RECEIPT_LABELS.get(fields.get('key') ?? '');
  const value = fields.get('value') || fields.get('name');
  return label && value ? { label, value } : null;
}

/** nexo as Adyen's terminals speak it on a local network. */
export function adyenDialect(pairing: Pairing): Dialect {
  return {
    protocolVersion: '3.0',
    async send(request, options) {
      const plaintext = JSON.stringify({ SaleToPOIRequest: request });
      const body = { SaleToPOIRequest: protect(request.MessageHeader, plaintext, pairing) };
      const delivery = await post(pairing, JSON.stringify(body), options);
      if (!('reply' in delivery)) return delivery;
      const opened = unprotect(
        envelope.parse(jsonOrNull(delivery.reply))?.SaleToPOIResponse,
        pairing,
      );
      if (opened === null) return { sent: true, problem: WRONG_KEY };
      return { reply: envelope.parse(jsonOrNull(opened))?.SaleToPOIResponse };
    },
    reasonIn: (extra) => fieldOf(extra, 'refusalReason') || fieldOf(extra, 'message'),
    brandName: (code) => BRAND_NAMES.get(code) ?? code,
    isWallet: (extra) =>
      /_(apple|google|samsung)pay$/.test(fieldOf(extra, 'paymentMethodVariant') ?? ''),
    receiptLine,
  };
}
