import { z } from 'zod';
import { roles } from '../access/permissions';
import { limits } from '../limits';
import { id, line, name, rate, text } from './fields';
import type { RouteTable } from './route';
import { byId, editOf, pageOf } from './shapes';

export const employeeSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  authSubject: z.string(),
  name: z.string(),
  username: z.string(),
  role: z.enum(roles),
  centerIds: z.array(z.string()),
  /** Left out for a colleague, unless a manager asks. */
  commissionRate: z.number().optional(),
  bookable: z.boolean(),
  active: z.boolean(),
});
export type Employee = z.infer<typeof employeeSchema>;

export const username = line(limits.nameLength)
  .min(1, 'Enter a username')
  .overwrite((value) => value.normalize('NFKC').toLowerCase());

export const password = text(limits.passwordMaxLength).min(
  limits.passwordMinLength,
  `Use at least ${limits.passwordMinLength} characters`,
);

export const employeeFields = {
  name,
  username,
  role: z.enum(roles),
  centerIds: z
    .array(id)
    .min(1, 'Choose at least one center')
    .max(limits.centersPerEmployee)
    .overwrite((ids) => [...new Set(ids)]),
  commissionRate: rate,
  bookable: z.boolean(),
  active: z.boolean(),
};

export const newEmployee = z.object({
  ...employeeFields,
  id: id.optional(),
  password,
  /** Left out, the centers of the manager who adds them. */
  centerIds: employeeFields.centerIds.optional(),
  commissionRate: rate.default(0),
  /** Left out, true for providers and managers. */
  bookable: z.boolean().optional(),
  active: z.boolean().default(true),
});

export const employeeRoutes = {
  listEmployees: {
    method: 'GET',
    path: '/employees',
    summary: 'Every employee of the business, by name',
    access: 'staff',
    entities: ['employee'],
    response: pageOf(employeeSchema),
  },
  createEmployee: {
    method: 'POST',
    path: '/employees',
    summary: 'Add an employee',
    access: 'manage',
    entities: ['employee'],
    creates: true,
    body: newEmployee,
    response: employeeSchema,
  },
  updateEmployee: {
    method: 'PATCH',
    path: '/employees/{id}',
    summary: 'Change an employee or reset their password',
    access: 'manage',
    entities: ['employee', 'center'],
    params: byId,
    body: editOf(employeeFields).extend({ password: password.optional() }),
    response: employeeSchema,
  },
} as const satisfies RouteTable;
