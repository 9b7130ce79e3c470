import type { Role } from './permissions';

export function isBookableByDefault(role: Role): boolean {
  return role !== 'front_desk';
}

/** Whether an employee has a column in a center's schedule. */
export function isBookableAt(
  employee: { active: boolean; bookable: boolean; centerIds: readonly string[] },
  centerId: string,
): boolean {
  return employee.active && employee.bookable && employee.centerIds.includes(centerId);
}
