import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { earningsOf, earningTotals } from '../earnings/invoice-earnings';
import { dialable } from '../guests/phone';
import { sum } from '../money/shares';
import { Refusal } from '../refusal';
import { likelyTenders } from './cash-notes';
import { withLineAdded, withLineChanged, withLineRemoved, withTip } from './edit-invoice';
import { canOnInvoice, canVoid } from './invoice-actions';
import { discountByPercent, lineFor } from './lines';
import { membershipEnd } from './memberships';
import { evenSplit, tenderFor } from './tender';
import { tipPresets, tipShares } from './tips';
import { lineAmount, totalsOf } from './totals';
import { canUpgrade } from './upgrades';
import { billVisit } from './visit-lines';

const seeded = { seed: 20270106, numRuns: 300 };
const cut = { id: 'cut', kind: 'service', name: 'Cut', price: 5000 };
const oil = { id: 'oil', kind: 'product', name: 'Oil', price: 2000 };
const line = (item, fields = {}) => lineFor(item, { id: item.id, providerId: 'ana', ...fields });

function invoiceOf(items, { amountPaid = 0, ...others } = {}) {
  const totals = totalsOf(items, 10);
  const balance = totals.total - amountPaid;
  const open = { status: 'open', guestId: 'zoe', taxRate: 10, payments: [] };
  return { ...open, ...totals, items, amountPaid, balance, ...others };
}

const money = fc.integer({ min: 1, max: 1e11 });
const rate = fc.integer({ min: 0, max: 1_000_000 }).map((scaled) => scaled / 10_000);
const anyLine = fc
  .record({
    id: fc.uuid(),
    kind: fc.constantFrom('service', 'product', 'membership'),
    providerId: fc.constantFrom('ana', 'ben', 'cy'),
    qty: fc.integer({ min: 1, max: 99 }),
    unitPrice: fc.nat(1_000_000),
    percent: rate,
  })
  .map(({ percent, ...rest }) => ({ ...rest, discount: discountByPercent(rest, percent) }));
const anyLines = fc.array(anyLine, { maxLength: 12 });

describe('totals', () => {
  it('round the tax once, half up, on the subtotal', () => {
    fc.assert(
      fc.property(anyLines, rate, (lines, taxRate) => {
        const { subtotal, tax, total } = totalsOf(lines, taxRate, 7);
        const error =
          BigInt(tax) * 1_000_000n - BigInt(subtotal) * BigInt(Math.round(taxRate * 1e4));
        expect(error > -500_000n && error <= 500_000n).toBe(true);
        expect(lines.every((each) => lineAmount(each) >= 0)).toBe(true);
        expect(total).toBe(subtotal + tax + 7);
      }),
      seeded,
    );
  });

  it('hold after any run of edits, and never fall below what is paid', () => {
    const index = fc.nat(3);
    const idAt = (invoice, at) => invoice.items[at]?.id ?? 'missing';
    const changes = fc.record(
      { qty: fc.nat(100), unitPrice: fc.nat(9000), discount: fc.nat(9000) },
      { requiredKeys: [] },
    );
    const edit = fc.oneof(
      anyLine.map((added) => (invoice) => withLineAdded(invoice, added)),
      fc.tuple(index, changes).map(
        ([at, to]) =>
          (invoice) =>
            withLineChanged(invoice, idAt(invoice, at), to),
      ),
      index.map((at) => (invoice) => withLineRemoved(invoice, idAt(invoice, at))),
      fc.nat(5000).map((tip) => (invoice) => withTip(invoice, tip)),
    );
    fc.assert(
      fc.property(fc.nat(7000), fc.array(edit, { maxLength: 25 }), (amountPaid, edits) => {
        let invoice = invoiceOf([line(cut), line(oil)], { amountPaid });
        for (const apply of edits) {
          try {
            invoice = apply(invoice);
          } catch (error) {
            expect(error).toBeInstanceOf(Refusal);
          }
          expect(invoice).toMatchObject(totalsOf(invoice.items, 10, invoice.tip));
          expect(invoice.balance).toBe(invoice.total - amountPaid);
          expect(
            Math.min(invoice.balance, ...invoice.items.map(lineAmount)),
          ).toBeGreaterThanOrEqual(0);
          expect(earningTotals(earningsOf(invoice, () => 40)).tips).toBe(invoice.tip);
        }
      }),
      seeded,
    );
  });
});

describe('tips and commission', () => {
  it('presets are percentages of the discounted services', () => {
    expect(tipPresets([line(cut, { discount: 1000 }), line(oil)])).toEqual([
      { percent: 15, amount: 600 },
      { percent: 18, amount: 720 },
      { percent: 20, amount: 800 },
      { percent: 25, amount: 1000 },
    ]);
    expect(tipPresets([line(oil)])).toEqual([]);
  });

  it('the first provider of a service gets the whole remainder', () => {
    const lines = [
      line(oil),
      ...['ben', 'ana', 'ben', 'cy'].map((providerId) => line(cut, { providerId })),
    ];
    expect(tipShares(lines, 1001)).toEqual([
      { providerId: 'ben', amount: 335 },
      { providerId: 'ana', amount: 333 },
      { providerId: 'cy', amount: 333 },
    ]);
  });

  it('at 100% the commission is the services, and nothing else', () => {
    fc.assert(
      fc.property(anyLines, (items) => {
        const services = items.filter(({ kind }) => kind === 'service');
        const earned = earningsOf({ items, tip: 0 }, () => 100);
        expect(earned.map(({ amount }) => amount)).toEqual(services.map(lineAmount));
      }),
      seeded,
    );
  });
});

