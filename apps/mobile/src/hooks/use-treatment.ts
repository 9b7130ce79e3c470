import { can } from '@salon/core/access/permissions';
import type { Guest } from '@salon/core/contract/guests';
import type { TreatmentRecord } from '@salon/core/contract/treatments';
import { fullName } from '@salon/core/guests/name';
import { blankRecord, leadOf } from '@salon/core/treatments/record';
import { useWorkplace } from '@/context/workplace';
import type { Subject } from '@/offline/treatment-changes';
import { usePagedRead, useRead, type PagedRead, type Read } from './use-read';

export interface Treatment extends Subject {
  guest: Read<Guest>;
  canWrite: boolean;
}

const byId = (id: string | undefined | null): { params: { id: string } } | null =>
  id ? { params: { id } } : null;

/** The record that an appointment opens. Offline, one that the device has not seen starts blank. */
export function useTreatment(appointmentId: string): Read<Treatment> {
  const { employee } = useWorkplace();
  // Refused for a colleague's visit, which is only ever opened by its record's own id.
  const { data: appointment, status } = useRead('getAppointment', byId(appointmentId));
  const visit = useRead('getVisit', byId(appointment?.leadId && appointment.visitId));
  const nearest = appointment && leadOf(appointment, visit.data?.appointments ?? []);
  const lead = nearest && { ...nearest, id: nearest.leadId ?? nearest.id };

  const recordId = status === 'loading' ? null : (lead?.id ?? appointmentId);
  const read = useRead('getTreatmentRecord', byId(recordId));
  const startsBlank = lead && (read.status === 'offline' || read.status === 'failed');
  const record = read.data ?? (startsBlank ? blankRecord(lead) : undefined);
  const guest = useRead('getGuest', byId(record?.guestId ?? appointment?.guestId));
  if (!record) return { ...read, data: undefined };

  const owners = [record.providerId, appointment?.providerId ?? null];
  const data = {
    record,
    guest,
    guestName: guest.data ? fullName(guest.data) : appointment?.guestName,
    canWrite: can(employee, 'writeTreatments', owners),
  };
  return { ...read, data, status: 'ready', partial: !read.data };
}

export function useGuestTreatments(
  guestId: string,
): PagedRead<{ items: TreatmentRecord[]; nextCursor: string | null }> {
  return usePagedRead('listGuestTreatments', { params: { id: guestId }, query: {} });
}
