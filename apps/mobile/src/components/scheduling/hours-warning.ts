import type { Held } from '@salon/core/scheduling/conflict';
import type { Diary } from '@salon/core/scheduling/free-times';
import { hoursWarning } from '@salon/core/scheduling/hours';
import { nameIn } from '@/hooks/use-offer';

/** What to say about the first part of a visit that lies outside its provider's hours. */
export function hoursWarningFor(
  parts: readonly Held[],
  { hours, grid }: Diary,
  providers: readonly { id: string; name: string }[],
): string | null {
  for (const part of parts) {
    const own = hours.find(({ providerId }) => providerId === part.providerId);
    const warning = hoursWarning(nameIn(providers, part.providerId), own, part, grid.timezone);
    if (warning) return warning;
  }
  return null;
}
