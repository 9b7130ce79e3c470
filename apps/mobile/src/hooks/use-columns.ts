import { useMemo } from 'react';
import { can } from '@salon/core/access/permissions';
import { isBookableAt } from '@salon/core/access/providers';
import type { Appointment } from '@salon/core/contract/appointments';
import { holdsSlot } from '@salon/core/scheduling/conflict';
import type { Column } from '@/components/scheduling/grid-geometry';
import { useWorkplace } from '@/context/workplace';
import { useRead, type Read } from './use-read';

/** Whose columns the signed-in employee sees on a day: their own first, then by name. */
export function useColumns(day: readonly Appointment[] = []): Read<Column[]> {
  const { employee, center } = useWorkplace();
  const staff = useRead('listEmployees', {});
  // As text, so that the columns stay the same objects from one day to the next.
  const unlisted = (staff.data?.items ?? [])
    .filter((each) => !isBookableAt(each, center.id))
    .filter(({ id }) => day.some((row) => row.providerId === id && holdsSlot(row)))
    .map(({ id }) => id)
    .join();
  const data = useMemo(
    () =>
      staff.data?.items
        .map((each) => ({ id: each.id, name: each.name, bookable: isBookableAt(each, center.id) }))
        .filter(
          ({ id, bookable }) =>
            (bookable || unlisted.includes(id)) && can(employee, 'appointments', [id]),
        )
        .sort((a, b) => Number(b.id === employee.id) - Number(a.id === employee.id)),
    [staff.data, center.id, employee, unlisted],
  );
  return { ...staff, data };
}
