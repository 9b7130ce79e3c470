import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { IDLE_LIMIT_MS } from '@salon/core/access/session';
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '@salon/core/time/calendar';
import { discardBlankSales } from '../checkout/discard-blank-sales';
import { writeSnapshot } from '../db/snapshot';
import type { Services } from '../services';
import { copiesFolder } from './data-folder';

const DAILY_COPIES_KEPT = 14;

/** Far longer than a device takes to repeat a request whose reply it lost. */
const ANSWERS_KEPT_MS = 90 * DAY_MS;

const BLANK_SALES_KEPT_MS = 7 * DAY_MS;

async function keepDailyCopy({ database, config }: Services): Promise<void> {
  const folder = copiesFolder(config);
  const todays = path.join(folder, `daily-${database.now().slice(0, 10)}.sqlite`);
  if (existsSync(todays)) return;
  await writeSnapshot(database.engine, todays);
  const copies = (await readdir(folder)).filter((name) => /^daily-.*\.sqlite$/.test(name)).sort();
  for (const name of copies.slice(0, -DAILY_COPIES_KEPT)) await rm(path.join(folder, name));
}

export async function keepHouse(services: Services): Promise<void> {
  const { database } = services;
  const ago = (ms: number): string => toInstant(Date.parse(database.now()) - ms);
  await database.writeAcrossBusinesses(async (db) => {
    await db
      .deleteFrom('sessions')
      .where('lastActiveAt', '<', ago(2 * IDLE_LIMIT_MS))
      .execute();
    await db.deleteFrom('answeredRequests').where('createdAt', '<', ago(ANSWERS_KEPT_MS)).execute();
  });
  await discardBlankSales(database, ago(BLANK_SALES_KEPT_MS));
  if (database.engine.kind === 'sqlite') await keepDailyCopy(services);
}

/** Keeps house a minute after the start and then every hour. Gives the way to stop. */
export function startHousekeeping(services: Services): () => Promise<void> {
  let round = Promise.resolve();
  const run = (): void => {
    round = round
      .then(() => keepHouse(services))
      .catch((error: unknown) => services.log.error({ err: error }, 'housekeeping failed'));
  };
  const timers = [setTimeout(run, MINUTE_MS), setInterval(run, HOUR_MS)];
  return () => {
    timers.forEach(clearTimeout);
    return round;
  };
}
