import { randomUUID } from 'node:crypto';
import type { FormTemplate } from '@salon/core/contract/forms';
import { wholePage, type Page } from '@salon/core/contract/shapes';
import { changesOf } from '@salon/core/edits/edit';
import { starterTemplates } from '@salon/core/forms/starters';
import { notFound } from '@salon/core/refusal';
import { byName } from '@salon/core/text/fold';
import type { BusinessDb } from '../db/business-db';
import type { Reading } from '../db/database';
import type { Args, WriteScope } from '../http/handler';

type Draft = Omit<FormTemplate, 'businessId'>;

function currentTemplates(db: BusinessDb, id?: string): Promise<FormTemplate[]> {
  return db
    .from('formTemplates')
    .innerJoin('formWordings', (join) =>
      join
        .onRef('templateId', '=', 'id')
        .onRef('formWordings.version', '=', 'formTemplates.version'),
    )
    .selectAll('formTemplates')
    .select(['title', 'wording', 'fields'])
    .$if(id !== undefined, (all) => all.where('id', '=', id ?? ''))
    .execute();
}

function insertWording(
  db: BusinessDb,
  { id, version, title, wording, fields }: Draft,
): Promise<void> {
  return db.insert('formWordings', { templateId: id, version, title, wording, fields });
}

async function insertTemplate(db: BusinessDb, template: Draft): Promise<void> {
  const { title, wording, fields, ...row } = template;
  await db.insert('formTemplates', row);
  await insertWording(db, template);
}

async function assertServicesExist({ db }: Reading, ids: string[]): Promise<void> {
  const services = (await db.findAll('catalogItems', ids)).filter(({ kind }) => kind === 'service');
  if (services.length < ids.length) throw notFound('Service');
}

export async function addStarterTemplates(db: BusinessDb): Promise<void> {
  for (const starter of starterTemplates)
    await insertTemplate(db, {
      ...starter,
      id: randomUUID(),
      version: 1,
      serviceIds: [],
      active: true,
    });
}

export async function listFormTemplates({ db }: Reading): Promise<Page<FormTemplate>> {
  return wholePage(
    (await currentTemplates(db)).sort((a, b) => byName({ name: a.title }, { name: b.title })),
  );
}

export async function createFormTemplate(
  scope: WriteScope,
  { body }: Args<'createFormTemplate'>,
): Promise<FormTemplate> {
  const template = { ...body, id: body.id ?? randomUUID(), version: 1 };
  const [existing] = await currentTemplates(scope.db, template.id);
  if (existing) return scope.repeated(existing);
  await assertServicesExist(scope, template.serviceIds);
  await insertTemplate(scope.db, template);
  scope.announce('formTemplate', template.id);
  return { ...template, businessId: scope.db.businessId };
}

export async function updateFormTemplate(
  scope: WriteScope,
  { params, body }: Args<'updateFormTemplate'>,
): Promise<FormTemplate> {
  await scope.lock('record', params.id);
  const [stored] = await currentTemplates(scope.db, params.id);
  if (!stored) throw notFound('Form template');
  const changes = changesOf(stored, body);
  await assertServicesExist(scope, changes.serviceIds ?? []);

  const isReworded = 'title' in changes || 'wording' in changes || 'fields' in changes;
  const template = { ...stored, ...changes, version: stored.version + Number(isReworded) };
  const { version, serviceIds, active } = template;
  if (isReworded) await insertWording(scope.db, template);
  await scope.db.change('formTemplates', stored.id, { version, serviceIds, active });
  scope.announce('formTemplate', stored.id);
  return template;
}
