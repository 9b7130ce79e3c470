import { randomUUID } from 'node:crypto';
import type { TextGateway } from '@salon/core/contract/receipts';
import { dialable } from '@salon/core/guests/phone';
import { z } from 'zod';
import { CHECK_TIMEOUT_MS, DeliveryError, SEND_TIMEOUT_MS, type Courier } from './delivery';

// Speaks to android-sms-gateway in its local mode. The gateway only queues a message, and refuses
// an id that it already holds, so a message is posted under one id until its state is final.

const stateSchema = z.object({ state: z.string() });

function refusalOf({ status }: Response): DeliveryError {
  if (status === 401 || status === 403)
    return new DeliveryError('The text gateway refused the username or password', true);
  const passes = status >= 500 || status === 408 || status === 429;
  return passes
    ? new DeliveryError(`The text gateway is busy (${status})`)
    : new DeliveryError(`The text gateway refused the request (${status})`, true);
}

async function stateIn(response: Response): Promise<string> {
  if (!response.ok) throw refusalOf(response);
  try {
    return stateSchema.parse(await response.json()).state;
  } catch {
    throw new DeliveryError('The answer of the text gateway was not understood');
  }
}

export function textCourier({ url, username, password }: TextGateway): Courier {
  async function ask(path: string, body?: object): Promise<Response> {
    try {
      return await fetch(`${url}${path}`, {
        method: body ? 'POST' : 'GET',
        headers: {
          authorization: `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify(body),
        redirect: 'manual',
        signal: AbortSignal.timeout(body ? SEND_TIMEOUT_MS : CHECK_TIMEOUT_MS),
      });
    } catch {
      throw new DeliveryError('The text gateway did not answer');
    }
  }

  return {
    check: async () => {
      // Only a caller who is signed in is told that a message does not exist.
      const response = await ask(`/message/${randomUUID()}`);
      if (response.status !== 404) await stateIn(response);
    },
    deliver: async ({ id, recipient, text }) => {
      const phoneNumbers = [dialable(recipient)];
      const posted = await ask('/message', { id, textMessage: { text }, phoneNumbers });
      const state = await stateIn(posted.status === 409 ? await ask(`/message/${id}`) : posted);
      if (state === 'Failed' || state === 'Cancelled')
        throw new DeliveryError("The gateway's phone could not send the text", true);
      return state === 'Sent' || state === 'Delivered' ? 'sent' : 'queued';
    },
  };
}
