import type { Center } from '@salon/core/contract/business';
import type { DaySummary } from '@salon/core/contract/earnings';
import type { PaymentMethod } from '@salon/core/contract/payments';
import { earningTotals } from '@salon/core/earnings/invoice-earnings';
import { sum } from '@salon/core/money/shares';
import { byName } from '@salon/core/text/fold';
import { addDays, type LocalDate } from '@salon/core/time/calendar';
import { daySpan, localDateOf } from '@salon/core/time/zone';
import { getOwnCenter } from '../business/centers';
import { openInvoicesAt } from '../checkout/invoices';
import type { DayBookRow } from '../checkout/tables';
import type { Reading } from '../db/database';
import { joinedName, type JoinedName } from '../guests/guests';
import type { Args, ReadScope } from '../http/handler';

/** A terminal can answer days late, so a disagreement stays on the summaries that follow. */
const DISAGREEMENT_DAYS = 7;

type Sale = Pick<DayBookRow, 'invoiceId' | 'amount' | 'tax' | 'tip'> &
  JoinedName & { number: number };

function salesOf({ db }: Reading, centerId: string, date: LocalDate): Promise<Sale[]> {
  return db
    .from('dayBook')
    .innerJoin('invoices', 'invoices.id', 'dayBook.invoiceId')
    .leftJoin('guests', 'guests.id', 'invoices.guestId')
    .select(['invoiceId', 'amount', 'dayBook.tax', 'dayBook.tip'])
    .select(['number', 'firstName', 'lastName'])
    .where('dayBook.centerId', '=', centerId)
    .where('date', '=', date)
    .where('kind', '=', 'sale')
    .execute();
}

function paymentsOf(
  { db }: Reading,
  centerId: string,
  date: LocalDate,
): Promise<Pick<DayBookRow, 'kind' | 'amount'>[]> {
  return db
    .from('dayBook')
    .select(['kind', 'amount'])
    .where('centerId', '=', centerId)
    .where('date', '=', date)
    .where('kind', '!=', 'sale')
    .execute();
}

/** What each invoice came to that day. One that was paid and reopened within it is left out. */
function paidInvoicesIn(sales: readonly Sale[]): DaySummary['paidInvoices'] {
  const invoices = new Map<string, DaySummary['paidInvoices'][number]>();
  const closedFree = new Set<string>();
  for (const sale of sales) {
    const { invoiceId: id, number, amount } = sale;
    const guestName = joinedName(sale);
    invoices.set(id, { id, number, guestName, amount: (invoices.get(id)?.amount ?? 0) + amount });
    if (amount === 0) closedFree.add(id);
  }
  return [...invoices.values()]
    .filter(({ id, amount }) => amount > 0 || closedFree.has(id))
    .sort((a, b) => a.number - b.number);
}

async function providersOf(
  { db }: Reading,
  centerId: string,
  date: LocalDate,
): Promise<DaySummary['providers']> {
  const lines = await db
    .from('earningLines')
    .select(({ fn }) => ['employeeId', 'kind', fn.sum<number>('amount').as('amount')])
    .where('centerId', '=', centerId)
    .where('date', '=', date)
    .groupBy(['employeeId', 'kind'])
    .execute();
  const employees = await db.findAll('employees', [
    ...new Set(lines.map(({ employeeId }) => employeeId)),
  ]);
  return employees.sort(byName).map(({ id, name }) => ({
    employeeId: id,
    name,
    ...earningTotals(lines.filter(({ employeeId }) => employeeId === id)),
  }));
}

async function disagreementsUpTo(
  { db }: Reading,
  { id, timezone }: Center,
  date: LocalDate,
): Promise<DaySummary['disagreements']> {
  const since = daySpan(addDays(date, -DISAGREEMENT_DAYS), timezone).start;
  const disputed = db
    .from('payments')
    .select(['id', 'invoiceId', 'disagreement'])
    .where('centerId', '=', id)
    .where('disagreement', 'is not', null)
    .where('createdAt', '<', daySpan(date, timezone).end)
    .orderBy('createdAt');
  // These count from their last request, which may be the reversal of a far older payment.
  const byHand = disputed.where('settledByHand', '=', true).where('overdueAt', '>=', since);
  const overcharged = disputed.where('settledByHand', '=', false).where('createdAt', '>=', since);
  const payments = [...(await byHand.execute()), ...(await overcharged.execute())];
  return payments.flatMap(({ id: paymentId, invoiceId, disagreement: text }) =>
    text ? { paymentId, invoiceId, text } : [],
  );
}

export async function getDaySummary(
  scope: ReadScope,
  { params, query }: Args<'getDaySummary'>,
): Promise<DaySummary> {
  const center = await getOwnCenter(scope, params.id);
  const date = query.date ?? localDateOf(scope.now, center.timezone);
  const sales = await salesOf(scope, center.id, date);
  const payments = await paymentsOf(scope, center.id, date);
  const ofKind = (wanted: PaymentMethod): typeof payments =>
    payments.filter(({ kind }) => kind === wanted);
  const totalOf = (some: typeof payments): number => sum(some.map(({ amount }) => amount));

  const voids = payments.filter(({ amount }) => amount < 0);
  const cash = totalOf(ofKind('cash'));
  const { end } = daySpan(date, center.timezone);
  return {
    date,
    takings: {
      card: totalOf(ofKind('card')),
      wallet: totalOf(ofKind('wallet')),
      cash,
      total: totalOf(payments),
    },
    tax: sum(sales.map(({ tax }) => tax)),
    tips: sum(sales.map(({ tip }) => tip)),
    voids: { count: voids.length, total: Math.abs(totalOf(voids)) },
    cashExpected: cash,
    providers: await providersOf(scope, center.id, date),
    paidInvoices: paidInvoicesIn(sales),
    openInvoices: (await openInvoicesAt(scope, center.id))
      .filter(({ createdAt }) => createdAt < end)
      .map(({ id, number, guestName, balance }) => ({ id, number, guestName, amount: balance })),
    disagreements: await disagreementsUpTo(scope, center, date),
  };
}
