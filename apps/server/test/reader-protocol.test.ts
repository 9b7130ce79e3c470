import { randomInt } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { StandInTerminal } from '@salon/sandbox/terminal/stand-in-terminal';
import { describe, expect, it, onTestFinished } from 'vitest';
import { protect, unprotect } from '../src/readers/adyen/protection';

// Adyen's library is code that we did not write. Here it talks only to the stand-in, on loopback.
const require = createRequire(import.meta.url);
const { Client, TerminalLocalAPI } = require('@adyen/api-library');
const NexoCrypto = require('@adyen/api-library/lib/src/security/nexoCrypto').default;

const theirKey = ({ keyIdentifier, keyVersion, passphrase }) => ({
  AdyenCryptoVersion: 1,
  KeyIdentifier: keyIdentifier,
  KeyVersion: keyVersion,
  Passphrase: passphrase,
});

describe('message protection', () => {
  const key = { keyIdentifier: 'salon', keyVersion: 3, passphrase: 'p4ss phrase ~!' };
  const header = { ServiceID: 'abc' };
  const texts = ['{}', '0123456789abcdef', JSON.stringify({ name: 'Zoë 💇'.repeat(500) })];

  it.each(texts)('agrees both ways with the independent library (%#)', (text) => {
    expect(new NexoCrypto().decrypt(protect(header, text, key), theirKey(key))).toBe(text);
    expect(unprotect(NexoCrypto.encrypt(header, text, theirKey(key)), key)).toBe(text);
  });

  it('writes the trailer that the independent library writes', () => {
    expect(protect(header, '{}', key).SecurityTrailer).toEqual({
      ...NexoCrypto.encrypt(header, '{}', theirKey(key)).SecurityTrailer,
      Nonce: expect.any(String),
    });
  });

  it('opens nothing that was altered, left bare or made with another key', () => {
    const message = protect(header, '{"amount":10.00}', key);
    const { Nonce } = protect(header, '{}', key).SecurityTrailer;
    const altered = { ...message, SecurityTrailer: { ...message.SecurityTrailer, Nonce } };
    expect(unprotect(altered, key)).toBeNull();
    expect(unprotect({ MessageHeader: header, PaymentResponse: {} }, key)).toBeNull();
    expect(unprotect(message, { ...key, passphrase: 'another' })).toBeNull();
  });
});

// The library fixes the port, so the address varies. Only Linux answers on all of 127.0.0.0/8.
const host =
  process.platform === 'linux'
    ? `127.${randomInt(1, 255)}.${randomInt(1, 255)}.${randomInt(1, 255)}`
    : '127.0.0.1';

it("lets the independent library's client pay at the stand-in terminal", async () => {
  const terminal = await StandInTerminal.start({ host, port: 8443 });
  const folder = await mkdtemp(path.join(tmpdir(), 'salon-pos-'));
  onTestFinished(async () => {
    await terminal.close();
    await rm(folder, { recursive: true });
  });
  const certificatePath = path.join(folder, 'root.pem');
  await writeFile(certificatePath, terminal.pairing.rootCertificate);
  const client = new Client({
    apiKey: 'unused',
    environment: 'TEST',
    certificatePath,
    terminalApiLocalEndpoint: `https://${host}`,
  });

  const request = {
    MessageHeader: {
      ProtocolVersion: '3.0',
      MessageClass: 'Service',
      MessageCategory: 'Payment',
      MessageType: 'Request',
      SaleID: 'Other',
      ServiceID: '42',
      POIID: terminal.pairing.poiId,
    },
    PaymentRequest: {
      SaleData: { SaleTransactionID: { TransactionID: 'sale', TimeStamp: '2027-01-15T10:00:00Z' } },
      PaymentTransaction: { AmountsReq: { Currency: 'EUR', RequestedAmount: 10.99 } },
    },
  };
  const { SaleToPOIResponse } = await new TerminalLocalAPI(client).request(
    { SaleToPOIRequest: request },
    theirKey(terminal.pairing),
  );

  expect(SaleToPOIResponse.PaymentResponse).toMatchObject({
    Response: { Result: 'Success' },
    POIData: { POITransactionID: { TransactionID: terminal.ledger[0].transactionId } },
    PaymentResult: {
      AmountsResp: { AuthorizedAmount: 10.99 },
      PaymentAcquirerData: { ApprovalCode: '123456' },
      PaymentInstrumentData: { CardData: { PaymentBrand: 'mc', EntryMode: ['Contactless'] } },
    },
  });
  expect(terminal.ledger).toMatchObject([{ paymentId: 'sale', amount: 1099, currency: 'EUR' }]);
});
