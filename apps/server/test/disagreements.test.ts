import { signInAs } from '@salon/sandbox/small-salon';
import { expect, test } from 'vitest';
import { cardTill, passTime, until } from './card';
import { serverForFile } from './harness';

// No round of follow-ups comes by itself within a test.
const server = await serverForFile({ readerTimings: { followUpMs: 3_600_000 } });

const settleAsFailed = (api, { id }) =>
  api.settlePayment({ params: { id }, body: { outcome: 'failed', reason: 'No slip' } });

async function shownTo(api, { center }) {
  return (await api.getDaySummary({ params: { id: center.id }, query: {} })).disagreements;
}

test('Day summary shows what a terminal charged beyond the invoice', async () => {
  const { salon, terminal, api, pay } = await cardTill(server);
  terminal.payments.push({ does: 'approve', amount: 6000 });
  const { id } = await pay();
  expect(await shownTo(api, salon)).toMatchObject([
    { paymentId: id, text: expect.stringContaining('$5.00 more') },
  ]);
});

test('a payment settled as failed is taken off the terminal at once', async () => {
  const { terminal, api, prompt } = await cardTill(server);
  const payment = await prompt();
  passTime(server);
  await settleAsFailed(api, payment);
  await until(() => !terminal.waitingFor);
  expect(terminal.ledger).toEqual([]);
});

test('Day summary shows a disagreement over the reversal of an old payment', async () => {
  const { salon, terminal, pay } = await cardTill(server);
  const payment = await pay();
  passTime(server, 30 * 86_400);
  const { api } = await signInAs(server.url, salon.manager.username);
  terminal.reversals.push({ does: 'accept', mishap: 'silence' });
  await api.voidPayment({ params: { id: payment.id }, body: { reason: 'Wrong guest' } });
  await until(() => terminal.ledger[0].reversed);
  passTime(server);
  await settleAsFailed(api, payment);
  terminal.unplug();
  terminal.plugIn();
  await until(async () => {
    const [request] = await server.services.database.read(salon.business.id, ({ db }) =>
      db.from('terminalRequests').selectAll().where('state', '=', 'following').execute(),
    );
    if (request) server.services.readers.worker.wake(request);
    return !request;
  });
  expect(await shownTo(api, salon)).toMatchObject([{ paymentId: payment.id }]);
});
