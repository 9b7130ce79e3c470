import { randomUUID } from 'node:crypto';
import type { authRoutes } from '@salon/core/contract/auth';
import type { businessRoutes } from '@salon/core/contract/business';
import type { catalogRoutes } from '@salon/core/contract/catalog';
import type { employeeRoutes } from '@salon/core/contract/employees';
import { signInAs, TEST_PASSWORD as password } from '../small-salon';
import { about, atCenter, nothing, type Examples } from './example';
import type { Stage } from './stage';

type Table = typeof authRoutes &
  typeof businessRoutes &
  typeof employeeRoutes &
  typeof catalogRoutes;

async function spareSession({ url, salon }: Stage): Promise<{ body: { refreshToken: string } }> {
  return { body: { refreshToken: (await signInAs(url, salon.desk.username)).refreshToken } };
}

const login = (): { name: string; username: string; password: string } => ({
  name: 'Lee Park',
  username: randomUUID(),
  password,
});
const product = { kind: 'product', name: 'Comb', price: 900 } as const;

export const businessExamples: Examples<Table> = {
  health: nothing,
  setUp: async ({ issueCode }) => ({
    body: {
      code: await issueCode(),
      business: { name: 'Another', currency: 'EUR', taxRate: 19 },
      center: { name: 'Mitte', timezone: 'Europe/Berlin' },
      manager: login(),
    },
  }),
  signIn: ({ salon }) => ({ body: { username: salon.desk.username, password } }),
  refresh: spareSession,
  signOut: spareSession,
  getWorkplace: nothing,
  changePassword: () => ({ body: { currentPassword: password, newPassword: password } }),

  getBusiness: nothing,
  updateBusiness: () => ({ body: { name: `Salon ${randomUUID()}` } }),
  listCenters: nothing,
  createCenter: () => ({ body: { name: 'Harbor', timezone: 'America/Chicago' } }),
  updateCenter: (stage) => ({
    ...atCenter(stage),
    body: { address: randomUUID(), defaultProviderId: stage.salon.provider.id },
  }),

  listEmployees: nothing,
  createEmployee: ({ salon }) => ({
    body: { ...login(), role: 'front_desk', centerIds: [salon.center.id] },
  }),
  updateEmployee: async ({ api, salon }) => ({
    ...about((await api.createEmployee({ body: { ...login(), role: 'front_desk' } })).id),
    body: { commissionRate: 12.5, centerIds: [salon.center.id] },
  }),

  listCatalog: atCenter,
  createCatalogItem: (stage) => ({
    ...atCenter(stage),
    body: {
      kind: 'service',
      name: 'Color',
      price: 9000,
      durationMinutes: 45,
      followOnServiceId: stage.salon.service.id,
    },
  }),
  updateCatalogItem: async ({ api, salon }) => ({
    ...about((await api.createCatalogItem({ params: salon.center, body: product })).id),
    body: { price: 1100 },
  }),
};
