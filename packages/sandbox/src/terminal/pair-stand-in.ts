import { setTimeout as delay } from 'node:timers/promises';
import { isInFlight } from '@salon/core/checkout/invoice-actions';
import type { Payment } from '@salon/core/contract/payments';
import type { ApiClient } from '../api-client';
import type { EmptySalon } from '../small-salon';
import { StandInTerminal, type StandInOptions } from './stand-in-terminal';

const POLL_MS = 20;

export type PairedStandIn = StandInTerminal & { readerId: string };

/** Starts a stand-in terminal and has the salon's manager pair it, as with a real one. */
export async function pairStandIn(
  { manager, center }: Pick<EmptySalon, 'manager' | 'center'>,
  { name = 'Front desk reader', ...options }: StandInOptions & { name?: string } = {},
): Promise<PairedStandIn> {
  const terminal = await StandInTerminal.start(options);
  const reader = await manager.api.addReader({
    body: { ...terminal.pairing, centerId: center.id, name },
  });
  return Object.assign(terminal, { readerId: reader.id });
}

/** Polls, as a device does, until the payment or its reversal has a result. */
export async function resultOf(api: ApiClient, { id }: { id: string }): Promise<Payment> {
  for (;;) {
    const payment = await api.getPayment({ params: { id } });
    if (!isInFlight(payment)) return payment;
    await delay(POLL_MS);
  }
}
