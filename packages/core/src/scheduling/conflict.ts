import type { AppointmentStatus } from '../contract/appointments';
import { conflict } from '../refusal';
import type { Span } from '../time/zone';
import { overlaps } from './spans';

export const PROVIDER_BUSY = 'Provider busy at this time';

/** A stretch of a provider's time: an appointment, a busy time, or a booking yet to be made. */
export interface Held extends Span {
  id?: string;
  providerId: string;
  status?: AppointmentStatus;
}

/** Only cancelling frees a slot: a no-show still holds it. */
export function holdsSlot({ status }: Pick<Held, 'status'>): boolean {
  return status !== 'cancelled';
}

/**
 * The first of `wanted` that overlaps `busy` or another of `wanted`. An appointment that is being
 * moved carries its id, and is not in its own way.
 */
export function findConflict<Wanted extends Held>(
  wanted: readonly Wanted[],
  busy: readonly Held[],
): Wanted | undefined {
  const moving = new Set(wanted.map(({ id }) => id));
  const staying = busy.filter(({ id }) => id === undefined || !moving.has(id));
  const held = [...staying, ...wanted].filter(holdsSlot);
  return wanted
    .filter(holdsSlot)
    .find((one) =>
      held.some(
        (other) => other !== one && other.providerId === one.providerId && overlaps(one, other),
      ),
    );
}

export function assertNoConflict(wanted: readonly Held[], busy: readonly Held[]): void {
  const clash = findConflict(wanted, busy);
  if (clash) {
    throw conflict('provider_busy', PROVIDER_BUSY, {
      providerId: clash.providerId,
      start: clash.start,
    });
  }
}
