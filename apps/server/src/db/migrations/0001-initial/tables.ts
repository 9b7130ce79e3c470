import type { Schema } from '../../columns';
import { createBusinessTables } from './business';
import { createCheckoutTables } from './checkout';
import { createFileTables } from './files';
import { createFormTables } from './forms';
import { createGuestTables } from './guests';
import { createReaderTables } from './readers';
import { createSchedulingTables } from './scheduling';
import { createTreatmentTables } from './treatments';

// Index by the narrowest owner (center, guest, provider) rather than by business: every query
// names its business, and SQLite would be drawn to such an index for all of them.
export async function createInitialTables(schema: Schema): Promise<void> {
  await createBusinessTables(schema);
  await createFileTables(schema);
  await createGuestTables(schema);
  await createSchedulingTables(schema);
  await createCheckoutTables(schema);
  await createFormTables(schema);
  await createReaderTables(schema);
  await createTreatmentTables(schema);
}
