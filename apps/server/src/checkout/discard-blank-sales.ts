import type { Instant } from '@salon/core/time/calendar';
import type { Database } from '../db/database';
import { markDiscarded } from './close-invoice';
import { isBlankSale, lockInvoice } from './invoices';

/** No list shows a blank sale, so no manager would come across it to discard it. */
export async function discardBlankSales(database: Database, openedBefore: Instant): Promise<void> {
  const stale = await database.queryAcrossBusinesses((db) =>
    db
      .selectFrom('invoices')
      .select(['id', 'businessId', 'status', 'visitId', 'items'])
      .where('centerId', 'in', db.selectFrom('centers').select('id'))
      .where('status', '=', 'open')
      .where('createdAt', '<', openedBefore)
      .execute(),
  );
  for (const { id, businessId } of stale.filter(isBlankSale)) {
    await database.write(businessId, async (scope) => {
      const invoice = await lockInvoice(scope, id);
      if (isBlankSale(invoice))
        await markDiscarded(scope, invoice, 'Discarded, as it stayed empty');
    });
  }
}
