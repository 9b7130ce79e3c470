import { isBookableAt } from '../access/providers';
import type { Appointment } from '../contract/appointments';
import type { Center } from '../contract/business';
import type { Employee } from '../contract/employees';
import { byName, foldedWords } from '../text/fold';
import { minutesBetween, type Instant } from '../time/calendar';
import { holdsSlot } from './conflict';
import { providersOf, stepFor, type Service, type VisitStep } from './layout';
import type { Linked } from './links';
import { byStart } from './spans';

type Past = Linked & Pick<Appointment, 'serviceId' | 'providerId' | 'start' | 'end' | 'status'>;
type Provider = Pick<Employee, 'id' | 'name' | 'active' | 'bookable' | 'centerIds'>;

/** What a center has today. Archived services and former employees let a change be explained. */
export interface Offer {
  center: Pick<Center, 'id' | 'defaultProviderId'>;
  catalog: readonly Service[];
  employees: readonly Provider[];
}

/** Something of the old visit that cannot be booked again, and what takes its place. */
export interface Substitution {
  of: 'provider' | 'service';
  message: string;
  insteadId: string | null;
}

export interface RebookPlan {
  /** When the old visit began: what "N weeks later" counts from. */
  start: Instant;
  /** Empty when nothing can be booked. */
  steps: VisitStep[];
  substitutions: Substitution[];
}

/** The offered service with most words of the name in common, and then the closest length. */
function closestService(gone: Service, catalog: readonly Service[]): Service | undefined {
  const words = new Set(foldedWords(gone.name));
  const shared = ({ name }: Service): number =>
    foldedWords(name).filter((word) => words.has(word)).length;
  const lengthOff = ({ durationMinutes }: Service): number =>
    Math.abs((durationMinutes ?? 0) - (gone.durationMinutes ?? 0));
  return catalog
    .filter((item) => item.active && item.kind === 'service' && shared(item) > 0)
    .sort((a, b) => shared(b) - shared(a) || lengthOff(a) - lengthOff(b) || byName(a, b))[0];
}

/** Who can be booked at a center: its default provider, then the others by name. */
export function standInsOf({ center, employees }: Omit<Offer, 'catalog'>): Provider[] {
  const isDefault = ({ id }: Provider): number => Number(id === center.defaultProviderId);
  return employees
    .filter((employee) => isBookableAt(employee, center.id))
    .sort((a, b) => isDefault(b) - isDefault(a) || byName(a, b));
}

/**
 * The booked services of a visit as they would be booked today. Upgrades are invoice lines and
 * extra time was for that day, so neither comes along.
 */
export function planRebooking(
  visit: readonly [Past, ...Past[]],
  offer: Offer,
  standInId?: string,
): RebookPlan {
  const providers = standInsOf(offer);
  const standIn = providers.find(({ id }) => id === standInId) ?? providers[0];
  const substitutions = new Map<string, Substitution>();

  function providerFor(id: string): string | undefined {
    if (providers.some((provider) => provider.id === id)) return id;
    const name = offer.employees.find((employee) => employee.id === id)?.name ?? 'The provider';
    const instead = standIn ? ` These times are with ${standIn.name}.` : '';
    const message = `${name} no longer takes bookings here.${instead}`;
    substitutions.set(id, { of: 'provider', message, insteadId: standIn?.id ?? null });
    return standIn?.id;
  }

  function serviceFor(id: string): Service | undefined {
    const service = offer.catalog.find((item) => item.id === id);
    if (service?.active) return service;
    const closest = service && closestService(service, offer.catalog);
    const instead = closest ? ` These times are for ${closest.name}.` : '';
    const message = `${service?.name ?? 'A service'} is no longer offered.${instead}`;
    substitutions.set(id, { of: 'service', message, insteadId: closest?.id ?? null });
    return closest;
  }

  const services = visit.filter(({ kind }) => kind === 'service').sort(byStart);
  const leads = services.some(holdsSlot) ? services.filter(holdsSlot) : services;
  const { start } = leads[0] ?? visit[0];
  const steps: VisitStep[] = [];
  let takenUntil = start;
  for (const lead of leads) {
    const service = serviceFor(lead.serviceId);
    const providerId = service && providerFor(lead.providerId);
    if (!service || !providerId) continue;
    const followOn = visit.find(({ kind, leadId }) => kind === 'follow_on' && leadId === lead.id);
    const step = stepFor(
      service,
      providerId,
      offer.catalog,
      followOn && providerFor(followOn.providerId),
    );
    const isBeside =
      lead.start < takenUntil && !providersOf(steps).some((id) => providersOf([step]).includes(id));
    steps.push(isBeside ? { ...step, alongsideAtMinute: minutesBetween(start, lead.start) } : step);
    takenUntil = (followOn ?? lead).end;
  }
  return { start, steps, substitutions: [...substitutions.values()] };
}
