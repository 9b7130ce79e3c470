import { randomUUID } from 'node:crypto';
import type { Writing } from '../db/database';
import type { DayBookRow, InvoiceRow } from './tables';

export function enterInDayBook(
  { db }: Writing,
  { id: invoiceId, centerId }: InvoiceRow,
  entry: Pick<DayBookRow, 'date' | 'kind' | 'amount'> & Partial<Pick<DayBookRow, 'tax' | 'tip'>>,
): Promise<void> {
  return db.insert('dayBook', { id: randomUUID(), invoiceId, centerId, tax: 0, tip: 0, ...entry });
}
