import type { Appointment } from '@salon/core/contract/appointments';
import { formsDueFor } from '@salon/core/forms/due';
import { draftVisit } from '@salon/core/scheduling/booking';
import { durationOf, type Placement, type Service } from '@salon/core/scheduling/layout';
import type { StatusStep } from '@salon/core/scheduling/status';
import { addMinutes, toInstant, type Instant } from '@salon/core/time/calendar';
import { useWorkplace } from '@/context/workplace';
import { newId } from '@/lib/ids';
import {
  appointmentEdit,
  checkInUndoing,
  extraTimeBooking,
  statusChange,
  visitBooking,
  visitMove,
  type AppointmentValues,
  type Some,
} from '@/offline/appointment-changes';
import type { NewChange } from '@/offline/pending-change';
import { nameIn, useOffer } from './use-offer';
import { useOutbox } from './use-outbox';
import { useRead } from './use-read';

export interface NewVisit extends Partial<Pick<Appointment, 'notes' | 'rebookedFromId'>> {
  guest: { id: string; name: string };
  /** From core's `layOutVisit`. */
  placements: readonly Placement[];
}

type Visit = readonly Appointment[];

/** Each works offline. Online, each throws the server's refusal if that comes promptly. */
export interface AppointmentEdits {
  /** Resolves to the visit's appointments, in the order of the placements. */
  bookVisit(visit: NewVisit): Promise<Some<Appointment>>;
  /** Takes the appointments as they will be, from core's `planMove`. */
  move(moved: Visit): Promise<void>;
  changeStatus(visit: Visit, chosen: Appointment, step: StatusStep): Promise<void>;
  undoCheckIn(visit: Visit, chosen: Appointment): Promise<void>;
  addTime(visit: Visit, chosen: Appointment, minutes: number): Promise<void>;
  changeService(original: Appointment, service: Service): Promise<void>;
  edit(original: Appointment, values: Omit<AppointmentValues, 'serviceId'>): Promise<void>;
}

const now = (): Instant => toInstant(Date.now());

function atLeastOne([first, ...rest]: Visit): Some<Appointment> {
  if (!first) throw new Error('A visit needs an appointment');
  return [first, ...rest];
}

export function useAppointmentEdits(): AppointmentEdits {
  const { save } = useOutbox();
  const { center } = useWorkplace();
  const { catalog = [], employees = [] } = useOffer().data ?? {};

  const templates = useRead('listFormTemplates', {}).data?.items ?? [];

  async function send(change: NewChange | null): Promise<void> {
    if (change) await save(change, { awaitVerdict: true });
  }

  return {
    async bookVisit({ guest, placements, notes = '', rebookedFromId = null }) {
      const details = { centerId: center.id, guestId: guest.id, notes, rebookedFromId };
      const visit = atLeastOne(
        draftVisit(placements, details, now(), newId).map((record) => ({
          ...record,
          guestName: guest.name,
          serviceName: nameIn(catalog, record.serviceId),
          providerName: nameIn(employees, record.providerId),
          newGuest: false,
          formsDue: formsDueFor(record, templates, []),
        })),
      );
      await send(visitBooking(visit, center.timezone));
      return visit;
    },
    async move(moved) {
      const named = moved.map((row) => ({
        ...row,
        providerName: nameIn(employees, row.providerId) || row.providerName,
      }));
      await send(visitMove(atLeastOne(named), center.timezone));
    },
    changeStatus: async (visit, chosen, step) => send(statusChange(visit, chosen, step, now())),
    undoCheckIn: async (visit, chosen) => send(checkInUndoing(visit, chosen)),
    addTime: async (visit, chosen, minutes) =>
      send(extraTimeBooking(visit, chosen, { id: newId(), minutes }, now())),
    async changeService(original, service) {
      const end = addMinutes(original.start, durationOf(service));
      const following = { end, serviceName: service.name };
      await send(appointmentEdit(original, { serviceId: service.id }, following));
    },
    edit: (original, values) => send(appointmentEdit(original, values)),
  };
}