describe('paying', () => {
  it('cash is always the payment plus the change', () => {
    fc.assert(
      fc.property(money, money, (balance, tendered) => {
        const { amount, change } = tenderFor(balance, { method: 'cash', tendered });
        expect([amount, amount + change]).toEqual([Math.min(balance, tendered), tendered]);
      }),
      seeded,
    );
  });

  it('an even split adds up, with no empty part', () => {
    fc.assert(
      fc.property(money, fc.integer({ min: 1, max: 12 }), (balance, ways) => {
        const parts = evenSplit(balance, ways);
        expect(sum(parts)).toBe(balance);
        expect(Math.min(...parts)).toBeGreaterThan(0);
      }),
      seeded,
    );
  });

  it.each([
    [6340, 'USD', [6340, 6500, 7000, 8000, 10000]],
    [6000, 'USD', [6000, 10000]],
    [6600, 'JPY', [6600, 7000, 10000]],
    [12_250, 'KWD', [12_250, 12_500, 13_000, 15_000, 20_000]],
    [63_400, 'SEK', [63_400, 65_000, 70_000, 80_000, 100_000]],
  ])('suggests notes for %i %s', (due, currency, notes) => {
    expect(likelyTenders(due, currency)).toEqual(notes);
  });
});

describe('the action tables', () => {
  const manager = { id: 'mara', role: 'manager' };
  const desk = { id: 'dana', role: 'front_desk' };
  const paid = { status: 'succeeded', reversal: null };

  it.each([
    ['empty', invoiceOf([]), ['edit', 'discard']],
    ['open', invoiceOf([line(cut)]), ['edit', 'pay', 'discard']],
    ['free', invoiceOf([line(cut, { discount: 5000 })]), ['edit', 'close', 'discard']],
    ['part paid', invoiceOf([line(cut)], { amountPaid: 1 }), ['edit', 'pay']],
    ['paying', invoiceOf([line(cut)], { payments: [{ status: 'pending' }] }), []],
    ['reversing', invoiceOf([line(cut)], { payments: [{ ...paid, reversal: 'pending' }] }), []],
    ['paid', invoiceOf([line(cut)], { status: 'paid' }), []],
    ['discarded', invoiceOf([line(cut)], { status: 'voided' }), []],
  ])('say what a manager may do to an invoice that is %s', (_, invoice, allowed) => {
    const actions = ['edit', 'pay', 'close', 'discard'];
    expect(actions.filter((action) => canOnInvoice(manager, action, invoice))).toEqual(allowed);
  });

  it('keep voids and discards for managers', () => {
    const invoice = invoiceOf([line(cut)]);
    expect([manager, desk].map((who) => canVoid(who, invoice, paid))).toEqual([true, false]);
    expect(canOnInvoice(desk, 'discard', invoice)).toBe(false);
  });

  it('allow an upgrade only while the guest is here', () => {
    const statuses = ['booked', 'checked_in', 'in_service', 'completed', 'cancelled', 'no_show'];
    expect(statuses.filter(canUpgrade)).toEqual(['checked_in', 'in_service']);
  });
});

it('a cheaper service keeps its line, with no more discount than it can bear', () => {
  const services = { cut, trim: { ...cut, id: 'trim', name: 'Trim', price: 1500 } };
  const booking = {
    id: 'a',
    kind: 'service',
    status: 'booked',
    serviceId: 'cut',
    providerId: 'ana',
  };
  const rebill = (bill, changes) =>
    billVisit(
      bill,
      [{ ...booking, ...changes }],
      (id) => services[id],
      crypto.randomUUID.bind(crypto),
    );
  const first = rebill({ items: [], billed: {} }, {});
  const discounted = { ...first, items: [{ ...first.items[0], discount: 2000 }] };
  expect(rebill(discounted, { serviceId: 'trim' }).items).toMatchObject([
    { id: first.items[0].id, name: 'Trim', unitPrice: 1500, discount: 1500 },
  ]);
});

it.each([
  ['2027-01-06', 1, '2027-02-05'],
  ['2027-01-31', 1, '2027-02-28'],
  ['2027-03-01', 12, '2028-02-29'],
])('a membership from %s for %i months ends on %s', (start, months, end) => {
  expect(membershipEnd(start, months)).toBe(end);
});

it.each([
  ['+1 (415) 555-0142 ext. 9', '+14155550142'],
  ['0044 (0)20 7946 0000', '+442079460000'],
  ['020 7946 0000', '02079460000'],
])('a receipt for %s is texted to %s', (phone, dialled) => {
  expect(dialable(phone)).toBe(dialled);
});
