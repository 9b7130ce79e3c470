import { randomUUID } from 'node:crypto';
import { membershipEnd, membershipStatus } from '@salon/core/checkout/memberships';
import type { Membership } from '@salon/core/contract/memberships';
import { wholePage, type Page } from '@salon/core/contract/shapes';
import { notFound } from '@salon/core/refusal';
import { localDateOf } from '@salon/core/time/zone';
import { putOnRecord } from '../audit/put-on-record';
import { getCatalogItem } from '../catalog/catalog';
import type { Settlement } from '../checkout/settlement';
import type { Reading, Writing } from '../db/database';
import { getGuest } from '../guests/guests';
import type { Args, ReadScope, WriteScope } from '../http/handler';
import type { MembershipRow } from './tables';

/** One membership for each line. Its quantity multiplies the term. */
export async function startMemberships(
  scope: Writing,
  { id: settlementId, date, invoice }: Settlement,
): Promise<void> {
  const { guestId, centerId } = invoice;
  if (!guestId) return;
  for (const { kind, catalogItemId, name, qty } of invoice.items) {
    if (kind !== 'membership') continue;
    const { termMonths } = await getCatalogItem(scope, catalogItemId);
    const id = randomUUID();
    await scope.db.insert('memberships', {
      id,
      guestId,
      centerId,
      catalogItemId,
      settlementId,
      name,
      startDate: date,
      endDate: termMonths === null ? null : membershipEnd(date, termMonths * qty),
      cancelledAt: null,
      createdAt: scope.now,
    });
    scope.announce('membership', id);
  }
}

/** What a settlement sold and nobody has cancelled since. */
export async function soldMemberships(
  { db }: Reading,
  settlementId: string,
): Promise<MembershipRow[]> {
  return db
    .from('memberships')
    .selectAll()
    .where('settlementId', '=', settlementId)
    .where('cancelledAt', 'is', null)
    .execute();
}

async function markCancelled(scope: Writing, id: string): Promise<void> {
  await scope.db.change('memberships', id, { cancelledAt: scope.now });
  scope.announce('membership', id);
}

export async function cancelSoldMemberships(scope: Writing, settlementId: string): Promise<void> {
  for (const { id } of await soldMemberships(scope, settlementId)) await markCancelled(scope, id);
}

export async function listMemberships(
  scope: ReadScope,
  { params }: Args<'listMemberships'>,
): Promise<Page<Membership>> {
  await getGuest(scope, params.id);
  const rows = await scope.db
    .from('memberships')
    .innerJoin('centers', 'centers.id', 'memberships.centerId')
    .selectAll('memberships')
    .select('timezone')
    .where('guestId', '=', params.id)
    .orderBy('createdAt', 'desc')
    .execute();
  return wholePage(
    rows.map((row) => ({
      ...row,
      status: membershipStatus(row, localDateOf(scope.now, row.timezone)),
    })),
  );
}

export async function cancelMembership(
  scope: WriteScope,
  { params }: Args<'cancelMembership'>,
): Promise<Membership> {
  const membership = await scope.db.find('memberships', params.id);
  if (!membership) throw notFound('Membership');
  if (!membership.cancelledAt) {
    await markCancelled(scope, membership.id);
    await putOnRecord(scope, {
      employeeId: scope.actor.id,
      action: 'cancel_membership',
      subjectId: membership.id,
      detail: membership.name,
    });
  }
  return { ...membership, status: 'cancelled' };
}
