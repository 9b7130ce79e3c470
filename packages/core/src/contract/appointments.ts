import { z } from 'zod';
import { limits } from '../limits';
import { id, instant, localDate, notes, reason, wholeNumber } from './fields';
import type { RouteTable } from './route';
import { byId, editOf, onDate, pageOf, paging } from './shapes';

export const appointmentStatuses = [
  'booked',
  'checked_in',
  'in_service',
  'completed',
  'cancelled',
  'no_show',
] as const;
export type AppointmentStatus = (typeof appointmentStatuses)[number];

export const appointmentSchema = z.object({
  id: z.string(),
  centerId: z.string(),
  guestId: z.string(),
  providerId: z.string(),
  serviceId: z.string(),
  /** Shared by a guest's linked appointments. For a lone booking, the appointment's own id. */
  visitId: z.string(),
  kind: z.enum(['service', 'follow_on', 'extra_time']),
  /** The appointment that a follow-on or extra time belongs to. */
  leadId: z.string().nullable(),
  start: z.string(),
  end: z.string(),
  status: z.enum(appointmentStatuses),
  notes: z.string(),
  rebookedFromId: z.string().nullable(),
  invoiceId: z.string().nullable(),
  cancelReason: z.string().nullable(),
  /** The provider's "back in N weeks", for the desk to see at checkout. */
  returnInWeeks: z.number().nullable(),
  createdAt: z.string(),
  checkedInAt: z.string().nullable(),
  startedAt: z.string().nullable(),
  /** When it was completed, cancelled or marked as a no-show. */
  closedAt: z.string().nullable(),
  guestName: z.string(),
  serviceName: z.string(),
  providerName: z.string(),
  newGuest: z.boolean(),
  /** The templates that the guest still has to sign. */
  formsDue: z.array(z.string()),
});
export type Appointment = z.infer<typeof appointmentSchema>;

export const visitSchema = z.object({ id: z.string(), appointments: z.array(appointmentSchema) });
export type Visit = z.infer<typeof visitSchema>;

export const newAppointment = z.object({
  id: id.optional(),
  centerId: id,
  guestId: id,
  providerId: id,
  serviceId: id,
  start: instant,
  notes: notes.default(''),
  rebookedFromId: id.nullable().default(null),
});

export const newVisit = z.object({
  id: id.optional(),
  appointments: z
    .array(newAppointment.extend({ leadId: id.nullable().default(null) }))
    .min(1, 'A visit needs a service')
    .max(limits.visitAppointments),
});

export const appointmentFields = {
  status: z.enum(appointmentStatuses),
  cancelReason: reason.nullable(),
  start: instant,
  providerId: id,
  serviceId: id,
  notes,
  returnInWeeks: wholeNumber(1, limits.rebookWeeks).nullable(),
};

const changesInvoice = ['appointment', 'invoice'] as const;

export const appointmentRoutes = {
  listDayAppointments: {
    method: 'GET',
    path: '/centers/{id}/appointments',
    summary: 'A whole local day, by start; for a provider, their own',
    access: 'appointments',
    entities: ['appointment', 'guest', 'formSubmission', 'formTemplate'],
    params: byId,
    query: onDate,
    response: pageOf(appointmentSchema),
  },
  listGuestAppointments: {
    method: 'GET',
    path: '/guests/{id}/appointments',
    summary: 'The visit history and bookings of a guest, latest first',
    access: 'staff',
    entities: ['appointment'],
    params: byId,
    query: paging,
    response: pageOf(appointmentSchema),
  },
  listProviderAppointments: {
    method: 'GET',
    path: '/employees/{id}/appointments',
    summary: 'The bookings of a provider from a date on, by start',
    access: 'appointments',
    entities: ['appointment', 'guest'],
    params: byId,
    query: paging.extend({ from: localDate.optional(), to: localDate.optional() }),
    response: pageOf(appointmentSchema),
  },
  createAppointment: {
    method: 'POST',
    path: '/appointments',
    summary: 'Book a service, with its follow-on if it has one',
    offline: true,
    access: 'staff',
    entities: ['appointment'],
    creates: true,
    body: newAppointment,
    response: appointmentSchema,
  },
  getAppointment: {
    method: 'GET',
    path: '/appointments/{id}',
    summary: 'One appointment',
    access: 'appointments',
    entities: ['appointment', 'guest', 'formSubmission', 'formTemplate'],
    params: byId,
    response: appointmentSchema,
  },
  updateAppointment: {
    method: 'PATCH',
    path: '/appointments/{id}',
    summary: 'Move, change, check in, start or cancel an appointment',
    offline: true,
    access: 'appointments',
    entities: changesInvoice,
    params: byId,
    body: editOf(appointmentFields),
    response: appointmentSchema,
  },
  undoCheckIn: {
    method: 'POST',
    path: '/appointments/{id}/undo-check-in',
    summary: 'Take back a mis-tapped check-in',
    offline: true,
    access: 'appointments',
    entities: changesInvoice,
    params: byId,
    response: appointmentSchema,
  },
  addTime: {
    method: 'POST',
    path: '/appointments/{id}/extra-time',
    summary: 'Link a free extra-time appointment',
    offline: true,
    access: 'appointments',
    entities: ['appointment'],
    creates: true,
    params: byId,
    body: z.object({ id: id.optional(), minutes: wholeNumber(5, 240) }),
    response: appointmentSchema,
  },
  createVisit: {
    method: 'POST',
    path: '/visits',
    summary: 'Book linked appointments: all are saved, or none',
    offline: true,
    access: 'staff',
    entities: ['appointment'],
    creates: true,
    body: newVisit,
    response: visitSchema,
  },
  getVisit: {
    method: 'GET',
    path: '/visits/{id}',
    summary: 'The linked appointments of a visit, by start',
    access: 'staff',
    entities: ['appointment'],
    params: byId,
    response: visitSchema,
  },
  moveVisit: {
    method: 'POST',
    path: '/visits/{id}/move',
    summary: 'Move linked appointments together: all, or none',
    offline: true,
    access: 'appointments',
    entities: changesInvoice,
    params: byId,
    body: z.object({
      moves: z
        .array(z.object({ id, start: instant, providerId: id }))
        .min(1)
        .max(limits.visitAppointments),
    }),
    response: visitSchema,
  },
} as const satisfies RouteTable;
