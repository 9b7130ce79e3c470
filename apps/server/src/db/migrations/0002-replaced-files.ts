import type { Schema } from '../columns';

export async function addReplacedFiles(schema: Schema): Promise<void> {
  await schema.addColumn('withheldFiles', 'replacedAt', 'text');
  await schema.index('withheldFiles', ['replacedAt']);
}
