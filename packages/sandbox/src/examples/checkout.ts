import type { earningRoutes } from '@salon/core/contract/earnings';
import type { invoiceRoutes } from '@salon/core/contract/invoices';
import type { membershipRoutes } from '@salon/core/contract/memberships';
import type { paymentRoutes } from '@salon/core/contract/payments';
import type { readerRoutes } from '@salon/core/contract/readers';
import type { receiptRoutes } from '@salon/core/contract/receipts';
import type { signatureRoutes } from '@salon/core/contract/signatures';
import { about, atCenter, nothing, type Examples } from './example';
import { strokes, type Body, type Stage } from './stage';

type Table = typeof invoiceRoutes &
  typeof paymentRoutes &
  typeof readerRoutes &
  typeof receiptRoutes &
  typeof signatureRoutes &
  typeof earningRoutes &
  typeof membershipRoutes;

type Target = Promise<ReturnType<typeof about>>;

const openInvoice = async (stage: Stage): Target => about((await stage.invoice()).id);
const paidInvoice = async (stage: Stage): Target => about((await stage.payment()).invoiceId);
const payment = async (stage: Stage): Target => about((await stage.payment()).id);

async function line(stage: Stage): Promise<{ params: { id: string; itemId: string } }> {
  const { id, lineId } = await stage.invoice();
  return { params: { id, itemId: lineId } };
}

function reader({ terminal, salon }: Stage): { body: Body<'addReader'> } {
  return { body: { ...terminal.pairing, centerId: salon.center.id, name: 'Desk reader' } };
}

export const checkoutExamples: Examples<Table> = {
  listCheckoutQueue: atCenter,
  listQuickPicks: async (stage) => ({
    ...atCenter(stage),
    query: { guestId: (await stage.payment()).guestId },
  }),
  listPurchases: async (stage) => about((await stage.payment()).guestId),
  openInvoice: async (stage) => {
    const { id: appointmentId, centerId, guestId } = await stage.appointment();
    return { body: { appointmentId, centerId, guestId } };
  },
  getInvoice: paidInvoice,
  updateInvoice: async (stage) => ({ ...(await openInvoice(stage)), body: { tip: 500 } }),
  addLine: async (stage) => ({
    ...(await openInvoice(stage)),
    body: { catalogItemId: stage.salon.product.id, providerId: stage.salon.provider.id },
  }),
  updateLine: async (stage) => ({
    ...(await line(stage)),
    body: { qty: 2, discount: 100, providerId: stage.salon.provider.id },
  }),
  removeLine: line,
  addUpgrade: async (stage) => ({
    ...about((await stage.appointment('checked_in')).id),
    body: { catalogItemId: stage.salon.product.id },
  }),
  closeInvoice: async (stage) =>
    about((await stage.api.updateLine({ ...(await line(stage)), body: { unitPrice: 0 } })).id),
  discardInvoice: openInvoice,
  listInvoiceEvents: paidInvoice,

  takePayment: async (stage) => ({
    ...(await openInvoice(stage)),
    body: { method: 'cash', amount: 5500, tendered: 6000 },
  }),
  getPayment: payment,
  cancelPayment: payment,
  settlePayment: async (stage) => ({
    ...(await payment(stage)),
    body: { outcome: 'failed', reason: 'No slip' },
  }),
  previewVoid: payment,
  voidPayment: async (stage) => ({ ...(await payment(stage)), body: { reason: 'Wrong guest' } }),

  getReaderStatus: ({ salon }) => ({ query: { centerId: salon.center.id } }),
  addReader: reader,
  removeReader: async (stage) => about((await stage.api.addReader(reader(stage))).id),

  getReceipt: paidInvoice,
  sendReceipt: async (stage) => {
    await stage.api.setMailServer({ body: stage.mail.settings });
    return { ...(await paidInvoice(stage)), body: { channel: 'email' } };
  },
  getReceiptSettings: nothing,
  setMailServer: ({ mail }) => ({ body: mail.settings }),
  // No text is sent here, so nothing needs to answer at this address.
  setTextGateway: ({ url }) => ({
    body: { url: `${url}/message`, username: 'sms', password: 'secret' },
  }),
  removeReceiptChannel: () => ({ params: { channel: 'text' } }),

  signPayment: async (stage) => ({ ...(await payment(stage)), body: { strokes } }),
  getSignature: async (stage) => about((await stage.submission()).signatureId),

  getEarnings: ({ salon }) => about(salon.provider.id),
  getDaySummary: atCenter,

  listMemberships: async (stage) => about((await stage.membershipSale()).guestId),
  cancelMembership: async (stage) => {
    const { items } = await stage.api.listMemberships(
      about((await stage.membershipSale()).guestId),
    );
    return about(items[0]?.id);
  },
};
