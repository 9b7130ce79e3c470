import { PRIVATE_CARD_DATA } from '@salon/sandbox/terminal/answers';
import { expect, it, vi } from 'vitest';
import { cardTill } from './card';
import { serverForFile } from './harness';

const server = await serverForFile();

function everyRow() {
  return server.services.database.queryAcrossBusinesses(async (db) => {
    const rows = [];
    for (const { name } of await db.introspection.getTables())
      rows.push(await db.selectFrom(name).selectAll().execute());
    return rows;
  });
}

it('lets no reader key and no further card data into a log, an answer or the database', async () => {
  const logs = ['info', 'warn', 'error'].map((level) => vi.spyOn(server.services.log, level));
  const { salon, terminal, api, params, pay, voidIt, invoice, timeline } = await cardTill(server);
  const pairing = { ...terminal.pairing, centerId: salon.center.id, name: 'Desk' };
  const answers = [
    await api.addReader({ body: pairing }, { 'idempotency-key': 'pairing' }),
    await api.send('addReader', { body: { ...pairing, rootCertificate: 'none' } }),
  ];
  terminal.payments.push(
    { does: 'decline' },
    { does: 'approve', mishap: 'unprotected' },
    { does: 'approve', by: 'dip' },
  );
  answers.push(await pay(), await voidIt(await pay()), await pay());
  const receipt = await api.getReceipt({ params });
  answers.push(receipt, await invoice(), await timeline(), await api.getReaderStatus());

  const kept = JSON.stringify([answers, await everyRow(), logs.map(({ mock }) => mock.calls)]);
  expect(kept).toContain('"cardLast4":"0010"');
  for (const secret of [terminal.pairing.passphrase, ...Object.values(PRIVATE_CARD_DATA)]) {
    // As a word of its own, since a few digits can turn up inside any id.
    expect(kept).not.toMatch(new RegExp(`(?<![a-z\\d])${secret}(?![a-z\\d])`));
    if (secret.includes('/')) expect(kept).not.toContain(encodeURIComponent(secret));
  }
  for (const line of ['Mastercard', '0010', '123456', 'A0000000041010', 'PIN VERIFIED'])
    expect(receipt.html).toContain(line);
});
