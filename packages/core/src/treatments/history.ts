import type { NoteVersion, Photo, TreatmentRecord } from '../contract/treatments';
import { MINUTE_MS } from '../time/calendar';
import { noteText } from './note';
import { photosOf } from './record';

export type VisitKey = Pick<TreatmentRecord, 'id' | 'guestId' | 'serviceName' | 'start'>;

export function hasContent(record: TreatmentRecord): boolean {
  return record.photos.length > 0 || noteText(record.noteHtml) !== '';
}

/** Earlier records, those for the same service first. Each center has its own ids for services. */
function earlier(records: readonly TreatmentRecord[], visit: VisitKey): TreatmentRecord[] {
  const same = (record: TreatmentRecord): number =>
    Number(record.serviceName === visit.serviceName);
  return records
    .filter((record) => record.id !== visit.id && record.start < visit.start && hasContent(record))
    .sort((a, b) => same(b) - same(a) || b.start.localeCompare(a.start));
}

export function lastRecord(
  records: readonly TreatmentRecord[],
  visit: VisitKey,
): TreatmentRecord | undefined {
  return earlier(records, visit)[0];
}

/** The earlier photo whose marks are the best start for one of today's. */
export function lastMarkedPhoto(
  records: readonly TreatmentRecord[],
  visit: VisitKey,
  { phase }: Photo,
): Photo | undefined {
  return earlier(records, visit)
    .flatMap((record) => [...photosOf(record, phase), ...photosOf(record)])
    .find(({ marks }) => marks.length > 0);
}

/** What Compare opens on: this visit's before and after, or else the closest two photos to that. */
export function firstComparison(
  records: readonly TreatmentRecord[],
  record: TreatmentRecord,
): [Photo, Photo] | null {
  const others = records.filter(({ id }) => id !== record.id).flatMap((other) => photosOf(other));
  const own = photosOf(record);
  const right = own.at(-1) ?? others[0];
  const left = [...own, ...others].find((photo) => photo !== right);
  return left && right ? [left, right] : null;
}

const SITTING_GAP_MS = 2 * MINUTE_MS;
/** A save that removes more than this stands alone, so that a slip can be put right. */
const LARGE_CUT = 20;

export type NoteRevision = NoteVersion & { previousHtml: string };

/**
 * Autosave makes many versions, so one author's unbroken run shows as one revision. Versions come
 * latest first. Unless they are `complete`, the oldest run has no known start and is left out.
 */
export function revisionsOf(versions: readonly NoteVersion[], complete: boolean): NoteRevision[] {
  const ends = versions.filter((version, index) => {
    const later = versions[index - 1];
    return (
      later?.authorId !== version.authorId ||
      Date.parse(later.savedAt) - Date.parse(version.savedAt) > SITTING_GAP_MS ||
      noteText(version.noteHtml).length - noteText(later.noteHtml).length > LARGE_CUT
    );
  });
  const revisions = ends.map((end, at) => ({ ...end, previousHtml: ends[at + 1]?.noteHtml ?? '' }));
  return complete ? revisions : revisions.slice(0, -1);
}
