import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Center } from '@salon/core/contract/business';
import type { Employee } from '@salon/core/contract/employees';
import { Refusal } from '@salon/core/refusal';
import { addDays, addMinutes, type LocalDate } from '@salon/core/time/calendar';
import { daySpan, localDateOf } from '@salon/core/time/zone';
import type { Services } from '@salon/server/services';
import { actAs } from '../in-process';
import { bookDay, type SampleDay } from './book-day';
import { addSampleForms } from './forms';
import { employeeId, openSalon } from './open-salon';
import { frontDesk, providers } from './people';
import { playDay, type ActAt } from './play-day';
import { addSampleTreatments } from './treatments';

const DAYS_OF_HISTORY = 8 * 7;
const DAYS_AHEAD = 3 * 7;

/** What the sample salon remembers between runs. */
interface Progress {
  manager: Employee;
  centers: Center[];
  firstRun: LocalDate;
  filledOn: LocalDate | null;
}

export function progressFile(dataDir: string): string {
  return path.join(dataDir, 'sample.json');
}

async function begin(services: Services, timezone: string): Promise<Progress> {
  const now = services.database.now();
  const firstRun = localDateOf(now, timezone);
  const manager = await openSalon(
    services,
    timezone,
    daySpan(addDays(firstRun, -2 * DAYS_OF_HISTORY), timezone).start,
    firstRun,
  );
  await addSampleForms(services, manager);
  const { items: centers } = await actAs(services, manager, now)('listCenters', {});
  return { manager, centers, firstRun, filledOn: null };
}

async function fillDay(
  services: Services,
  { manager, centers }: Progress,
  day: SampleDay,
): Promise<void> {
  const now = services.database.now();
  const centerIndex = centers.indexOf(day.center);
  const desk =
    centerIndex === 0 ? { ...manager, ...frontDesk, id: employeeId(frontDesk.username) } : manager;
  await services.database.write(manager.businessId, async (batch) => {
    const at: ActAt = (moment) => actAs(services, desk, moment < now ? moment : now, batch);
    const bookedAt = addMinutes(
      daySpan(addDays(day.date, -DAYS_AHEAD - 1), day.center.timezone).start,
      14 * 60,
    );
    for (const provider of providers)
      if (provider.center === centerIndex) await bookDay(at(bookedAt), provider, day);
    if (day.date <= day.today) await playDay(at, day, now);
  });
}

/** At the second center, and only from now on, so that its past lacks none. */
async function askForSignatures(services: Services, { manager, centers }: Progress): Promise<void> {
  const act = actAs(services, manager, services.database.now());
  for (const params of centers.slice(1))
    await act('updateCenter', { params, body: { requireSignature: true } });
}

/**
 * Brings the sample salon up to today: eight weeks of history, a full day under way, and three
 * weeks of bookings ahead. What people have done in the demo since its last run stays.
 */
export async function fillSampleSalon(
  services: Services,
  timezone: string,
): Promise<{ manager: Employee; centers: Center[] }> {
  const file = progressFile(services.config.DATA_DIR);
  const progress = existsSync(file)
    ? (JSON.parse(await readFile(file, 'utf8')) as Progress)
    : await begin(services, timezone);
  const { centers, firstRun, filledOn } = progress;
  const today = localDateOf(services.database.now(), centers[0]?.timezone ?? timezone);
  if (filledOn === today) return progress;

  const oldest = addDays(today, -DAYS_OF_HISTORY);
  for (let date = filledOn ?? oldest; date <= addDays(today, DAYS_AHEAD); date = addDays(date, 1)) {
    // After a long break, the days that were booked ahead are finished and the rest stay empty.
    if (filledOn && date > addDays(filledOn, DAYS_AHEAD) && date < oldest) continue;
    for (const center of centers) {
      try {
        await fillDay(services, progress, { center, date, today, firstRun });
      } catch (error) {
        // After a first run, someone may have archived a service or a provider that the day needs.
        if (!filledOn || !(error instanceof Refusal)) throw error;
        console.warn(`${center.name} gets no sample bookings on ${date}: ${error.message}`);
      }
    }
  }
  if (!filledOn) await askForSignatures(services, progress);
  for (const center of centers) await addSampleTreatments(services, progress.manager, center);
  await writeFile(file, JSON.stringify({ ...progress, filledOn: today }));
  return progress;
}
