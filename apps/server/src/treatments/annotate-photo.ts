import { isDeepStrictEqual } from 'node:util';
import type { Photo } from '@salon/core/contract/treatments';
import { changesOf } from '@salon/core/edits/edit';
import { conflict } from '@salon/core/refusal';
import { markReplaced } from '../files/replaced-files';
import type { Args, WriteScope } from '../http/handler';
import { getPhoto, lockRecord } from './records';

/** The marks may come ahead of their copy. A copy never outlives the marks that it shows. */
export async function annotatePhoto(
  scope: WriteScope,
  { params, body }: Omit<Args<'annotatePhoto'>, 'files'>,
  copyPath: string | null,
): Promise<{ photo: Photo }> {
  const record = await lockRecord(scope, params.id);
  const photo = await getPhoto(scope, record.id, params.photoId);
  if (photo.withdrawal) throw conflict('photo_withdrawn', 'This photo has been withdrawn');

  const isLateCopy =
    isDeepStrictEqual(body.marks, body.base?.marks) && !isDeepStrictEqual(body.marks, photo.marks);
  if (isLateCopy) return { photo };

  const marksChanged = 'marks' in changesOf(photo, body);
  const annotatedPath = copyPath ?? (marksChanged ? null : photo.annotatedPath);
  const fields = { marks: body.marks, annotatedPath };
  await scope.db.change('photos', photo.id, fields);
  if (photo.annotatedPath && photo.annotatedPath !== annotatedPath)
    await markReplaced(scope, photo.annotatedPath);
  return { photo: { ...photo, ...fields } };
}
