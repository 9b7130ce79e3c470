import type { Employee } from '@salon/core/contract/employees';

export type EmployeeRow = Required<Employee> & { passwordHash: string };

export interface EmployeeTables {
  employees: EmployeeRow;
}
