import { Refusal } from '@salon/core/refusal';
import { chanceFrom } from '@salon/sandbox/chance';
import { smallSalon } from '@salon/sandbox/small-salon';
import { pairStandIn } from '@salon/sandbox/terminal/pair-stand-in';
import { sql } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';
import { passTime, until } from '../card';
import { serverForFile } from '../harness';
import { openDesks } from './desks';
import { checkBooks, impliedEarnings, indexBooks, readBooks } from './invariants';
import { deskSteps, otherSteps } from './steps';

// The seed fixes every step's dice. The sockets and the worker are real, so two runs of one seed
// still interleave differently.
const SEED = process.env.SIMULATION_SEED ?? 'salon';
const STEPS = 10_000;
const INVOICES_IN_HAND = 8;
const RESTART_EVERY = 250;
const OVER_HTTP_EVERY = 10;
/** Counted in steps, so that a slow machine does not spend its time on more rounds. */
const SWEEP_EVERY = { waiting: 10, following: 40 };
const DAY = '2027-01-15';

const server = await serverForFile({
  readerTimings: {
    paymentMs: 200,
    pollMs: 1_000,
    followUpMs: 1_000,
    statusFreshMs: 3_000,
    watchMs: 60_000,
  },
});
server.travelTo(`${DAY}T06:00:00Z`);

const weighted = (steps) =>
  Object.entries(steps).flatMap(([name, [weight, run]]) => Array(weight).fill({ name, run }));
const racers = weighted(deskSteps);
const race = (at) =>
  Promise.all(
    [at.desk, at.manager, at.desk].map((desk) =>
      at.attempt(() => at.chance.pick(racers).run({ ...at, desk })),
    ),
  );
const steps = weighted({ ...deskSteps, ...otherSteps, race: [6, race] });

async function attempt(step) {
  try {
    await step();
  } catch (error) {
    if (!(error instanceof Refusal) || ![404, 409, 422].includes(error.status)) throw error;
  }
}

async function openWorld() {
  const salon = await smallSalon(server, { taxRate: 8.25 });
  await indexBooks(server);
  const terminals = await Promise.all([1, 2, 3, 4].map(() => pairStandIn(salon)));
  onTestFinished(() => Promise.all(terminals.map((terminal) => terminal.close())));
  const membership = await salon.manager.api.createCatalogItem({
    params: { id: salon.center.id },
    body: { kind: 'membership', name: 'Club', price: 3333 },
  });
  return {
    server,
    salon,
    terminals,
    attempt,
    providers: [salon.provider, salon.otherProvider, await salon.hire('Cy Park', 'provider', 32.5)],
    catalog: [salon.service, salon.service, salon.product, membership],
    sent: [],
    invoiceIds: [],
  };
}

/** A booked visit, or a sale with one line. */
async function openInvoice({ salon, desk, providers, invoiceIds }, chance) {
  const [centerId, guestId] = [salon.center.id, salon.guest.id];
  const providerId = chance.pick(providers).id;
  const start = new Date(Date.parse(`${DAY}T12:00:00Z`) + invoiceIds.length * 3_600_000);
  const body = {
    centerId,
    guestId,
    providerId,
    serviceId: salon.service.id,
    start: start.toISOString(),
  };
  const appointmentId = chance.percent(40) ? (await desk.createAppointment({ body })).id : null;
  const { id } = await desk.openInvoice({ body: { centerId, guestId, appointmentId } });
  if (!appointmentId)
    await desk.addLine({ params: { id }, body: { catalogItemId: salon.service.id, providerId } });
  invoiceIds.push(id);
  return id;
}

async function restart({ salon }, faults) {
  await server.restart();
  vi.spyOn(server.services.log, 'error').mockImplementation((...fault) => faults.push(fault));
  // No power is cut here, so a commit need not wait for the disk.
  const { kind, root } = server.services.database.engine;
  if (kind === 'sqlite') await sql`pragma synchronous = off`.execute(root);
  return openDesks(server, salon);
}

