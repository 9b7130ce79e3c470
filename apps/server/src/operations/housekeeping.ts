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

function dailyCopy({ config }: Services, date: string): string {
  return path.join(copiesFolder(config), `daily-${date}.sqlite`);
}

/** Leaves room for today's copy. Gives the date of the oldest one that is kept. */
async function pruneDailyCopies(services: Services, today: string): Promise<string> {
  const folder = copiesFolder(services.config);
  const names = existsSync(folder) ? await readdir(folder) : [];
  const stored = names.flatMap((name) => /^daily-(.*)\.sqlite$/.exec(name)?.[1] ?? []);
  const dates = [...new Set([...stored, today])].sort();
  for (const date of dates.slice(0, -DAILY_COPIES_KEPT))
    await rm(dailyCopy(services, date), { force: true });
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
  if (database.engine.kind !== 'sqlite') return removeReplacedFiles(services, expired);

  // What is old goes first, so that a disk too full for today's copy still gains room.
  const today = database.now().slice(0, 10);
  const copy = dailyCopy(services, today);
  try {
    const oldestCopy = await pruneDailyCopies(services, today);
    await removeReplacedFiles(services, oldestCopy < expired ? oldestCopy : expired);
  } finally {
    if (!existsSync(copy)) await writeSnapshot(database.engine, copy);
  }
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
