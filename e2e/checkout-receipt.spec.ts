import sharp from 'sharp';
import { startMailServer } from '@salon/sandbox/mail-server';
import { StandInTerminal } from '@salon/sandbox/terminal/stand-in-terminal';
import { button, expectAccessible, field, fillIn, title } from './support/screens';
import { expect } from './support/test';
import {
  drawSignature,
  figure,
  method,
  openBill,
  shown,
  stored,
  test,
  visit,
} from './support/till';

async function paidBill(salon, method) {
  const invoice = await openBill(salon);
  const params = { id: invoice.id };
  await salon.desk.api.updateInvoice({ params, body: { tip: 1000 } });
  await salon.desk.api.takePayment({ params, body: { method } });
  await expect.poll(async () => (await stored(salon, invoice)).status).toBe('paid');
  return invoice;
}

async function atSignature(page, salon) {
  const params = { id: salon.center.id };
  await salon.manager.api.updateCenter({ params, body: { requireSignature: true } });
  const invoice = await openBill(salon);
  await visit(page, salon.desk, `invoices/${invoice.id}/payment`);
  await method(page, 'Card').click();
  await expect(title(page)).toHaveText('Please sign');
  return invoice;
}

test('a signature is stored as strokes and a PNG', async ({ page, server, salon, terminal }) => {
  const invoice = await atSignature(page, salon);
  await expect(button(page, /^(Back|Menu)$/)).toBeHidden();
  await drawSignature(page);
  await button(page, 'Clear').click();
  await expect(button(page, 'Accept')).toBeDisabled();
  await drawSignature(page);
  await expectAccessible(page);
  await button(page, 'Accept').click();
  await expect(title(page)).toHaveText('Receipt');
  await expect(shown(page, 'Signature missing')).toBeHidden();

  const [{ signatureId: id }] = (await stored(salon, invoice)).payments;
  const { strokes, imagePath } = await salon.desk.api.getSignature({ params: { id } });
  expect(strokes).toHaveLength(1);
  expect(strokes[0].length).toBeGreaterThan(10);
  const file = await page.request.get(`${server.url}/files/${encodeURIComponent(imagePath)}`, {
    headers: { authorization: `Bearer ${salon.desk.accessToken}` },
  });
  const png = sharp(await file.body());
  expect((await png.metadata()).format).toBe('png');
  expect((await png.stats()).channels.some(({ min, max }) => max - min > 128)).toBe(true);
  expect(terminal.ledger).toHaveLength(1);
});

test('if the guest leaves first, the invoice stays paid and says so', async ({
  page,
  salon,
  terminal,
}) => {
  const invoice = await atSignature(page, salon);
  await button(page, 'Skip signature').click();
  await expect(shown(page, 'Signature missing')).toBeVisible();
  expect(await stored(salon, invoice)).toMatchObject({ status: 'paid', signatureMissing: true });

  await button(page, 'Collect signature').click();
  await drawSignature(page);
  await button(page, 'Accept').click();
  await expect(shown(page, /^Signed$/)).toBeVisible();
  await expect(shown(page, 'Signature missing')).toBeHidden();
  expect(terminal.ledger).toHaveLength(1);
});

test('the change for cash shows before the guest signs', async ({ page, salon }) => {
  await salon.manager.api.updateCenter({ params: salon.center, body: { requireSignature: true } });
  await visit(page, salon.desk, `invoices/${(await openBill(salon)).id}/payment`);
  await method(page, 'Cash').click();
  await button(page, /^\$60\.00/).click();
  await expect(title(page)).toHaveText('Please sign');
  await expect(shown(page, 'Change due $5.00')).toBeVisible();
});

test('a receipt says "sent" only once the mail server has it', async ({ page, salon }) => {
  const mail = await startMailServer();
  await salon.manager.api.setMailServer({ body: mail.settings });
  const invoice = await paidBill(salon, 'cash');
  await visit(page, salon.desk, `invoices/${invoice.id}/receipt`);

  mail.refuseWith = 550;
  await button(page, 'E-mail, zoe@example.com').click();
  await expect(shown(page, /^Could not send to zoe@example.com/)).toBeVisible();
  expect(mail.inbox).toEqual([]);

  mail.refuseWith = null;
  await button(page, 'E-mail, zoe@example.com').click();
  await expect(shown(page, /^Sent to zoe@example.com/)).toBeVisible();
  expect(mail.inbox).toEqual([{ to: ['zoe@example.com'], raw: expect.stringContaining('$65.00') }]);
  await expectAccessible(page);
  await mail.close();
});

