import { serviceProviders } from '@salon/core/checkout/lines';
import { earningsOf } from '@salon/core/earnings/invoice-earnings';
import type { LocalDate } from '@salon/core/time/calendar';
import type { Settlement } from '../checkout/settlement';
import type { NewRow } from '../db/business-db';
import type { Reading, Writing } from '../db/database';
import { orderedId } from '../db/ordered-id';
import type { EarningRow } from './tables';

type Unsaved = Omit<NewRow<'earningLines'>, 'id' | 'position' | 'createdAt'>;

async function append(scope: Writing, lines: readonly Unsaved[], from = 0): Promise<void> {
  await scope.db.insert(
    'earningLines',
    lines.map((line, index) => ({
      ...line,
      id: orderedId(),
      position: from + index,
      createdAt: scope.now,
    })),
  );
  for (const { employeeId } of lines) scope.announce('earning', employeeId);
}

/** At each provider's commission rate of this moment, which the lines then keep. */
export async function writeEarnings(
  scope: Writing,
  { id: settlementId, date, invoice }: Settlement,
): Promise<void> {
  const providers = await scope.db.findAll('employees', serviceProviders(invoice.items));
  const rates = new Map(providers.map(({ id, commissionRate }) => [id, commissionRate]));
  const { id: invoiceId, centerId, guestId } = invoice;
  const shared = { settlementId, date, invoiceId, centerId, guestId, reversalReason: null };
  const earnings = earningsOf(invoice, (employeeId) => rates.get(employeeId) ?? 0);
  await append(
    scope,
    earnings.map((earning) => ({ ...earning, ...shared })),
  );
}

export function earningsOfSettlement({ db }: Reading, settlementId: string): Promise<EarningRow[]> {
  return db
    .from('earningLines')
    .selectAll()
    .where('settlementId', '=', settlementId)
    .orderBy('position')
    .execute();
}

export async function reverseEarnings(
  scope: Writing,
  settlementId: string,
  date: LocalDate,
  reversalReason: string,
): Promise<void> {
  const earned = await earningsOfSettlement(scope, settlementId);
  const reversals = earned.map((line) => ({ ...line, date, amount: -line.amount, reversalReason }));
  await append(scope, reversals, earned.length);
}
