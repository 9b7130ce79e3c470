import type { Photo, treatmentRoutes } from '@salon/core/contract/treatments';
import type { SaveFile } from '../files/file-store';
import { reading, writing, type Call, type Handlers } from '../http/handler';
import { addPhoto } from './add-photo';
import { annotatePhoto } from './annotate-photo';
import { listNoteVersions, openTreatmentRecord, updateTreatmentRecord } from './notes';
import { storeAnnotated, storeOriginal } from './pictures';
import { getRecord, listGuestTreatments, writableLead } from './records';
import { withdrawPhoto } from './withdraw-photo';

/**
 * Does the image work of an upload once its sender is known to be allowed. Of the files that
 * `work` saved, those that the photo does not name (a repeat's, a late copy) are removed.
 */
async function uploading(
  { services: { files }, actor, read }: Call,
  recordId: string,
  work: (save: SaveFile) => Promise<{ photo: Photo; saved: (string | null)[] }>,
): Promise<Photo> {
  await read((scope) => writableLead(scope, recordId));
  const { photo, saved } = await files.saving(actor.businessId, work);
  const named = [photo.originalPath, photo.thumbnailPath, photo.annotatedPath];
  const spare = saved.flatMap((path) => (path && !named.includes(path) ? path : []));
  await files.remove(actor.businessId, spare);
  return photo;
}

export const treatmentHandlers: Handlers<typeof treatmentRoutes> = {
  listGuestTreatments: reading(listGuestTreatments),
  openTreatmentRecord: writing(openTreatmentRecord),
  getTreatmentRecord: reading((scope, { params }) => getRecord(scope, params.id)),
  updateTreatmentRecord: writing(updateTreatmentRecord),
  listNoteVersions: reading(listNoteVersions),
  withdrawPhoto: writing(withdrawPhoto),

  addPhoto: (call, args) =>
    uploading(call, args.params.id, async (save) => {
      const original = await storeOriginal(args.files.original, save);
      const annotatedPath = await storeAnnotated(args.files.annotated, save);
      const photo = await call.write((scope) =>
        addPhoto(scope, args, { ...original, annotatedPath }),
      );
      return { photo, saved: [original.originalPath, original.thumbnailPath, annotatedPath] };
    }),

  annotatePhoto: (call, args) =>
    uploading(call, args.params.id, async (save) => {
      const copyPath = await storeAnnotated(args.files.annotated, save);
      const { photo } = await call.write((scope) => annotatePhoto(scope, args, copyPath));
      return { photo, saved: [copyPath] };
    }),
};