test('Print prints the receipt and not the app', async ({ page, salon }) => {
  const invoice = await paidBill(salon, 'cash');
  await visit(page, salon.desk, `invoices/${invoice.id}/receipt`);
  await expect(button(page, 'E-mail, Not set up')).toBeDisabled();
  await expect(button(page, /^Void/)).toBeHidden();
  await button(page, /^Print/).click();
  await expect(page.frameLocator('iframe').locator('body')).toContainText(/Haircut.*\$65\.00/s);
});

test('a void shows whose earnings change, needs a reason and reopens the invoice', async ({
  page,
  salon,
  terminal,
}) => {
  const invoice = await paidBill(salon, 'card');
  await visit(page, salon.manager, 'day-summary');
  await expect(figure(page, 'Card $65.00')).toBeVisible();
  await expect(button(page, /Ana Reyes.*\$30\.00/s)).toBeVisible();
  await expectAccessible(page);

  await button(page, /Zoë/).click();
  await button(page, /^Void .*\$65\.00/).click();
  await expect(figure(page, 'Ana Reyes -$30.00')).toBeVisible();
  await button(page, 'Void payment').click();
  await expect(shown(page, 'Give a reason')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Wrong method').click();
  await button(page, 'Void payment').click();

  await expect(shown(page, 'Reversal requested')).toBeVisible();
  await expect(button(page, 'Open invoice')).toBeVisible();
  expect(terminal.ledger).toMatchObject([{ reversed: true }]);
  expect((await stored(salon, invoice)).status).toBe('open');
  await button(page, 'Back').click();
  await expect(figure(page, 'Card $0.00')).toBeVisible();
});

test('a refused reversal can be recorded as refunded outside the app', async ({
  page,
  salon,
  terminal,
}) => {
  terminal.reversals.push({ does: 'refuse' });
  const invoice = await paidBill(salon, 'card');
  await visit(page, salon.manager, `invoices/${invoice.id}/receipt`);
  await button(page, /^Void .*\$65\.00/).click();
  await field(page, 'Reason').fill('Charged the wrong guest');
  await button(page, 'Void payment').click();
  await expect(shown(page, 'Reversal refused')).toBeVisible();

  await button(page, 'Refunded outside the app').click();
  await field(page, 'Reason').fill('Bank transfer');
  await expectAccessible(page);
  await button(page, 'Record refund').click();
  await expect(button(page, 'Open invoice')).toBeVisible();
  expect((await stored(salon, invoice)).payments).toMatchObject([
    { status: 'voided', reversal: 'outside' },
  ]);
});

test('a manager adds a second reader, and the device charges the one it picks', async ({
  page,
  salon,
  terminal,
}) => {
  const second = await StandInTerminal.start();
  const { host, port, poiId, keyIdentifier, passphrase, rootCertificate } = second.pairing;
  await visit(page, salon.manager, 'readers');
  await button(page, 'Add reader').click();
  await fillIn(page, {
    Name: 'Spa desk',
    'Network address': host,
    Port: String(port),
    'Terminal ID': poiId,
    'Key identifier': keyIdentifier,
    'Root certificate': rootCertificate,
  });
  await page.getByLabel('Key passphrase').fill(passphrase);
  await page.getByRole('radio', { name: 'Test' }).click();
  await expectAccessible(page);
  await button(page, 'Save reader').click();
  await expect(shown(page, /^Ready$/)).toHaveCount(2);

  await page.goto(`/app/invoices/${(await openBill(salon)).id}/payment`);
  await button(page, /Paired card reader.*Choose/s).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^Spa desk/ }).click();
  await method(page, 'Card').click();
  await expect(title(page)).toHaveText('Receipt');
  expect([terminal.ledger.length, second.ledger.length]).toEqual([0, 1]);

  await page.goto('/app/readers');
  await button(page, 'Remove Spa desk').click();
  await expectAccessible(page);
  await button(page, 'Remove').click();
  await expect(shown(page, /^Ready$/)).toHaveCount(1);
  await second.close();
});
