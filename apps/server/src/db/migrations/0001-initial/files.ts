import type { Schema } from '../../columns';

export async function createFileTables(schema: Schema): Promise<void> {
  await schema.businessTable('withheldFiles', { id: 'text' });
}
