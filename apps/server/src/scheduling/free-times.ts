import type { BusyTime, FreeStart } from '@salon/core/contract/availability';
import { wholePage, type Page } from '@salon/core/contract/shapes';
import { diaryRange, firstFreeStarts } from '@salon/core/scheduling/free-times';
import { stepFor } from '@salon/core/scheduling/layout';
import { standInsOf } from '@salon/core/scheduling/rebook-plan';
import { byStart, later } from '@salon/core/scheduling/spans';
import { addMinutes } from '@salon/core/time/calendar';
import { getOwnCenter } from '../business/centers';
import { getProvider } from '../employees/employees';
import type { Args, ReadScope } from '../http/handler';
import { busyTimes, loadDiary } from './diary';
import { dayAt } from './list-appointments';
import { employeesOf, offeredService, staffIdsAt } from './offer';

const FREE_TIMES = 8;

/** Successive stretches to search, a year in all. Most searches end in the first. */
const SEARCH_DAYS = [1, 2, 7, 30, 326];

export async function listBusyTimes(
  scope: ReadScope,
  { params, query }: Args<'listBusyTimes'>,
): Promise<Page<BusyTime>> {
  const { id, timezone } = await getOwnCenter(scope, params.id);
  const day = dayAt(scope, timezone, query.date);
  return wholePage((await busyTimes(scope, await staffIdsAt(scope, id), day)).sort(byStart));
}

export async function listFreeTimes(
  scope: ReadScope,
  { params, query }: Args<'listFreeTimes'>,
): Promise<Page<FreeStart>> {
  const center = await getOwnCenter(scope, params.id);
  const { service, followOns } = await offeredService(scope, center.id, query.serviceId);
  const providers = query.providerId
    ? [await getProvider(scope, query.providerId, center.id)]
    : standInsOf({ center, employees: await employeesOf(scope) });
  const providerIds = providers.map(({ id }) => id);
  const plans = providerIds.map((id) => [stepFor(service, id, followOns)]);

  const found: FreeStart[] = [];
  let start = later(scope.now, dayAt(scope, center.timezone, query.date).start);
  for (const days of SEARCH_DAYS) {
    if (!plans[0] || found.length === FREE_TIMES) break;
    const range = { start, end: addMinutes(start, days * 24 * 60) };
    const diary = await loadDiary(scope, center, providerIds, diaryRange(plans[0], range, center));
    found.push(...firstFreeStarts(diary, plans, range, FREE_TIMES - found.length));
    start = range.end;
  }
  return wholePage(found);
}
