import { setTimeout as delay } from 'node:timers/promises';
import type { CardPlay } from '@salon/core/contract/demo';
import { conflict, notFound } from '@salon/core/refusal';
import { assertWorksAt } from '@salon/server/business/centers';
import { bindRoute } from '@salon/server/http/bind-routes';
import { occupiedReaders } from '@salon/server/readers/payments/requests';
import { getReader, saveReader } from '@salon/server/readers/readers';
import type { ServerOptions } from '@salon/server/server';
import type { Services } from '@salon/server/services';
import type { Ending } from './scripts';
import { StandInTerminal } from './stand-in-terminal';

/** Time to try the control, after which callers of the bare API get their approval. */
const APPROVE_AFTER_MS = 8_000;
const PROMPT_POLL_MS = 50;
const PROMPT_POLLS = 100;

function endingOf(play: CardPlay, asked: number): Ending {
  if (play === 'decline' || play === 'cancel') return { does: play };
  if (play === 'half') return { does: 'approve', by: 'dip', amount: Math.ceil(asked / 2) };
  return { does: 'approve', by: play };
}

async function pairAt(
  { database, vault }: Services,
  center: { id: string; businessId: string },
): Promise<StandInTerminal> {
  const terminal = await StandInTerminal.start({
    // The same on every start, so that pairing renews the center's reader and adds none.
    poiId: `StandIn-${center.id.slice(0, 8)}`,
    unscripted: { does: 'wait', approveAfterMs: APPROVE_AFTER_MS },
  });
  const { passphrase, ...pairing } = terminal.pairing;
  await database.write(center.businessId, (scope) =>
    saveReader(scope, {
      ...pairing,
      centerId: center.id,
      name: 'Demo reader',
      sealedPassphrase: vault.seal(passphrase),
      standIn: true,
    }),
  );
  return terminal;
}

/** A server extension: every center gets a stand-in terminal, and a control to play its guest. */
export const serveDemoReaders: NonNullable<ServerOptions['extend']> = async (app, services) => {
  const terminals = new Map<string, Promise<StandInTerminal>>();

  async function pairEveryCenter(): Promise<void> {
    const centers = await services.database.queryAcrossBusinesses((db) =>
      db.selectFrom('centers').select(['id', 'businessId']).execute(),
    );
    for (const center of centers) {
      if (!terminals.has(center.id)) terminals.set(center.id, pairAt(services, center));
    }
    await Promise.all(terminals.values());
  }

  bindRoute(app, services, 'playCard', async (call, { params, body }) => {
    const reader = await call.read(async (scope) => {
      const found = await getReader(scope, params.id);
      assertWorksAt(scope, found.centerId);
      return found;
    });
    const terminal = reader.standIn && (await terminals.get(reader.centerId));
    if (!terminal) throw notFound('Demo reader');
    // A quick tap can get here before the payment has reached the terminal.
    for (let poll = 0; poll < PROMPT_POLLS && !terminal.waitingFor; poll += 1) {
      if (!(await call.read(occupiedReaders)).has(reader.id)) break;
      await delay(PROMPT_POLL_MS);
    }
    if (!terminal.waitingFor) throw conflict('not_waiting', 'The reader is not asking for a card');
    terminal.play(endingOf(body.play, terminal.waitingFor.amount));
    return { ok: true as const };
  });

  // Centers can be made at any time, so each gets its reader before anyone looks for one.
  app.addHook('preHandler', async ({ routeOptions: { url } }) => {
    if (url === '/readers/status' || url === '/invoices/:id/payments') await pairEveryCenter();
  });
  app.addHook('onClose', async () => {
    for (const terminal of terminals.values()) await (await terminal).close();
  });
  await pairEveryCenter();
};
