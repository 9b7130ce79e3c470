import type { TreatmentRecord } from '@salon/core/contract/treatments';
import { putOnRecord } from '../audit/put-on-record';
import type { Args, WriteScope } from '../http/handler';
import { getPhoto, getRecord, lockRecord } from './records';
import type { PhotoRow } from './tables';

/** The row and its files stay, for the record. The files are never served again. */
export async function withdraw(scope: WriteScope, photo: PhotoRow, reason: string): Promise<void> {
  const { db, actor, now } = scope;
  const paths = [photo.originalPath, photo.thumbnailPath, photo.annotatedPath];
  await db.change('photos', photo.id, { withdrawal: { byName: actor.name, at: now, reason } });
  await db.insert(
    'withheldFiles',
    paths.flatMap((id) => (id ? { id, replacedAt: null } : [])),
  );
  await putOnRecord(scope, {
    employeeId: actor.id,
    action: 'photo_withdrawn',
    subjectId: photo.id,
    detail: reason,
  });
}

export async function withdrawPhoto(
  scope: WriteScope,
  { params, body }: Args<'withdrawPhoto'>,
): Promise<TreatmentRecord> {
  const record = await lockRecord(scope, params.id);
  const photo = await getPhoto(scope, record.id, params.photoId);
  if (!photo.withdrawal) await withdraw(scope, photo, body.reason);
  return getRecord(scope, record.id);
}
