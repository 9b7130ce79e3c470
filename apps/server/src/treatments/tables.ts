import type { NoteVersion, Photo, TreatmentRecord } from '@salon/core/contract/treatments';
import type { Owned } from '../db/tables';

export type PhotoRow = Owned<
  Photo & {
    recordId: string;
    takenBy: string;
    withdrawal: Omit<TreatmentRecord['withdrawals'][number], 'photoId'> | null;
  }
>;

export interface TreatmentTables {
  treatmentRecords: Owned<{
    id: string;
    guestId: string;
    noteHtml: string;
    noteSavedAt: string | null;
  }>;
  noteVersions: Owned<Omit<NoteVersion, 'authorName'> & { recordId: string }>;
  photos: PhotoRow;
}
