import { addMinutes } from '@salon/core/time/calendar';
import { startMailServer } from '@salon/sandbox/mail-server';
import { describe, expect, onTestFinished, test } from 'vitest';
import { attemptSend } from '../src/messaging/attempt-send';
import { NOW } from './book';
import { expectRefusal } from './harness';
import { startTextGateway } from './text-gateway';
import { salonWithTill, serverWithClock } from './till';

const server = await serverWithClock();

async function paidSale() {
  const salon = await salonWithTill(server);
  const { sale, tip, cash, service, product, desk, manager, business, of } = salon;
  const invoice = await tip(await sale([service], [product, { qty: 2, discount: 500 }]), 1000);
  const payment = await cash(invoice, { tendered: 12000 });
  const [mail, gateway] = await Promise.all([startMailServer(), startTextGateway()]);
  const inDatabase = (work) => server.services.database.write(business.id, ({ db }) => work(db));
  onTestFinished(async () => {
    // A send that still waits would go to a port that someone else may have by then.
    await inDatabase((db) => db.delete('receiptChannels').execute());
    await Promise.all([mail.close(), gateway.close()]);
  });
  const receipt = () => desk.api.getReceipt(of(invoice));
  return {
    ...salon,
    invoice,
    payment,
    mail,
    gateway,
    receipt,
    inDatabase,
    connect: async () => {
      await manager.api.setMailServer({ body: mail.settings });
      return manager.api.setTextGateway({ body: gateway.settings });
    },
    send: (channel, sold = invoice) => desk.api.sendReceipt({ ...of(sold), body: { channel } }),
    /** Waits for the latest send to look so, letting a minute pass at each look. */
    sendBecomes: (fields) =>
      expect
        .poll(
          async () => {
            server.travelTo(addMinutes(server.services.database.now(), 1));
            server.services.receipts.wake();
            return (await receipt()).sends.at(-1);
          },
          { timeout: 30_000 },
        )
        .toMatchObject(fields),
  };
}

