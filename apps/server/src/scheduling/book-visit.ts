import { randomUUID } from 'node:crypto';
import { can } from '@salon/core/access/permissions';
import type { Appointment, Visit } from '@salon/core/contract/appointments';
import type { Center } from '@salon/core/contract/business';
import { brokenRule } from '@salon/core/refusal';
import { bookedRecord, linkedRecord, type AppointmentRecord } from '@salon/core/scheduling/booking';
import { layOutStep, type VisitStep } from '@salon/core/scheduling/layout';
import { assertFollowOnsFollow } from '@salon/core/scheduling/move';
import { extentOf } from '@salon/core/scheduling/spans';
import { addMinutes } from '@salon/core/time/calendar';
import { getOwnCenter } from '../business/centers';
import { idInUse } from '../db/failures';
import { together } from '../db/together';
import { getProvider } from '../employees/employees';
import { getGuest } from '../guests/guests';
import type { Args, WriteScope } from '../http/handler';
import { noteBookedUntil } from './expected-return';
import { offeredStep } from './offer';
import { presentAppointment, presentVisit, shownTo, visitShownTo } from './present';
import { saveArrangement } from './save-arrangement';
import { appointmentsOfVisit, getAppointmentRow } from './visits';

type Request = Args<'createVisit'>['body']['appointments'][number] & { id: string };
type Requests = [Request, ...Request[]];

interface Draft {
  record: AppointmentRecord;
  step: VisitStep;
}

function invalidVisit(message: string): never {
  throw brokenRule('invalid_visit', message, { field: 'appointments' });
}

function assertOneVisit([first, ...others]: Requests): void {
  if (
    others.some(({ guestId, centerId }) => guestId !== first.guestId || centerId !== first.centerId)
  )
    invalidVisit('A visit is for one guest at one center');
  if (new Set([first, ...others].map(({ id }) => id)).size <= others.length)
    invalidVisit('Each appointment of a visit needs an id of its own');
}

/** A repeat gives the booking back, so a guessed id must not open someone else's. */
function assertSameBooking({ actor }: WriteScope, stored: AppointmentRecord, asked: Request): void {
  const mayRead = can(actor, 'appointments', [stored.providerId]);
  if (stored.centerId !== asked.centerId || !(mayRead || stored.guestId === asked.guestId))
    throw idInUse();
}

async function draftOf(scope: WriteScope, visitId: string, request: Request): Promise<Draft> {
  const { centerId, serviceId, providerId, start, leadId, rebookedFromId } = request;
  const [step] = await together([
    offeredStep(scope, centerId, serviceId, providerId),
    getProvider(scope, providerId, centerId),
    rebookedFromId && getAppointmentRow(scope, rebookedFromId),
  ]);
  const kind = leadId ? 'follow_on' : 'service';
  const end = addMinutes(start, step.minutes);
  return { step, record: bookedRecord({ ...request, visitId, kind, end }, scope.now) };
}

/** Gives each service its follow-on: the one that the request holds, or else a new one. */
function withFollowOns(scope: WriteScope, center: Center, drafts: Draft[]): AppointmentRecord[] {
  const records = drafts.map(({ record }) => record);
  for (const { record: lead, step } of drafts) {
    const [, placement] = layOutStep(step, lead.start, center);
    if (!placement || lead.leadId || records.some(({ leadId }) => leadId === lead.id)) continue;
    const unlinked = records.find(
      (row) => !row.leadId && row.serviceId === placement.serviceId && row.start >= lead.end,
    );
    if (unlinked) Object.assign(unlinked, { kind: 'follow_on', leadId: lead.id });
    else {
      const followOn = linkedRecord(lead, { ...placement, id: randomUUID() }, scope.now);
      records.push({ ...followOn, rebookedFromId: lead.rebookedFromId });
    }
  }
  if (
    records.some(
      (row) =>
        row.leadId && !records.some(({ id, kind }) => id === row.leadId && kind === 'service'),
    )
  )
    invalidVisit('A follow-on must name a service of the same visit as its leadId');
  return records;
}

async function book(
  scope: WriteScope,
  center: Center,
  visitId: string,
  requests: Requests,
): Promise<void> {
  const [guest, drafts] = await together([
    getGuest(scope, requests[0].guestId),
    together(requests.map((request) => draftOf(scope, visitId, request))),
  ]);
  const records = withFollowOns(scope, center, drafts);
  assertFollowOnsFollow(records);
  await saveArrangement(scope, center, records);
  await noteBookedUntil(scope, guest.id, extentOf(records).end);
}

export async function createAppointment(
  scope: WriteScope,
  { body }: Args<'createAppointment'>,
): Promise<Appointment> {
  const request = { ...body, id: body.id ?? randomUUID(), leadId: null };
  const center = await getOwnCenter(scope, request.centerId);
  if (body.id) {
    await scope.lock('visit', body.id);
    const stored = await scope.db.find('appointments', body.id);
    if (stored) {
      assertSameBooking(scope, stored, request);
      return scope.repeated(shownTo(scope, await presentAppointment(scope, stored.id)));
    }
    if ((await appointmentsOfVisit(scope, body.id)).length > 0) throw idInUse();
  }
  await book(scope, center, request.id, [request]);
  return presentAppointment(scope, request.id);
}

export async function createVisit(
  scope: WriteScope,
  { body }: Args<'createVisit'>,
): Promise<Visit> {
  const requests = body.appointments.map((each) => ({
    ...each,
    id: each.id ?? randomUUID(),
  })) as Requests;
  assertOneVisit(requests);
  const [first] = requests;
  const visitId = body.id ?? first.id;
  const center = await getOwnCenter(scope, first.centerId);
  await scope.lock('visit', visitId);
  const [stored] = await appointmentsOfVisit(scope, visitId);
  if (stored) {
    assertSameBooking(scope, stored, first);
    return scope.repeated(visitShownTo(scope, await presentVisit(scope, visitId)));
  }
  await book(scope, center, visitId, requests);
  return presentVisit(scope, visitId);
}
