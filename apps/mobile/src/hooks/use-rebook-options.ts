import { useSyncExternalStore } from 'react';
import type { Appointment } from '@salon/core/contract/appointments';
import type { FreeStart } from '@salon/core/contract/availability';
import type { StandingTurn } from '@salon/core/contract/rebooking';
import {
  REBOOK_SEARCH_DAYS,
  rebookOptions,
  weeksLater,
} from '@salon/core/scheduling/rebook-options';
import { NEARBY_DAYS, standingTargets } from '@salon/core/scheduling/standing';
import type { Instant } from '@salon/core/time/calendar';
import { useAccount, useWorkplace } from '@/context/workplace';
import { withRows } from '@/offline/effect';
import { useNow } from './use-now';
import { useOnline } from './use-online';
import { useWaitingAppointments } from './use-outbox';
import { useRead, type Read } from './use-read';
import type { Rebooking } from './use-rebooking';

/** A year's search would stall a phone, and the device holds no bookings that far out. */
const [, DEVICE_SEARCH_DAYS] = REBOOK_SEARCH_DAYS;

type Search = (target: Instant, days: number) => FreeStart[];

/** The server's search, run on what the device holds. Null while the server can be asked. */
function useDeviceSearch({ plan }: Rebooking, status: Read<unknown>['status']): Search | null {
  const { cache } = useAccount();
  const { center } = useWorkplace();
  const now = useNow();
  const alone = !useOnline() || status === 'offline';
  const hours = useRead('listHours', { params: { id: center.id } }).data?.items ?? [];
  const waiting = useWaitingAppointments();
  const known = useSyncExternalStore(cache.subscribe, () =>
    alone ? cache.knownRows('appointment') : null,
  );
  if (!known) return null;
  const busy = withRows([...known.values()] as Appointment[], waiting);
  return (target, days) =>
    rebookOptions({ grid: center, busy, hours }, plan.steps, { target, now, days });
}

/** `partial` says that the times were worked out on the device, so some may be taken. */
export function useRebookOptions(rebooking: Rebooking, weeks: number): Read<FreeStart[]> {
  const { appointment, plan, standInId } = rebooking;
  const { timezone } = useWorkplace().center;
  const input = { params: { id: appointment.id }, query: { weeks, standInId } };
  const read = useRead('getRebookOptions', input);
  const search = useDeviceSearch(rebooking, read.status);
  if (!search) return { ...read, data: read.data?.items };
  const data = search(weeksLater(plan.start, weeks, timezone), DEVICE_SEARCH_DAYS);
  return { ...read, data, status: 'ready', partial: true };
}

export function useStandingOptions(
  rebooking: Rebooking,
  series: { weeks: number; count: number },
): Read<StandingTurn[]> {
  const { appointment, plan, standInId } = rebooking;
  const { timezone } = useWorkplace().center;
  const now = useNow();
  const input = { params: { id: appointment.id }, query: { ...series, standInId } };
  const read = useRead('getStandingOptions', input);
  const search = useDeviceSearch(rebooking, read.status);
  if (!search) return { ...read, data: read.data?.items };
  const data = standingTargets(plan.start, series, now, timezone).map((target) => ({
    target,
    options: search(target, NEARBY_DAYS),
  }));
  return { ...read, data, status: 'ready', partial: true };
}
