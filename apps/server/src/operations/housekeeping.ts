import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { IDLE_LIMIT_MS } from '@salon/core/access/session';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@salon/core/time/calendar';
import { discardBlankSales } from '../checkout/discard-blank-sales';
import { writeSnapshot } from '../db/snapshot';
import { removeReplacedFiles } from '../files/replaced-files';
import { after } from '../instants';
import type { Services } from '../services';
import { copiesFolder } from './data-folder';

const DAILY_COPIES_KEPT = 14;

/** Far longer than a device takes to repeat a request whose reply it lost. */
const ANSWERS_KEPT_MS = 90 * DAY_MS;

const BLANK_SALES_KEPT_MS = 7 * DAY_MS;

/** Far longer than a backup takes. One that a daily copy may name stays as long as that copy. */
const REPLACED_FILES_KEPT_MS = 14 * DAY_MS;

/** Gives the date of the oldest copy that is kept. */
async function keepDailyCopy({ database, config }: Services): Promise<string> {
  const folder = copiesFolder(config);
  const copyOf = (date: string): string => path.join(folder, `daily-${date}.sqlite`);
  const today = database.now().slice(0, 10);
  if (!existsSync(copyOf(today))) await writeSnapshot(database.engine, copyOf(today));
  const names = await readdir(folder);
  const dates = names.flatMap((name) => /^daily-(.*)\.sqlite$/.exec(name)?.[1] ?? []).sort();
  for (const date of dates.slice(0, -DAILY_COPIES_KEPT)) await rm(copyOf(date));
  return dates.slice(-DAILY_COPIES_KEPT)[0] ?? today;
}

export async function keepHouse(services: Services): Promise<void> {
  const { database } = services;
  const ago = (ms: number): string => after(database.now(), -ms);
  await database.writeAcrossBusinesses(async (db) => {
    await db
      .deleteFrom('sessions')
      .where('lastActiveAt', '<', ago(2 * IDLE_LIMIT_MS))
      .execute();
    await db.deleteFrom('answeredRequests').where('createdAt', '<', ago(ANSWERS_KEPT_MS)).execute();
  });
  await discardBlankSales(database, ago(BLANK_SALES_KEPT_MS));
  const expired = ago(REPLACED_FILES_KEPT_MS);
  const oldestCopy = database.engine.kind === 'sqlite' ? await keepDailyCopy(services) : expired;
  await removeReplacedFiles(services, oldestCopy < expired ? oldestCopy : expired);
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
