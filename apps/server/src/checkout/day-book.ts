import type { Writing } from '../db/database';
import { orderedId } from '../db/ordered-id';
import type { DayBookRow, InvoiceRow } from './tables';

export function enterInDayBook(
  { db }: Writing,
  { id: invoiceId, centerId }: InvoiceRow,
  entry: Pick<DayBookRow, 'date' | 'kind' | 'amount'> & Partial<Pick<DayBookRow, 'tax' | 'tip'>>,
): Promise<void> {
  return db.insert('dayBook', { id: orderedId(), invoiceId, centerId, tax: 0, tip: 0, ...entry });
}
