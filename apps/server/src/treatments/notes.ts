import type { TreatmentRecord } from '@salon/core/contract/treatments';
import { changesOf } from '@salon/core/edits/edit';
import type { Reading } from '../db/database';
import { pageFrom, pastCursor } from '../db/paging';
import type { Answer, Args, WriteScope } from '../http/handler';
import { after } from '../instants';
import { cleanNote } from './clean-note';
import { getRecord, locateRecord, lockRecord } from './records';
import type { TreatmentTables } from './tables';

async function addVersion(
  { db, now, actor }: WriteScope,
  { id, noteSavedAt }: TreatmentTables['treatmentRecords'],
  noteHtml: string,
): Promise<void> {
  // Versions are ordered by their time, so it moves on even when the clock does not.
  const savedAt = noteSavedAt && noteSavedAt >= now ? after(noteSavedAt, 1) : now;
  await db.change('treatmentRecords', id, { noteHtml, noteSavedAt: savedAt });
  await db.insert('noteVersions', { recordId: id, savedAt, authorId: actor.id, noteHtml });
}

export async function openTreatmentRecord(
  scope: WriteScope,
  { body }: Args<'openTreatmentRecord'>,
): Promise<TreatmentRecord> {
  const record = await lockRecord(scope, body.appointmentId);
  // A photo may have made the record first. The first note still belongs on it.
  const noteHtml = record.noteSavedAt ? '' : await cleanNote(body.noteHtml);
  if (noteHtml) await addVersion(scope, record, noteHtml);
  const answer = await getRecord(scope, record.id);
  return record.isNew ? answer : scope.repeated(answer);
}

export async function updateTreatmentRecord(
  scope: WriteScope,
  { params, body }: Args<'updateTreatmentRecord'>,
): Promise<TreatmentRecord> {
  const record = await lockRecord(scope, params.id);
  const { noteHtml } = changesOf(record, {
    noteHtml: body.noteHtml && (await cleanNote(body.noteHtml)),
    base: { noteHtml: body.base?.noteHtml && (await cleanNote(body.base.noteHtml)) },
  });
  if (noteHtml !== undefined) await addVersion(scope, record, noteHtml);
  return getRecord(scope, record.id);
}

export async function listNoteVersions(
  scope: Reading,
  { params, query }: Args<'listNoteVersions'>,
): Promise<Answer<'listNoteVersions'>> {
  const { lead } = await locateRecord(scope, params.id);
  const rows = await scope.db
    .from('noteVersions')
    .innerJoin('employees', 'employees.id', 'noteVersions.authorId')
    .select(['noteHtml', 'authorId', 'savedAt', 'employees.name as authorName'])
    .where('recordId', '=', lead.id)
    .where(pastCursor(query.cursor, ['savedAt'], 'desc'))
    .orderBy('savedAt', 'desc')
    .limit(query.limit + 1)
    .execute();
  return pageFrom(rows, query.limit, ({ savedAt }) => [savedAt]);
}
