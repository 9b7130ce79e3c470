import { expect, it } from 'vitest';
import { adyenDialect } from '../src/readers/adyen/dialect';
import { NexoTerminal } from '../src/readers/nexo/driver';
import { defaultTimings } from '../src/readers/timings';

// Answers that real terminals are documented to give, and that the stand-in does not.

const charge = {
  kind: 'payment',
  serviceId: 'abc',
  paymentId: 'p',
  amount: 1999,
  currency: 'USD',
  createdAt: '2027-01-15T10:00:00.000Z',
};

function answering(body, header = {}) {
  const send = async ({ MessageHeader }) => ({
    reply: {
      MessageHeader: { ...MessageHeader, ...header },
      [`${MessageHeader.MessageCategory}Response`]: body,
    },
  });
  return new NexoTerminal('V400m-1', { ...adyenDialect({}), send }, defaultTimings);
}

const success = { Response: { Result: 'Success' } };
const failure = (ErrorCondition, AdditionalResponse?) => ({
  Response: { Result: 'Failure', ErrorCondition, AdditionalResponse },
});

it('keeps an approval whose details are missing or odd', async () => {
  const PaymentResult = {
    AmountsResp: { AuthorizedAmount: 19.99 },
    PaymentAcquirerData: { ApprovalCode: 7 },
    PaymentInstrumentData: { CardData: { MaskedPAN: '411111******1111', EntryMode: ['Keyed'] } },
  };
  expect(await answering({ ...success, PaymentResult, PaymentReceipt: 'x' }).pay(charge)).toEqual({
    kind: 'approved',
    approval: {
      amount: 1999,
      transaction: null,
      entryMode: null,
      cardBrand: null,
      cardLast4: '1111',
      approvalCode: null,
      receiptLines: [],
    },
  });
});

it.each([
  [failure('Refusal', btoa('{"additionalData":{"refusalReason":"Blocked Card"}}')), 'Blocked Card'],
  [failure('NotAllowed', 'message=Amount%20too%20high'), 'Amount too high'],
  [failure('WrongPIN'), 'Wrong PIN'],
  [failure('SomethingNew'), 'The reader could not complete the request'],
])('reads the reason of a refusal (%#)', async (body, reason) => {
  expect(await answering(body).pay(charge)).toEqual({ kind: 'refused', reason });
});

it.each([
  ["another request's approval", success, { ServiceID: 'other' }],
  ["another terminal's approval", success, { POIID: 'V400m-2' }],
  ['a partial approval without its amount', { Response: { Result: 'Partial' } }, {}],
  ['a result that nexo does not have', { Response: { Result: 'Maybe' } }, {}],
])('does not guess at %s', async (_, body, header) => {
  expect(await answering(body, header).pay(charge)).toEqual({ kind: 'unknown' });
});

it.each([
  ['in_progress', failure('Busy')],
  ['unknown', failure('DeviceOut')],
  ['unknown', success],
  [
    'unknown',
    {
      ...success,
      RepeatedMessageResponse: {
        MessageHeader: { ServiceID: 'other' },
        RepeatedResponseMessageBody: { PaymentResponse: success },
      },
    },
  ],
])("takes no status query's own result for the payment's (%#)", async (kind, body) => {
  expect(await answering(body).askAfter(charge)).toEqual({ kind });
});

it('counts a terminal under maintenance as not connected', async () => {
  const health = await answering({ POIStatus: { GlobalStatus: 'Maintenance' } }).diagnose();
  expect(health.connected).toBe(false);
});
