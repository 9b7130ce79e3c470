import { randomUUID } from 'node:crypto';
import type { Photo } from '@salon/core/contract/treatments';
import { MINUTE_MS } from '@salon/core/time/calendar';
import { idInUse } from '../db/failures';
import type { Args, WriteScope } from '../http/handler';
import type { StoredOriginal } from './pictures';
import { lockRecord } from './records';
import type { PhotoRow } from './tables';
import { withdraw } from './withdraw-photo';

const RETAKE_WITHIN_MS = 15 * MINUTE_MS;

/** Anything else would let a provider withdraw a photo, so then both are kept. */
function isRetakeOf(earlier: PhotoRow, photo: Omit<PhotoRow, 'businessId'>): boolean {
  return (
    earlier.recordId === photo.recordId &&
    earlier.takenBy === photo.takenBy &&
    !earlier.withdrawal &&
    Math.abs(Date.parse(photo.takenAt) - Date.parse(earlier.takenAt)) <= RETAKE_WITHIN_MS
  );
}

export async function addPhoto(
  scope: WriteScope,
  { params, body }: Omit<Args<'addPhoto'>, 'files'>,
  files: StoredOriginal & Pick<Photo, 'annotatedPath'>,
): Promise<Photo> {
  const { db, now, actor } = scope;
  const record = await lockRecord(scope, params.id);
  const existing = await db.find('photos', body.id);
  if (existing?.recordId === record.id) return scope.repeated(existing);
  if (existing) throw idInUse();

  const photo = {
    ...files,
    id: body.id ?? randomUUID(),
    recordId: record.id,
    phase: body.phase,
    marks: body.marks ?? [],
    replacesId: null as string | null,
    // A device's clock may run fast.
    takenAt: body.takenAt && body.takenAt < now ? body.takenAt : now,
    takenBy: actor.id,
    withdrawal: null,
  };
  const earlier = await db.find('photos', body.replacesId);
  if (earlier && isRetakeOf(earlier, photo)) {
    await withdraw(scope, earlier, 'Retaken');
    photo.replacesId = earlier.id;
  }
  await db.insert('photos', photo);
  return photo;
}
