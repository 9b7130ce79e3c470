import { conflict, notFound, Refusal } from '@salon/core/refusal';
import { expect, test, vi } from 'vitest';
import { NoAnswer } from '@/services/errors';
import { PaymentRun, type Attempt } from '@/services/payment-run';
import { gate } from './phone';

// The orders of events that a browser test cannot force. The usual ones run against the real server.

const attempt: Attempt = {
  id: 'first',
  method: 'card',
  amount: 7200,
  tendered: null,
  readerId: 'r',
};
const pending = { ...attempt, status: 'pending' };
const paid = { ...attempt, status: 'succeeded' };

function till(kept: Attempt | null = null) {
  const disk = new Map(kept ? [[kept.id, kept]] : []);
  const ports = {
    keep: vi.fn(async (each) => void disk.set(each.id, each)),
    forget: async (id) => void disk.delete(id),
    send: vi.fn().mockResolvedValue(paid),
    get: vi.fn().mockRejectedValue(notFound('Payment')),
    cancel: vi.fn(),
    getInvoice: vi.fn().mockResolvedValue({ status: 'paid' }),
  };
  const run = new PaymentRun(ports, kept);
  return { run, ports, disk, step: () => run.state.getState().step.name };
}

test('a payment whose id cannot be stored is never sent', async () => {
  const { run, ports, step } = till();
  ports.keep.mockRejectedValue(new Refusal(507, 'storage_full', 'This device is full'));
  await run.start(attempt);
  expect(ports.send).not.toHaveBeenCalled();
  expect(step()).toBe('choosing');
});

test('an attempt that could be read only later is settled before another is sent', async () => {
  const { run, ports, step } = till();
  run.recall(attempt);
  await run.start({ ...attempt, id: 'second' });
  expect(step()).toBe('unknown');
  expect(ports.send).not.toHaveBeenCalled();
});

test('two taps in one instant send one payment', async () => {
  const { run, ports } = till();
  await Promise.all([run.start(attempt), run.start({ ...attempt, id: 'second' })]);
  expect(ports.send.mock.calls).toEqual([[attempt]]);
});

test.each([new NoAnswer(), new Refusal(503, 'unavailable', 'Later'), new TypeError('Bug')])(
  '%s leaves the result unknown, and nothing more is sent unasked',
  async (error) => {
    const { run, ports, disk, step } = till();
    ports.send.mockRejectedValue(error);
    await run.start(attempt);
    await run.check();
    await run.start({ ...attempt, id: 'second' });
    expect([step(), [...disk.keys()]]).toEqual(['unknown', ['first']]);
    expect(ports.send).toHaveBeenCalledTimes(1);
  },
);

test('a refusal frees the till at first, but not on a retry', async () => {
  const refusal = conflict('reader_not_connected', 'Reader not connected');
  const first = till();
  first.ports.send.mockRejectedValue(refusal);
  await first.run.start(attempt);
  expect([first.step(), first.disk.size]).toEqual(['choosing', 0]);

  const again = till(attempt);
  again.ports.send.mockRejectedValue(refusal);
  await again.run.retry();
  expect([again.step(), again.disk.size]).toEqual(['unknown', 1]);
  expect(again.run.state.getState().trouble).toBe('Reader not connected');
});

test('a cancel that comes too late shows the payment as paid', async () => {
  const { run, ports } = till(attempt);
  ports.cancel.mockResolvedValue(paid);
  await run.cancel();
  expect(run.state.getState().step).toMatchObject({ name: 'finished', payment: paid });
});

test('a slow answer cannot turn a finished payment back into a pending one', async () => {
  const { run, ports, step } = till(attempt);
  const slow = gate();
  ports.get.mockImplementation(() => slow.opened.then(() => pending));
  const checking = run.check();
  await run.retry();
  slow.open();
  await checking;
  run.pickUp(pending);
  expect(step()).toBe('finished');
});

test('no next payment is offered until the new balance is known', async () => {
  const { run, ports, disk, step } = till();
  ports.getInvoice.mockRejectedValueOnce(new NoAnswer());
  await run.start(attempt);
  expect([step(), disk.size]).toEqual(['waiting', 1]);

  ports.get.mockResolvedValue(paid);
  await run.check();
  expect([step(), disk.size]).toEqual(['finished', 0]);
});
