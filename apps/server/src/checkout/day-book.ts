import { randomUUID } from 'node:crypto';
import type { LocalDate } from '@salon/core/time/calendar';
import { localDateOf } from '@salon/core/time/zone';
import { getCenter } from '../business/centers';
import type { Reading, Writing } from '../db/database';
import type { DayBookRow, InvoiceRow } from './tables';

export async function todayAt(scope: Reading, centerId: string): Promise<LocalDate> {
  return localDateOf(scope.now, (await getCenter(scope, centerId)).timezone);
}

export function enterInDayBook(
  { db }: Writing,
  { id: invoiceId, centerId }: InvoiceRow,
  entry: Pick<DayBookRow, 'date' | 'kind' | 'amount'> & Partial<Pick<DayBookRow, 'tax' | 'tip'>>,
): Promise<void> {
  return db.insert('dayBook', { id: randomUUID(), invoiceId, centerId, tax: 0, tip: 0, ...entry });
}
