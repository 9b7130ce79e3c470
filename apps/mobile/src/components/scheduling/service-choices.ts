import { z } from 'zod';
import type { Person } from '@salon/core/access/permissions';
import type { Appointment } from '@salon/core/contract/appointments';
import type { WantedService } from '@salon/core/contract/availability';
import { usualBooking } from '@salon/core/scheduling/habits';
import { stepFor, type VisitStep } from '@salon/core/scheduling/layout';
import type { CenterOffer } from '@/hooks/use-offer';

/** One service of a booking that is being filled in. Null leaves a field to its default. */
export const serviceChoice = z.object({
  serviceId: z.string().nullable(),
  providerId: z.string().nullable(),
  followOnProviderId: z.string().optional(),
  alongsideAtMinute: z.number().optional(),
});
export type ServiceChoice = z.infer<typeof serviceChoice>;

export function choiceOf(step: VisitStep): ServiceChoice {
  const { serviceId, providerId, followOn, alongsideAtMinute } = step;
  const followOnProviderId = followOn?.providerId === providerId ? undefined : followOn?.providerId;
  return { serviceId, providerId, followOnProviderId, alongsideAtMinute };
}

/** A visit with its first provider left open, so that another can take over all of their parts. */
export function wantedOf(steps: readonly VisitStep[]): WantedService[] {
  return steps.map((step) => ({
    ...choiceOf(step),
    serviceId: step.serviceId,
    providerId: step.providerId === steps[0]?.providerId ? undefined : step.providerId,
  }));
}

/** Each center has its own catalog, so a service had at another one is matched by its name. */
export function usualOf(
  history: readonly Appointment[],
  { services }: CenterOffer,
): Appointment | undefined {
  return usualBooking(
    history.flatMap((row) => {
      const service =
        services.find(({ id }) => id === row.serviceId) ??
        services.find(({ name }) => name === row.serviceName);
      return service ? { ...row, serviceId: service.id } : [];
    }),
  );
}

function firstOffered(
  offered: readonly { id: string }[],
  wishes: readonly (string | null | undefined)[],
): string | null {
  return wishes.find((wish) => offered.some(({ id }) => id === wish)) ?? null;
}

/** The first service is the guest's usual one. A provider books themselves, others the default. */
export function withDefaults(
  choices: readonly ServiceChoice[],
  { center, services, providers }: CenterOffer,
  booker: Person,
  usual: Appointment | undefined,
): ServiceChoice[] {
  const onlyService = services.length === 1 ? services[0]?.id : null;
  const fallbacks = [
    choices[0]?.providerId,
    booker.role === 'provider' ? booker.id : null,
    center.defaultProviderId,
    usual?.providerId,
    booker.id,
    providers[0]?.id,
  ];
  return choices.map((choice, index) => ({
    ...choice,
    serviceId: firstOffered(
      services,
      index === 0 ? [choice.serviceId, usual?.serviceId, onlyService] : [choice.serviceId],
    ),
    providerId: firstOffered(providers, [choice.providerId, ...fallbacks]),
  }));
}

/** Empty unless every choice is complete. */
export function stepsOf(choices: readonly ServiceChoice[], offer: CenterOffer): VisitStep[] {
  const steps = choices.flatMap(
    ({ serviceId, providerId, followOnProviderId, alongsideAtMinute }) => {
      const service = offer.services.find(({ id }) => id === serviceId);
      if (!service || !providerId) return [];
      return {
        ...stepFor(service, providerId, offer.catalog, followOnProviderId),
        alongsideAtMinute,
      };
    },
  );
  return steps.length === choices.length ? steps : [];
}