async function audited(world, invoiceId, when) {
  const books = await readBooks(world, invoiceId);
  try {
    checkBooks(world, books);
  } catch (cause) {
    throw new Error(`Seed ${SEED}, ${when}: ${JSON.stringify(books)}`, { cause });
  }
  return books;
}

/** Brings the readers back and sends the guests home, until nothing is left unanswered. */
async function closeTheDay(world) {
  world.terminals.forEach((terminal) => terminal.plugIn());
  passTime(server, 11);
  await until(async () => {
    world.terminals.forEach((terminal) => terminal.play({ does: 'cancel' }));
    const open = await server.services.database.read(world.salon.business.id, ({ db }) =>
      db.from('terminalRequests').select('id').where('state', '!=', 'closed').execute(),
    );
    return open.length === 0;
  });
}

it('keeps the books, the ledgers and the earnings in step', { timeout: 20 * 60_000 }, async () => {
  const world = await openWorld();
  const faults = [];
  const inHand = [];
  let desks;
  for (let step = 0; step < STEPS; step += 1) {
    const chance = chanceFrom(`${SEED} ${step}`);
    if (step % RESTART_EVERY === 0) desks = await restart(world, faults);
    Object.assign(world, step % OVER_HTTP_EVERY === 0 ? desks.http : desks.direct);
    for (const [state, every] of Object.entries(SWEEP_EVERY))
      if (step % every === 0) await server.services.readers.worker.sweep(state);
    const slot = chance.below(INVOICES_IN_HAND);
    inHand[slot] ??= (await readBooks(world, await openInvoice(world, chance))).invoice;
    const { name, run } = chance.pick(steps);
    await attempt(() => run({ ...world, chance, invoice: inHand[slot] }));
    const { invoice } = await audited(world, inHand[slot].id, `step ${step} (${name})`);
    const isDone = invoice.status === 'voided' || (invoice.status === 'paid' && chance.percent(25));
    inHand[slot] = isDone ? undefined : invoice;
  }

  await closeTheDay(world);
  const invoices = [];
  for (const id of world.invoiceIds) invoices.push((await audited(world, id, 'closing')).invoice);
  const payments = invoices.flatMap((invoice) => invoice.payments);
  const known = new Set(payments.map(({ id }) => id));
  const ledger = world.terminals.flatMap((terminal) => terminal.ledger);
  expect(ledger.filter(({ paymentId }) => !known.has(paymentId))).toEqual([]);
  expect(faults).toEqual([]);

  const query = { date: DAY };
  for (const [index, { id }] of world.providers.entries()) {
    const owed = invoices.reduce((sum, each) => sum + impliedEarnings(world, each)[index], 0);
    expect((await world.manager.getEarnings({ params: { id }, query })).total).toBe(owed);
  }
  const summary = await world.manager.getDaySummary({
    params: { id: world.salon.center.id },
    query,
  });
  expect(summary.takings.total).toBe(invoices.reduce((sum, each) => sum + each.amountPaid, 0));

  // A run that never reached the hard cases would prove nothing.
  const count = (matches) => payments.filter(matches).length;
  const reached = {
    invoices: invoices.length,
    charges: ledger.length,
    lesser: count(({ amount, askedAmount }) => amount < askedAmount),
    neverArrived: count(({ failureReason }) => failureReason?.includes('never reached')),
    cancelled: count(({ failureReason }) => failureReason === 'Payment cancelled'),
    reversed: count(({ reversal }) => reversal === 'requested'),
    refundedOutside: count(({ reversal }) => reversal === 'outside'),
    byHand: count(({ settledByHand }) => settledByHand),
    disagreements: count(({ disagreement }) => disagreement),
  };
  console.log(`Simulation with seed ${SEED}:`, JSON.stringify(reached));
  expect(Object.keys(reached).filter((kind) => reached[kind] === 0)).toEqual([]);
});
