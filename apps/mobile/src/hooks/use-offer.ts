import { isBookableAt } from '@salon/core/access/providers';
import type { CatalogItem } from '@salon/core/contract/catalog';
import type { Employee } from '@salon/core/contract/employees';
import type { Offer } from '@salon/core/scheduling/rebook-plan';
import { useWorkplace } from '@/context/workplace';
import { useRead, type Read } from './use-read';

export interface CenterOffer extends Offer {
  catalog: readonly CatalogItem[];
  employees: readonly Employee[];
  /** What can be booked today, and with whom. */
  services: CatalogItem[];
  providers: Employee[];
}

/** The services and providers of the active center. */
export function useOffer(): Read<CenterOffer> {
  const { center } = useWorkplace();
  const catalog = useRead('listCatalog', {
    params: { id: center.id },
    query: { archived: 'include' },
  });
  const staff = useRead('listEmployees', {});
  const [items, employees] = [catalog.data?.items, staff.data?.items];
  const data = items &&
    employees && {
      center,
      catalog: items,
      employees,
      services: items.filter(({ kind, active }) => active && kind === 'service'),
      providers: employees.filter((employee) => isBookableAt(employee, center.id)),
    };
  return { ...(items ? staff : catalog), data };
}

export function nameIn(records: readonly { id: string; name: string }[], id: string): string {
  return records.find((record) => record.id === id)?.name ?? '';
}