describe('a receipt', () => {
  test('names the merchant, the time, the items, the tax and the payment', async () => {
    const { receipt, manager, center, of } = await paidSale();
    await manager.api.updateCenter({ ...of(center), body: { address: '12 Main St' } });
    expect((await receipt()).text.split('\n')).toEqual([
      'Test Salon',
      'Main Street',
      '12 Main St',
      'Jan 6, 2027, 9:00 AM',
      'For Zoë D’Ávila',
      'Receipt #1',
      '',
      'Haircut: $50.00',
      '  With Ana Reyes',
      'Argan oil: $35.00',
      '  2 x $20.00',
      '  Discount $5.00',
      '',
      'Subtotal: $85.00',
      'Tax (10%): $8.50',
      'Tip: $10.00',
      'Total (USD): $103.50',
      '',
      'Cash: $103.50',
      '  Sale, Jan 6, 2027, 9:00 AM',
      '  Tendered $120.00, change $16.50',
    ]);
  });

  test("keeps people's text as text, and shows a void", async () => {
    const { receipt, manager, guest, payment, voidPayment, of } = await paidSale();
    await manager.api.updateGuest({ ...of(guest), body: { firstName: '<img src=x>' } });
    await manager.api.updateBusiness({ body: { name: 'Cut & "Dry" </title>' } });
    await voidPayment(payment);
    const { html, text } = await receipt();
    expect(html).toContain('&lt;img src=x&gt;');
    expect(html).not.toMatch(/<img|"Dry"/);
    expect(text).toMatch(/Open invoice #1.*Void of Cash: -\$103.50\n\nBalance due: \$103.50$/s);
  });

  test('is not queued without a channel, a contact or a payment', async () => {
    const { send, connect, receipt, sale, product, desk, guest, of } = await paidSale();
    expect(await receipt()).toMatchObject({ canEmail: false, canText: false });
    await expectRefusal(send('email'), 409, 'channel_missing');
    await connect();
    await expectRefusal(send('email', await sale([product])), 409, 'nothing_paid');
    await desk.api.updateGuest({ ...of(guest), body: { email: null, phone: 'ask her' } });
    await expectRefusal(send('email'), 422, 'no_contact');
    await expectRefusal(send('text'), 422, 'no_contact');
    expect(await receipt()).toMatchObject({ canEmail: true, canText: true, sends: [] });
  });
});

describe('settings', () => {
  test('are tried before they are kept', async () => {
    const { manager, mail, gateway } = await paidSale();
    const { api } = manager;
    const refused = (call, message) => expectRefusal(call, 422, 'channel_failed', message);
    await refused(api.setMailServer({ body: { ...mail.settings, password: 'x' } }), /password/);
    for (const security of ['starttls', 'tls'])
      await refused(api.setMailServer({ body: { ...mail.settings, security } }), /secure/);
    await refused(api.setTextGateway({ body: { ...gateway.settings, password: 'x' } }), /password/);
    expect(await api.getReceiptSettings()).toEqual({ email: null, text: null });
  });

  test('belong to the managers of one business, and never give a password back', async () => {
    const { manager, desk, mail, connect, inDatabase } = await paidSale();
    await manager.api.setMailServer({ body: mail.settings }, { 'idempotency-key': 'once' });
    const stored = (table) => inDatabase((db) => db.from(table).selectAll().execute());
    const seen = [
      await connect(),
      await stored('receiptChannels'),
      await stored('answeredRequests'),
    ];
    expect(JSON.stringify(seen)).not.toContain('stand-in');
    await expectRefusal(desk.api.getReceiptSettings(), 403);
    expect((await (await paidSale()).receipt()).canEmail).toBe(false);
    expect(await manager.api.removeReceiptChannel({ params: { channel: 'email' } })).toMatchObject({
      email: null,
      text: { username: 'sms' },
    });
  });
});

describe('by e-mail', () => {
  test('arrives as text and HTML, and can be sent again', async () => {
    const { connect, send, sendBecomes, mail, timeline, invoice } = await paidSale();
    await connect();
    expect(await send('email')).toMatchObject({ status: 'waiting', recipient: 'zoe@example.com' });
    await sendBecomes({ status: 'sent' });
    expect(mail.inbox).toMatchObject([{ to: ['zoe@example.com'] }]);
    for (const part of ['Subject: Receipt #1 from Test Salon', 'Total (USD): $103.50', 'text/html'])
      expect(mail.inbox[0].raw).toContain(part);
    expect((await timeline(invoice)).at(-1)).toBe('The receipt to zoe@example.com was sent');
    await sendBecomes({ id: (await send('email')).id, status: 'sent' });
    expect(mail.inbox).toHaveLength(2);
  });

  test('waits out a busy server across a restart, and goes once', async () => {
    const { connect, send, sendBecomes, mail } = await paidSale();
    await connect();
    mail.refuseWith = 451;
    const { id } = await send('email');
    await sendBecomes({ status: 'waiting', failureReason: 'The mail server is busy (451)' });
    expect((await send('email')).id).toBe(id);
    await server.restart();
    mail.refuseWith = null;
    await sendBecomes({ id, status: 'sent', failureReason: null });
    expect(mail.inbox).toHaveLength(1);
  });

  test('fails at once when refused for good, and after a day otherwise', async () => {
    const { connect, send, sendBecomes, mail } = await paidSale();
    await connect();
    mail.refuseWith = 550;
    await send('email');
    await sendBecomes({
      status: 'failed',
      failureReason: 'The mail server refused the address (550)',
    });
    mail.refuseWith = 451;
    const { id, createdAt } = await send('email');
    server.travelTo(addMinutes(createdAt, 24 * 60));
    await sendBecomes({ id, status: 'failed' });
    expect(mail.inbox).toEqual([]);
  });

  test('is taken by one of the processes that see it, once the lease of a dead one is over', async () => {
    const { connect, mail, invoice, business, inDatabase, sendBecomes } = await paidSale();
    await connect();
    const leased = {
      id: crypto.randomUUID(),
      businessId: business.id,
      invoiceId: invoice.id,
      channel: 'email',
      recipient: 'zoe@example.com',
      status: 'waiting',
      attempts: 1,
      dueAt: addMinutes(NOW, 5),
      createdAt: NOW,
    };
    await inDatabase((db) => db.insert('receiptSends', leased));
    await attemptSend(server.services, { ...leased, attempts: 0 });
    expect(mail.inbox).toEqual([]);
    server.travelTo(leased.dueAt);
    await Promise.all([1, 2, 3].map(() => attemptSend(server.services, leased)));
    await sendBecomes({ status: 'sent' });
    expect(mail.inbox).toHaveLength(1);
  });
});

describe('by text', () => {
  test('is queued once though a reply is lost, and is sent only when the phone says so', async () => {
    const { connect, send, sendBecomes, receipt, gateway } = await paidSale();
    await connect();
    gateway.losesReplies = true;
    const { id } = await send('text');
    await expect.poll(() => gateway.messages.size, { timeout: 30_000 }).toBe(1);
    await sendBecomes({ status: 'waiting', failureReason: null });
    expect(gateway.messages.get(id)).toMatchObject({
      phoneNumbers: ['+14155550142'],
      textMessage: { text: (await receipt()).text },
    });
    gateway.messages.get(id).state = 'Sent';
    await sendBecomes({ status: 'sent' });
    expect(gateway.messages.size).toBe(1);
  });

  test('fails when the phone could not send it', async () => {
    const { connect, send, sendBecomes, gateway } = await paidSale();
    await connect();
    const { id } = await send('text');
    await expect.poll(() => gateway.messages.size, { timeout: 30_000 }).toBe(1);
    gateway.messages.get(id).state = 'Failed';
    await sendBecomes({ status: 'failed', failureReason: expect.stringMatching(/could not send/) });
  });
});
