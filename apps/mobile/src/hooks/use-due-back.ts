import type { DueGuest } from '@salon/core/contract/rebooking';
import type { Page } from '@salon/core/contract/shapes';
import { isOpen } from '@salon/core/scheduling/status';
import { useWorkplace } from '@/context/workplace';
import { usePagedRead, type PagedRead } from './use-read';
import { useWaitingAppointments } from './use-outbox';

/** A guest whose booking still waits on this device is no longer due. */
export function useDueBack(): PagedRead<Page<DueGuest>> {
  const { center } = useWorkplace();
  const due = usePagedRead('listDueBack', { params: { id: center.id }, query: {} });
  const booked = new Set(
    useWaitingAppointments()
      .filter(isOpen)
      .map(({ guestId }) => guestId),
  );
  if (!due.data) return due;
  const items = due.data.items.filter(({ guestId }) => !booked.has(guestId));
  return { ...due, data: { ...due.data, items } };
}
