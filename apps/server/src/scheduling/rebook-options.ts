import type { FreeStart } from '@salon/core/contract/availability';
import type { Center } from '@salon/core/contract/business';
import type { StandingTurn } from '@salon/core/contract/rebooking';
import { wholePage, type Page } from '@salon/core/contract/shapes';
import { diaryRange } from '@salon/core/scheduling/free-times';
import { providersOf } from '@salon/core/scheduling/layout';
import {
  REBOOK_OPTIONS,
  REBOOK_SEARCH_DAYS,
  rebookOptions,
  searchRange,
  weeksLater,
} from '@salon/core/scheduling/rebook-options';
import { planRebooking, type RebookPlan } from '@salon/core/scheduling/rebook-plan';
import { NEARBY_DAYS, standingTargets } from '@salon/core/scheduling/standing';
import type { Instant } from '@salon/core/time/calendar';
import { getOwnCenter } from '../business/centers';
import { together } from '../db/together';
import type { Answer, Args, ReadScope } from '../http/handler';
import { loadDiary } from './diary';
import { offerAt } from './offer';
import { appointmentsOfVisit, assertMaySeeVisit, getAppointmentRow } from './visits';

interface Rebooking extends RebookPlan {
  center: Center;
}

async function rebookingOf(scope: ReadScope, id: string, standInId?: string): Promise<Rebooking> {
  const appointment = await getAppointmentRow(scope, id);
  const [center, visit] = await together([
    getOwnCenter(scope, appointment.centerId),
    appointmentsOfVisit(scope, appointment.visitId),
  ]);
  assertMaySeeVisit(scope, visit);
  const others = visit.filter((row) => row.id !== id);
  return {
    center,
    ...planRebooking([appointment, ...others], await offerAt(scope, center), standInId),
  };
}

async function optionsAround(
  scope: ReadScope,
  { center, steps }: Rebooking,
  target: Instant,
  days: number,
): Promise<FreeStart[]> {
  if (steps.length === 0) return [];
  const search = { target, days, now: scope.now };
  const range = diaryRange(steps, searchRange(search, center.timezone), center);
  return rebookOptions(await loadDiary(scope, center, providersOf(steps), range), steps, search);
}

export async function getRebookOptions(
  scope: ReadScope,
  { params, query }: Args<'getRebookOptions'>,
): Promise<Answer<'getRebookOptions'>> {
  const rebooking = await rebookingOf(scope, params.id, query.standInId);
  const target = weeksLater(rebooking.start, query.weeks, rebooking.center.timezone);
  let options: FreeStart[] = [];
  for (const days of REBOOK_SEARCH_DAYS) {
    options = await optionsAround(scope, rebooking, target, days);
    if (options.length === REBOOK_OPTIONS) break;
  }
  return { target, ...wholePage(options) };
}

export async function getStandingOptions(
  scope: ReadScope,
  { params, query }: Args<'getStandingOptions'>,
): Promise<Page<StandingTurn>> {
  const rebooking = await rebookingOf(scope, params.id, query.standInId);
  const { start, center } = rebooking;
  const turns = standingTargets(start, query, scope.now, center.timezone).map(async (target) => ({
    target,
    options: await optionsAround(scope, rebooking, target, NEARBY_DAYS),
  }));
  return wholePage(await together(turns));
}
