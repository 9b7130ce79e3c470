import { z } from 'zod';
import { limits } from '../limits';
import { businessFields, businessSchema, centerSchema, newCenter } from './business';
import { employeeSchema, password, username } from './employees';
import { name, rate, text } from './fields';
import type { RouteTable } from './route';
import { done } from './shapes';

const token = text(200).trim().min(1, 'Cannot be empty');
const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

const typedPassword = text(limits.passwordMaxLength).min(1, 'Enter your password');

export const credentials = z.object({ username, password: typedPassword });

export const setupRequest = z.object({
  code: token,
  business: z.object({ ...businessFields, taxRate: rate.default(0) }),
  center: newCenter.omit({ id: true, defaultProviderId: true }),
  manager: z.object({ name, username, password }),
});

export const passwordChange = z.object({ currentPassword: typedPassword, newPassword: password });

export const authRoutes = {
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Whether the server and its database answer',
    access: 'public',
    entities: [],
    response: z.object({ status: z.literal('ok') }),
  },
  setUp: {
    method: 'POST',
    path: '/setup',
    summary: 'Create a business, its first center and its first manager',
    access: 'public',
    entities: [],
    creates: true,
    body: setupRequest,
    response: z.object({
      business: businessSchema,
      center: centerSchema,
      employee: employeeSchema,
    }),
  },
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Start a session',
    access: 'public',
    entities: [],
    body: credentials,
    response: tokensSchema.extend({ employee: employeeSchema, businessEnabled: z.boolean() }),
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    entities: [],
    body: z.object({
      refreshToken: token,
      /** Time since the last touch, so that background traffic does not keep a session alive. */
      idleSeconds: z.number().min(0).max(1e9).default(0),
    }),
    response: tokensSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End a session',
    access: 'public',
    entities: [],
    body: z.object({ refreshToken: token }),
    response: done,
  },
  getWorkplace: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in employee, their business and their centers',
    access: 'staff',
    entities: ['employee', 'business', 'center'],
    response: z.object({
      employee: employeeSchema,
      business: businessSchema,
      centers: z.array(centerSchema),
    }),
  },
  changePassword: {
    method: 'POST',
    path: '/auth/password',
    summary: 'Change your own password and end your other sessions',
    access: 'staff',
    entities: [],
    body: passwordChange,
    response: done,
  },
} as const satisfies RouteTable;
