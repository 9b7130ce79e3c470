import type { Mark } from '@salon/core/contract/marks';
import type { Photo, TreatmentRecord } from '@salon/core/contract/treatments';
import { changed, changedWithin, putWithin } from './effect';
import type { LocalFile, NewChange } from './pending-change';

/** An effect stores its record, and photos with their marks would make every keystroke heavy. */
const lean = (record: TreatmentRecord): TreatmentRecord => ({ ...record, photos: [] });

function labelOf(action: string, { serviceName }: TreatmentRecord, guestName?: string): string {
  return `${action} for ${guestName ? `${guestName}, ` : ''}${serviceName}`;
}

export interface Subject {
  record: TreatmentRecord;
  guestName?: string;
}

export function noteEdit(
  { record, guestName }: Subject,
  noteHtml: string,
  base: string,
): NewChange<'updateTreatmentRecord'> {
  return {
    route: 'updateTreatmentRecord',
    input: { params: { id: record.id }, body: { noteHtml, base: { noteHtml: base } } },
    label: labelOf('Treatment note', record, guestName),
    effects: [changed('treatmentRecord', lean(record), { noteHtml })],
    merge: true,
  };
}

export function newPhoto(
  { record, guestName }: Subject,
  taken: Pick<Photo, 'id' | 'phase' | 'width' | 'height' | 'takenAt' | 'replacesId'>,
  original: LocalFile,
): NewChange<'addPhoto'> {
  const { id, phase, takenAt, replacesId } = taken;
  const paths = { originalPath: original.path, thumbnailPath: original.path, annotatedPath: null };
  return {
    route: 'addPhoto',
    input: {
      params: { id: record.id },
      body: { id, phase, takenAt, replacesId: replacesId ?? undefined },
      files: { original },
    },
    label: labelOf(`Add ${phase} photo`, record, guestName),
    effects: [
      putWithin('treatmentRecord', lean(record), { photos: [{ ...taken, ...paths, marks: [] }] }),
    ],
  };
}

/** New marks on `photo`, or with `copy` the annotated copy of those that it has. */
export function annotation(
  { record, guestName }: Subject,
  photo: Pick<Photo, 'id' | 'phase' | 'marks'>,
  marks: Mark[],
  copy?: LocalFile,
): NewChange<'annotatePhoto'> {
  const fields = copy ? { annotatedPath: copy.path } : { marks, annotatedPath: null };
  return {
    route: 'annotatePhoto',
    input: {
      params: { id: record.id, photoId: photo.id },
      body: { marks, base: { marks: photo.marks } },
      files: copy ? { annotated: copy } : {},
    },
    label: labelOf(`Annotate ${photo.phase} photo`, record, guestName),
    effects: [
      changedWithin('treatmentRecord', lean(record), 'photos', { id: photo.id, ...fields }),
    ],
  };
}
