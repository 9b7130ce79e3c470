import type { Appointment } from '../contract/appointments';
import type { CatalogItem } from '../contract/catalog';
import { brokenRule } from '../refusal';
import { addMinutes, type Instant } from '../time/calendar';
import { snapUp, type Grid } from './grid';
import { later } from './spans';

export type Service = Pick<
  CatalogItem,
  'id' | 'name' | 'kind' | 'durationMinutes' | 'followOnServiceId' | 'gapMinutes' | 'active'
>;

interface Work {
  serviceId: string;
  providerId: string;
  minutes: number;
}

/** One chosen service of a visit. */
export interface VisitStep extends Work {
  followOn?: Work & { gapMinutes: number };
  /** Starts this long into the visit, beside another service, instead of after the one before. */
  alongsideAtMinute?: number;
}

/** Where one appointment of a visit falls. A follow-on comes straight after its lead in a list. */
export type Placement = Pick<Appointment, 'serviceId' | 'providerId' | 'kind' | 'start' | 'end'>;

export function durationOf({ kind, name, durationMinutes }: Service): number {
  if (kind !== 'service' || durationMinutes === null) {
    throw brokenRule('not_a_service', `${name} is not a service, so it cannot be booked`, {
      field: 'serviceId',
    });
  }
  return durationMinutes;
}

/** A service with its follow-on, if `catalog` still offers that. */
export function stepFor(
  service: Service,
  providerId: string,
  catalog: readonly Service[],
  followOnProviderId = providerId,
): VisitStep {
  const step = { serviceId: service.id, providerId, minutes: durationOf(service) };
  const next = catalog.find(({ id, active }) => active && id === service.followOnServiceId);
  if (!next) return step;
  const followOn = {
    serviceId: next.id,
    providerId: followOnProviderId,
    minutes: durationOf(next),
    gapMinutes: service.gapMinutes,
  };
  return { ...step, followOn };
}

function place(work: Work, kind: Placement['kind'], start: Instant): Placement {
  const { serviceId, providerId, minutes } = work;
  return { serviceId, providerId, kind, start, end: addMinutes(start, minutes) };
}

/** A service at exactly `start`, and its follow-on at the first slot after the gap. */
export function layOutStep(step: VisitStep, start: Instant, grid: Grid): Placement[] {
  const lead = place(step, 'service', start);
  if (!step.followOn) return [lead];
  const ready = addMinutes(lead.end, step.followOn.gapMinutes);
  return [lead, place(step.followOn, 'follow_on', snapUp(ready, grid))];
}

/** A visit from `start`: each service at the first slot after the one before has finished. */
export function layOutVisit(steps: readonly VisitStep[], start: Instant, grid: Grid): Placement[] {
  const placed: Placement[] = [];
  for (const step of steps) {
    const earliest =
      step.alongsideAtMinute === undefined
        ? placed.map(({ end }) => end).reduce(later, start)
        : addMinutes(start, step.alongsideAtMinute);
    placed.push(...layOutStep(step, placed.length === 0 ? start : snapUp(earliest, grid), grid));
  }
  return placed;
}

export function providersOf(steps: readonly VisitStep[]): string[] {
  const work = steps.flatMap((step) => (step.followOn ? [step, step.followOn] : [step]));
  return [...new Set(work.map(({ providerId }) => providerId))];
}
