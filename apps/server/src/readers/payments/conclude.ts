import { formatMoney } from '@salon/core/money/currency';
import type { StoredPayment } from '../../checkout/invoices';
import { paymentFailed, paymentSucceeded, paymentVoided } from '../../checkout/payment-results';
import { changePayment, type InvoicePayment, type PaymentFields } from '../../checkout/payments';
import { recordEvent, type TillScope } from '../../checkout/timeline';
import type { TerminalRequestRow } from '../tables';
import type { Approval, Verdict } from '../terminal';

function cardFields({ payment }: InvoicePayment, approval: Approval): PaymentFields {
  const { transaction, entryMode, cardBrand, cardLast4, approvalCode, receiptLines } = approval;
  // To many terminals a phone is just another contactless card.
  const isWallet = payment.method === 'wallet' && entryMode === 'tap';
  return {
    providerRef: transaction?.id ?? null,
    entryMode: isWallet ? 'wallet' : entryMode,
    cardBrand,
    cardLast4,
    approvalCode,
    receiptLines,
  };
}

async function noteDisagreement(
  scope: TillScope,
  locked: InvoicePayment,
  disagreement: string,
): Promise<StoredPayment> {
  await recordEvent(scope, locked.invoice, disagreement);
  return (await changePayment(scope, locked, { disagreement })).payment;
}

async function endPayment(
  scope: TillScope,
  pending: InvoicePayment,
  verdict: Verdict,
): Promise<StoredPayment> {
  if (verdict.kind === 'refused')
    return paymentFailed(scope, pending, { failureReason: verdict.reason });
  const { askedAmount } = pending.payment;
  const approved = verdict.approval.amount ?? askedAmount;
  const payment = await paymentSucceeded(scope, pending, {
    ...cardFields(pending, verdict.approval),
    amount: Math.min(approved, askedAmount),
  });
  if (approved <= askedAmount) return payment;
  // A terminal can be set to add a tip or a surcharge of its own, which no invoice can hold.
  const extra = formatMoney(approved - askedAmount, pending.invoice.currency);
  const text = `The reader charged ${extra} more than was asked. Check its tip and surcharge settings`;
  return noteDisagreement(scope, { ...pending, payment }, text);
}

export async function reversalRefused(
  scope: TillScope,
  paid: InvoicePayment,
  reversalFailure: string,
): Promise<StoredPayment> {
  await recordEvent(scope, paid.invoice, `The reversal did not go through: ${reversalFailure}`);
  const fields = { reversal: 'refused', reversalFailure, voidReason: null } as const;
  return (await changePayment(scope, paid, fields)).payment;
}

export async function reversalAccepted(
  scope: TillScope,
  paid: InvoicePayment,
): Promise<StoredPayment> {
  await recordEvent(scope, paid.invoice, 'Reversal requested');
  const voidReason = paid.payment.voidReason ?? '';
  return paymentVoided(scope, paid, { reversal: 'requested', voidReason });
}

/** How the terminal's late answer contradicts the manager, if it does. */
function contradiction(request: TerminalRequestRow, verdict: Verdict): string | null {
  const money = (minor: number): string => formatMoney(minor, request.currency);
  const asked = money(request.amount);
  const recordedAsDone = request.handOutcome === 'succeeded';
  if (verdict.kind === 'refused') {
    if (!recordedAsDone) return null;
    return request.kind === 'payment'
      ? `The reader did not charge the ${asked} that was settled by hand as paid (${verdict.reason})`
      : `The reader did not reverse the ${asked} that was settled by hand as reversed (${verdict.reason})`;
  }
  if (request.kind === 'reversal')
    return recordedAsDone
      ? null
      : `The reader did reverse ${asked} after all. Do not refund it again`;
  const charged = money(verdict.approval.amount ?? request.amount);
  if (!recordedAsDone)
    return `The reader did charge ${charged} that was settled by hand as failed. Refund it through your card provider`;
  return charged === asked
    ? null
    : `The reader charged ${charged}, not the ${asked} that was settled by hand`;
}

/** The manager's decision stands, since the books have moved on. The truth goes beside it. */
async function compareWithHand(
  scope: TillScope,
  locked: InvoicePayment,
  request: TerminalRequestRow,
  verdict: Verdict,
): Promise<StoredPayment> {
  const informed =
    request.kind === 'payment' && verdict.kind === 'approved'
      ? await changePayment(scope, locked, cardFields(locked, verdict.approval))
      : locked;
  const disagreement = contradiction(request, verdict);
  if (disagreement) return noteDisagreement(scope, informed, disagreement);
  await recordEvent(scope, locked.invoice, 'The reader confirmed what was settled by hand');
  return informed.payment;
}

/** Records how a request ended. The caller has read it under the lock, and found it not closed. */
export async function conclude(
  scope: TillScope,
  locked: InvoicePayment,
  request: TerminalRequestRow,
  verdict: Verdict,
): Promise<StoredPayment> {
  const approval = verdict.kind === 'approved' ? verdict.approval : null;
  await scope.db.change('terminalRequests', request.id, {
    state: 'closed',
    transaction: request.transaction ?? approval?.transaction ?? null,
  });
  scope.announce('reader', request.readerId, locked.invoice.centerId);
  if (request.handOutcome) return compareWithHand(scope, locked, request, verdict);
  if (request.kind === 'payment') return endPayment(scope, locked, verdict);
  return verdict.kind === 'approved'
    ? reversalAccepted(scope, locked)
    : reversalRefused(scope, locked, verdict.reason);
}
