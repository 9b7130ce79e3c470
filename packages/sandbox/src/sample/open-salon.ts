import type { Employee } from '@salon/core/contract/employees';
import type { Instant, LocalDate } from '@salon/core/time/calendar';
import { issueSetupCode, setUp } from '@salon/server/auth/set-up';
import type { Services } from '@salon/server/services';
import { idFrom } from '../chance';
import { actAs, type Act } from '../in-process';
import * as menu from './menu';
import * as people from './people';
import { GUESTS, shiftsOf } from './routines';

export const employeeId = (username: string): string => idFrom(`employee ${username}`);
export const itemId = (center: string, name: string): string => idFrom(`item ${center} ${name}`);

async function stock(act: Act, center: string): Promise<void> {
  const params = { id: center };
  const named = (name: string): { id: string; name: string } => ({
    id: itemId(center, name),
    name,
  });
  for (const { name, price, minutes, followOn } of menu.services) {
    const next = followOn && {
      followOnServiceId: itemId(center, followOn.name),
      gapMinutes: followOn.gapMinutes,
    };
    await act('createCatalogItem', {
      params,
      body: { ...named(name), kind: 'service', price, durationMinutes: minutes, ...next },
    });
  }
  for (const [name, price] of Object.entries(menu.products)) {
    await act('createCatalogItem', { params, body: { ...named(name), kind: 'product', price } });
  }
  for (const membership of menu.memberships) {
    await act('createCatalogItem', {
      params,
      body: { ...membership, ...named(membership.name), kind: 'membership' },
    });
  }
}

async function hire(act: Act, centerIds: string[], firstRun: LocalDate): Promise<void> {
  const password = people.DEMO_PASSWORD;
  const { frontDesk } = people;
  await act('createEmployee', {
    body: {
      ...frontDesk,
      id: employeeId(frontDesk.username),
      password,
      role: 'front_desk',
      centerIds: centerIds.slice(0, 1),
    },
  });
  for (const [index, provider] of people.providers.entries()) {
    const id = employeeId(provider.username);
    const center = centerIds[provider.center] ?? '';
    await act('createEmployee', {
      body: { ...provider, id, password, role: 'provider', centerIds: [center] },
    });
    await act('setHours', {
      params: { id: center, providerId: id },
      body: { shifts: shiftsOf(index, firstRun) },
    });
  }
}

/** Creates the business with its centers, staff, menu and guests, as of `openedAt`. */
export async function openSalon(
  services: Services,
  timezone: string,
  openedAt: Instant,
  firstRun: LocalDate,
): Promise<Employee> {
  const [downtown, riverside] = people.centers;
  const { center, employee } = await setUp(
    { services, address: '' },
    {
      body: {
        code: await issueSetupCode(services.database),
        business: { name: 'Juniper Salon & Spa', currency: 'USD', taxRate: 8.625 },
        center: { ...downtown, timezone, slotMinutes: 15, requireSignature: false },
        manager: { ...people.manager, password: people.DEMO_PASSWORD },
      },
    },
  );
  const second = await actAs(
    services,
    employee,
    openedAt,
  )('createCenter', { body: { ...riverside, timezone } });
  const centerIds = [center.id, second.id];
  const manager = { ...employee, centerIds };
  const act = actAs(services, manager, openedAt);
  await act('updateEmployee', { params: manager, body: { bookable: false } });
  await hire(act, centerIds, firstRun);
  await services.database.write(manager.businessId, async (batch) => {
    const inBatch = actAs(services, manager, openedAt, batch);
    for (const id of centerIds) await stock(inBatch, id);
    for (let number = 0; number < GUESTS; number += 1)
      await inBatch('createGuest', { body: people.sampleGuest(number) });
  });
  return manager;
}
