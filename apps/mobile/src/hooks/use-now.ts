import { useSyncExternalStore } from 'react';
import { MINUTE_MS, toInstant, type Instant, type LocalDate } from '@salon/core/time/calendar';
import { useWorkplace } from '@/context/workplace';
import { todayIn } from '@/lib/today';

const CHECK_MS = 5_000;

function subscribe(check: () => void): () => void {
  const timer = setInterval(check, CHECK_MS);
  return () => clearInterval(timer);
}

const thisMinute = (): Instant => toInstant(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS);

/** The present minute. */
export function useNow(): Instant {
  return useSyncExternalStore(subscribe, thisMinute);
}

/** Today at the active center, whatever the device's zone. */
export function useToday(): LocalDate {
  const { timezone } = useWorkplace().center;
  return useSyncExternalStore(subscribe, () => todayIn(timezone));
}
