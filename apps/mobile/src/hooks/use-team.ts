import { isBookableAt } from '@salon/core/access/providers';
import type { Employee } from '@salon/core/contract/employees';
import { useRead } from './use-read';

export interface Team {
  providersAt(centerId: string): Employee[];
  /** Empty for nobody, and until the employees have loaded. */
  nameOf(employeeId: string | null): string;
}

export function useTeam(): Team {
  const employees = useRead('listEmployees', {}).data?.items ?? [];
  return {
    providersAt: (centerId) => employees.filter((each) => isBookableAt(each, centerId)),
    nameOf: (employeeId) => employees.find(({ id }) => id === employeeId)?.name ?? '',
  };
}
