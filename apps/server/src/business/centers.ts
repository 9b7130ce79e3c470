import { randomUUID } from 'node:crypto';
import { can } from '@salon/core/access/permissions';
import type { Center } from '@salon/core/contract/business';
import { wholePage, type Page } from '@salon/core/contract/shapes';
import { changesOf } from '@salon/core/edits/edit';
import { forbidden, notFound } from '@salon/core/refusal';
import { byName } from '@salon/core/text/fold';
import type { Reading } from '../db/database';
import { getEmployee, getProvider } from '../employees/employees';
import type { Args, ReadScope, WriteScope } from '../http/handler';

export async function getCenter({ db }: Reading, id: string): Promise<Center> {
  const center = await db.find('centers', id);
  if (!center) throw notFound('Center');
  return center;
}

export function assertWorksAt({ actor }: ReadScope, centerId: string): void {
  if (!actor.centerIds.includes(centerId)) throw forbidden('You do not work at that center');
}

/** A center whose schedule, catalog and invoices the caller may use. */
export async function getOwnCenter(scope: ReadScope, id: string): Promise<Center> {
  const center = await getCenter(scope, id);
  assertWorksAt(scope, id);
  return center;
}

export async function centersOf({ db }: Reading): Promise<Center[]> {
  return (await db.from('centers').selectAll().execute()).sort(byName);
}

export async function listCenters(scope: ReadScope): Promise<Page<Center>> {
  const { actor } = scope;
  return wholePage(
    (await centersOf(scope)).filter(
      ({ id }) => can(actor, 'manage') || actor.centerIds.includes(id),
    ),
  );
}

export async function createCenter(
  scope: WriteScope,
  { body }: Args<'createCenter'>,
): Promise<Center> {
  const { db, actor } = scope;
  await scope.lock('business', db.businessId);
  const existing = await db.find('centers', body.id);
  if (existing) return scope.repeated(existing);

  const center = { ...body, id: body.id ?? randomUUID(), businessId: db.businessId };
  const { centerIds } = await getEmployee(scope, actor.id);
  await db.change('employees', actor.id, { centerIds: [...centerIds, center.id] });
  if (center.defaultProviderId) await getProvider(scope, center.defaultProviderId, center.id);
  await db.insert('centers', center);
  scope.announce('center', center.id);
  scope.announce('employee', actor.id);
  return center;
}

export async function updateCenter(
  scope: WriteScope,
  { params, body }: Args<'updateCenter'>,
): Promise<Center> {
  await scope.lock('business', scope.db.businessId);
  const center = await getCenter(scope, params.id);
  const changes = changesOf(center, body);
  if (changes.defaultProviderId) await getProvider(scope, changes.defaultProviderId, center.id);
  await scope.db.change('centers', center.id, changes);
  scope.announce('center', center.id);
  return { ...center, ...changes };
}
