import { can } from '@salon/core/access/permissions';
import type { Visit } from '@salon/core/contract/appointments';
import type { Center } from '@salon/core/contract/business';
import { forbidden, notFound } from '@salon/core/refusal';
import type { AppointmentRecord } from '@salon/core/scheduling/booking';
import {
  assertFollowOnsFollow,
  startingAt,
  withExtraTimeAttached,
} from '@salon/core/scheduling/move';
import { assertOpen, isOpen } from '@salon/core/scheduling/status';
import { getOwnCenter } from '../business/centers';
import { syncVisitInvoice } from '../checkout/visit-invoice';
import { getProvider } from '../employees/employees';
import type { Args, WriteScope } from '../http/handler';
import { refreshExpectedReturn } from './expected-return';
import { presentVisit, visitShownTo } from './present';
import { saveArrangement } from './save-arrangement';
import { appointmentsOfVisit, assertMaySeeVisit } from './visits';

const BILLED_FIELDS = ['providerId', 'serviceId'] as const;
const PLACED_FIELDS = [...BILLED_FIELDS, 'start', 'end'] as const;

/** Lays `changed` over the open appointments of a visit and stores what then differs. */
export async function rearrangeVisit(
  scope: WriteScope,
  center: Center,
  visit: readonly AppointmentRecord[],
  changed: readonly AppointmentRecord[],
): Promise<void> {
  const before = new Map(visit.map((row) => [row.id, row]));
  const merged = new Map([...visit.filter(isOpen), ...changed].map((row) => [row.id, row]));
  const after = withExtraTimeAttached([...merged.values()]);
  const differs = (row: AppointmentRecord, fields: readonly (keyof AppointmentRecord)[]): boolean =>
    fields.some((field) => row[field] !== before.get(row.id)?.[field]);
  const wanted = after.filter((row) => differs(row, PLACED_FIELDS));
  const [first] = wanted;
  if (!first) return;

  for (const row of wanted) {
    const stored = before.get(row.id);
    if (stored && !can(scope.actor, 'appointments', [stored.providerId]))
      throw forbidden('Part of this visit is with a colleague. Ask the front desk to move it');
    if (differs(row, ['providerId'])) await getProvider(scope, row.providerId, center.id);
  }
  await saveArrangement(scope, center, wanted, visit);
  assertFollowOnsFollow(after);
  if (wanted.some((row) => differs(row, BILLED_FIELDS)))
    await syncVisitInvoice(scope, first.visitId);
  await refreshExpectedReturn(scope, first.guestId);
}

export async function moveVisit(
  scope: WriteScope,
  { params, body }: Args<'moveVisit'>,
): Promise<Visit> {
  await scope.lock('visit', params.id);
  const visit = await appointmentsOfVisit(scope, params.id);
  if (!visit[0]) throw notFound('Visit');
  const center = await getOwnCenter(scope, visit[0].centerId);
  assertMaySeeVisit(scope, visit);
  const moved = body.moves.map(({ id, start, providerId }) => {
    const row = visit.find((each) => each.id === id);
    if (!row) throw notFound('Appointment');
    assertOpen(row);
    return { ...startingAt(row, start), providerId };
  });
  await rearrangeVisit(scope, center, visit, moved);
  return visitShownTo(scope, await presentVisit(scope, params.id));
}
