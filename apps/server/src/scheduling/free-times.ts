import type { BusyTime, FreeStart, WantedService } from '@salon/core/contract/availability';
import type { Center } from '@salon/core/contract/business';
import { wholePage, type Page } from '@salon/core/contract/shapes';
import { diaryRange, firstFreeStarts } from '@salon/core/scheduling/free-times';
import { providersOf, stepFor, type VisitStep } from '@salon/core/scheduling/layout';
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

/** The visit as each provider who may lead it would have it. A part that names its own stays put. */
async function plansFor(
  scope: ReadScope,
  center: Center,
  visit: readonly [WantedService, ...WantedService[]],
): Promise<VisitStep[][]> {
  const parts: (WantedService & Awaited<ReturnType<typeof offeredService>>)[] = [];
  for (const wanted of visit) {
    parts.push({ ...wanted, ...(await offeredService(scope, center.id, wanted.serviceId)) });
  }
  const named = new Set(visit.flatMap((part) => [part.providerId, part.followOnProviderId]));
  for (const id of named) if (id) await getProvider(scope, id, center.id);

  const leadIds = visit[0].providerId
    ? [visit[0].providerId]
    : standInsOf({ center, employees: await employeesOf(scope) })
        .map(({ id }) => id)
        .filter((id) => !named.has(id));
  return leadIds.map((leadId) =>
    parts.map(
      ({ service, providerId = leadId, followOns, followOnProviderId, alongsideAtMinute }) => ({
        ...stepFor(service, providerId, followOns, followOnProviderId),
        alongsideAtMinute,
      }),
    ),
  );
}

export async function listFreeTimes(
  scope: ReadScope,
  { params, query }: Args<'listFreeTimes'>,
): Promise<Page<FreeStart>> {
  const center = await getOwnCenter(scope, params.id);
  const { date, further = [], ...first } = query;
  const plans = await plansFor(scope, center, [first, ...further]);
  const providerIds = providersOf(plans.flat());

  const found: FreeStart[] = [];
  let start = later(scope.now, dayAt(scope, center.timezone, date).start);
  for (const days of SEARCH_DAYS) {
    if (!plans[0] || found.length === FREE_TIMES) break;
    const range = { start, end: addMinutes(start, days * 24 * 60) };
    const diary = await loadDiary(scope, center, providerIds, diaryRange(plans[0], range, center));
    found.push(...firstFreeStarts(diary, plans, range, FREE_TIMES - found.length));
    start = range.end;
  }
  return wholePage(found);
}
