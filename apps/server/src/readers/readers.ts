import { randomUUID } from 'node:crypto';
import { conflict, notFound } from '@salon/core/refusal';
import { byName } from '@salon/core/text/fold';
import { putOnRecord } from '../audit/put-on-record';
import { assertWorksAt } from '../business/centers';
import type { Reading, Writing } from '../db/database';
import type { WriteScope } from '../http/handler';
import { assertReaderFree } from './payments/requests';
import type { ReaderRow } from './tables';

export type ReaderSettings = Omit<ReaderRow, 'id' | 'businessId'> & { id?: string };

export async function pairedReaders({ db }: Reading, centerIds: string[]): Promise<ReaderRow[]> {
  if (centerIds.length === 0) return [];
  const readers = await db
    .from('readers')
    .selectAll()
    .where('centerId', 'in', centerIds)
    .where('sealedPassphrase', 'is not', null)
    .execute();
  return readers.sort(byName);
}

/** A terminal that was paired before keeps its id, so devices and past payments still find it. */
export async function saveReader(scope: Writing, settings: ReaderSettings): Promise<ReaderRow> {
  const { db } = scope;
  await scope.lock('business', db.businessId);
  const namesakes = await db
    .from('readers')
    .selectAll()
    .where('poiId', '=', settings.poiId)
    .execute();
  const earlier = namesakes.find(({ centerId }) => centerId === settings.centerId);
  if (namesakes.some((reader) => reader !== earlier && reader.sealedPassphrase))
    throw conflict('reader_paired_elsewhere', 'Remove this reader from its other center first');

  const id = earlier?.id ?? settings.id ?? randomUUID();
  const reader = { ...settings, id, businessId: db.businessId };
  await (earlier ? db.change('readers', id, reader) : db.insert('readers', reader));
  scope.announce('reader', id, reader.centerId);
  return reader;
}

export async function pairReader(scope: WriteScope, settings: ReaderSettings): Promise<string> {
  await scope.lock('business', scope.db.businessId);
  const existing = await scope.db.find('readers', settings.id);
  if (existing?.sealedPassphrase) return scope.repeated(existing.id);
  const { id, name } = await saveReader(scope, settings);
  await putOnRecord(scope, {
    employeeId: scope.actor.id,
    action: 'reader_paired',
    subjectId: id,
    detail: name,
  });
  return id;
}

export async function getReader({ db }: Reading, id: string): Promise<ReaderRow> {
  const reader = await db.find('readers', id);
  if (!reader) throw notFound('Reader');
  return reader;
}

export async function unpairReader(scope: WriteScope, id: string): Promise<void> {
  await scope.lock('reader', id);
  const reader = await getReader(scope, id);
  assertWorksAt(scope, reader.centerId);
  if (!reader.sealedPassphrase) return;
  await assertReaderFree(scope, reader);
  await scope.db.change('readers', id, { sealedPassphrase: null });
  await putOnRecord(scope, {
    employeeId: scope.actor.id,
    action: 'reader_unpaired',
    subjectId: id,
    detail: reader.name,
  });
  scope.announce('reader', id, reader.centerId);
}
