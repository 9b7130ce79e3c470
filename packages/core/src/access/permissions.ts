import { forbidden } from '../refusal';

export const roles = ['front_desk', 'provider', 'manager'] as const;
export type Role = (typeof roles)[number];

export const roleLabels: Record<Role, string> = {
  front_desk: 'Front desk',
  provider: 'Provider',
  manager: 'Manager',
};

/** Whose records a permission covers. */
export type Reach = 'none' | 'own' | 'all';

const reaches = {
  /** Guests, forms, booking, free times, reading treatment records and the catalog. */
  staff: { provider: 'all', front_desk: 'all', manager: 'all' },
  appointments: { provider: 'own', front_desk: 'all', manager: 'all' },
  invoices: { provider: 'own', front_desk: 'all', manager: 'all' },
  writeTreatments: { provider: 'own', front_desk: 'none', manager: 'all' },
  workingHours: { provider: 'own', front_desk: 'own', manager: 'all' },
  earnings: { provider: 'own', front_desk: 'own', manager: 'all' },
  /** Voids, employees, the catalog, settings, readers and the day summary. */
  manage: { provider: 'none', front_desk: 'none', manager: 'all' },
} as const satisfies Record<string, Record<Role, Reach>>;

export type Permission = keyof typeof reaches;

export interface Person {
  id: string;
  role: Role;
}

export function reachOf(person: Pick<Person, 'role'>, permission: Permission): Reach {
  return reaches[permission][person.role];
}

/**
 * Whether someone may act. With `ownerIds`, on a record that belongs to those employees;
 * without, on any record at all.
 */
export function can(
  person: Person,
  permission: Permission,
  ownerIds?: readonly (string | null)[],
): boolean {
  const reach = reachOf(person, permission);
  return reach === 'all' || (reach === 'own' && (ownerIds?.includes(person.id) ?? true));
}

export function assertCan(
  person: Person,
  permission: Permission,
  ownerIds?: readonly (string | null)[],
): void {
  if (!can(person, permission, ownerIds)) throw forbidden();
}
