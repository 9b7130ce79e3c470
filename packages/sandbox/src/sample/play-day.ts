import type { Appointment } from '@salon/core/contract/appointments';
import { newPayment } from '@salon/core/contract/payments';
import { percentOf } from '@salon/core/money/percent';
import { isOpen } from '@salon/core/scheduling/status';
import { addDays, addMinutes, type Instant } from '@salon/core/time/calendar';
import { instantAt, wallTimeOf } from '@salon/core/time/zone';
import { paymentSucceeded } from '@salon/server/checkout/payment-results';
import { takePayment } from '@salon/server/checkout/take-payment';
import { chanceFrom, type Chance } from '../chance';
import type { Act } from '../in-process';
import type { SampleDay } from './book-day';
import { memberships, upgrades } from './menu';
import { employeeId, itemId } from './open-salon';
import { providers } from './people';

/** The desk at a moment of the day. */
export type ActAt = (moment: Instant) => Act;

const ADVISED_WEEKS = 4;

/** However early or late the demo starts, today is shown under way, with guests in every state. */
function reachedBy({ center, date, today }: SampleDay, now: Instant): Instant {
  const minute =
    date < today
      ? 24 * 60
      : Math.min(Math.max(wallTimeOf(now, center.timezone).minute, 11 * 60 + 10), 15 * 60 + 10);
  return instantAt({ date, minute }, center.timezone);
}

async function addUpgrade(act: Act, lead: Appointment, chance: Chance): Promise<void> {
  const provider = providers.find(({ username }) => employeeId(username) === lead.providerId);
  if (!provider || !chance.percent(30)) return;
  await act('addUpgrade', {
    params: lead,
    body: { catalogItemId: itemId(lead.centerId, chance.pick(upgrades[provider.craft])) },
  });
}

/** No terminal saw the past, so its card payments are given their results here. */
async function payByCard(act: Act, invoiceId: string, chance: Chance): Promise<void> {
  const entryMode = chance.pick(['tap', 'tap', 'dip', 'wallet'] as const);
  const body = newPayment.parse({ method: entryMode === 'wallet' ? 'wallet' : 'card' });
  const card = {
    entryMode,
    cardBrand: chance.pick(['Visa', 'Visa', 'Mastercard', 'Amex']),
    cardLast4: String(1000 + chance.below(9000)),
    approvalCode: String(100_000 + chance.below(900_000)),
  };
  await act.write((scope) =>
    takePayment(scope, { params: { id: invoiceId }, body }, (_, pending) =>
      paymentSucceeded(scope, pending, card),
    ),
  );
}

async function checkOut(act: Act, lead: Appointment, chance: Chance): Promise<void> {
  const params = await act('openInvoice', { body: { appointmentId: lead.id } });
  const tip = Math.round(percentOf(params.subtotal, chance.pick([0, 15, 18, 20, 20])) / 100) * 100;
  if (chance.percent(2))
    await act('addLine', {
      params,
      body: { catalogItemId: itemId(lead.centerId, chance.pick(memberships).name) },
    });
  const { balance } = await act('updateInvoice', { params, body: { tip } });
  if (chance.percent(80)) return payByCard(act, params.id, chance);
  await act('takePayment', {
    params,
    body: { method: 'cash', amount: balance, tendered: Math.ceil(balance / 2000) * 2000 },
  });
}

/** Takes a visit on from wherever the demo's last run left it. */
async function playVisit(
  at: ActAt,
  lead: Appointment,
  end: Instant,
  reached: Instant,
): Promise<void> {
  const chance = chanceFrom(`visit ${lead.guestId} ${lead.start}`);
  const params = { id: lead.id };
  const arrival = addMinutes(lead.start, -10);
  if (arrival > reached) return;
  if (chance.percent(4) && lead.status === 'booked') {
    const body = chance.percent(60)
      ? ({ status: 'cancelled', cancelReason: 'Feeling unwell' } as const)
      : ({ status: 'no_show' } as const);
    await at(lead.start)('updateAppointment', { params, body });
    return;
  }
  if (lead.status === 'booked')
    await at(arrival)('updateAppointment', { params, body: { status: 'checked_in' } });
  if (lead.start > reached) return;
  if (lead.status !== 'in_service') {
    await at(lead.start)('updateAppointment', { params, body: { status: 'in_service' } });
    await addUpgrade(at(addMinutes(lead.start, 5)), lead, chance);
  }
  if (addMinutes(end, 5) <= reached) await checkOut(at(addMinutes(end, 3)), lead, chance);
}

/** Takes a day's booked guests through arrival, service and checkout, as far as the day has come. */
export async function playDay(at: ActAt, day: SampleDay, now: Instant): Promise<void> {
  const { items } = await at(now)('listDayAppointments', {
    params: day.center,
    query: { date: day.date },
  });
  const visits = new Map<string, { lead: Appointment; end: Instant }>();
  for (const appointment of items) {
    visits.set(appointment.visitId, {
      lead: visits.get(appointment.visitId)?.lead ?? appointment,
      end: appointment.end,
    });
  }
  for (const { lead, end } of [...visits.values()].sort((a, b) => a.end.localeCompare(b.end))) {
    if (!isOpen(lead)) continue;
    // Guests who drifted away came too seldom to show a rhythm, so advice is what makes them due back.
    if (addDays(day.date, ADVISED_WEEKS * 7) < day.today) {
      const body = { returnInWeeks: ADVISED_WEEKS };
      await at(lead.start)('updateAppointment', { params: lead, body });
    }
    await playVisit(at, lead, end, reachedBy(day, now));
  }
}
