import { isOpen } from '@salon/core/scheduling/status';
import { useRead } from './use-read';

/** Whether paying would end a visit none of whose services has begun. */
export function useVisitUnstarted(visitId: string | null): boolean {
  const visit = useRead('getVisit', visitId ? { params: { id: visitId } } : null).data;
  const open = visit?.appointments.filter(isOpen) ?? [];
  return open.length > 0 && open.every(({ status }) => status !== 'in_service');
}
