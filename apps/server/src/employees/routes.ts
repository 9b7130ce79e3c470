import type { employeeRoutes } from '@salon/core/contract/employees';
import { wholePage } from '@salon/core/contract/shapes';
import { byName } from '@salon/core/text/fold';
import { reading, type Handlers } from '../http/handler';
import { shownTo } from './employees';
import { createEmployee, updateEmployee } from './save-employee';

export const employeeHandlers: Handlers<typeof employeeRoutes> = {
  listEmployees: reading(async ({ db, actor }) => {
    const employees = await db.from('employees').selectAll().execute();
    return wholePage(employees.sort(byName).map((employee) => shownTo(actor, employee)));
  }),
  createEmployee,
  updateEmployee,
};
