import type { receiptRoutes, ReceiptSettings } from '@salon/core/contract/receipts';
import type { Call, Handlers } from '../http/handler';
import { channelsOf, setChannel } from './channels';
import { getReceipt, sendReceipt } from './receipts';

async function getReceiptSettings({ read, services }: Call): Promise<ReceiptSettings> {
  const { email, text } = await read((scope) => channelsOf(scope, services.vault));
  const shown = <Settings extends { password: string }>({
    password,
    ...rest
  }: Settings): Omit<Settings, 'password'> => rest;
  return { email: email && shown(email), text: text && shown(text) };
}

export const receiptHandlers: Handlers<typeof receiptRoutes> = {
  getReceipt: ({ read, services }, args) => read((scope) => getReceipt(scope, args, services)),
  sendReceipt: ({ write, services }, args) => write((scope) => sendReceipt(scope, args, services)),
  getReceiptSettings,
  setMailServer: async (call, { body }) => {
    await setChannel(call, 'email', body);
    return getReceiptSettings(call);
  },
  setTextGateway: async (call, { body }) => {
    await setChannel(call, 'text', body);
    return getReceiptSettings(call);
  },
  removeReceiptChannel: async (call, { params }) => {
    await setChannel(call, params.channel, null);
    return getReceiptSettings(call);
  },
};
