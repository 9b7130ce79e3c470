import { randomUUID } from 'node:crypto';
import type { NewSignature, Signature } from '@salon/core/contract/signatures';
import { notFound } from '@salon/core/refusal';
import type { Reading, Writing } from '../db/database';
import type { Call, WriteScope } from '../http/handler';
import { signatureImage } from './signature-image';

export async function getSignature({ db }: Reading, id: string): Promise<Signature> {
  const signature = await db.find('signatures', id);
  if (!signature) throw notFound('Signature');
  return signature;
}

/** `imagePath` is the file that `signatureImage` was saved as, before the transaction. */
export async function insertSignature(
  { db, now }: Writing,
  { id = randomUUID(), strokes }: NewSignature,
  imagePath: string,
): Promise<Signature> {
  const signature = { id, strokes, imagePath, capturedAt: now };
  await db.insert('signatures', signature);
  return signature;
}

/**
 * The call's one write, with a signature's picture on the disk beforehand. `work` calls `store`
 * to keep the signature. If it does not, as on a repeat, or is refused, the picture is removed.
 */
export function writeSigned<T>(
  { services: { files }, actor, write }: Call,
  given: NewSignature,
  work: (scope: WriteScope, store: () => Promise<Signature>) => Promise<T>,
): Promise<T> {
  return files.saving(actor.businessId, async (save) => {
    const imagePath = await save(await signatureImage(given), 'png');
    let isKept = false;
    const result = await write((scope) =>
      work(scope, () => {
        scope.afterCommit(() => (isKept = true));
        return insertSignature(scope, given, imagePath);
      }),
    );
    if (!isKept) await files.remove(actor.businessId, [imagePath]);
    return result;
  });
}
