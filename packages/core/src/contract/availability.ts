import { z } from 'zod';
import { limits } from '../limits';
import { id, instant, jsonField, line, localDate, wholeNumber } from './fields';
import type { RouteTable } from './route';
import { byId, done, onDate, pageOf } from './shapes';

const minuteOfDay = wholeNumber(0, 24 * 60);

/** A stretch of work on a weekday (Monday is 0). A break is the gap between two shifts. */
export const shiftSchema = z
  .object({ weekday: wholeNumber(0, 6), fromMinute: minuteOfDay, toMinute: minuteOfDay })
  .refine((shift) => shift.fromMinute < shift.toMinute, 'A shift must end after it starts');
export type Shift = z.infer<typeof shiftSchema>;

export const timeOffSchema = z.object({
  id: z.string(),
  providerId: z.string(),
  start: z.string(),
  end: z.string(),
  label: z.string(),
});
export type TimeOff = z.infer<typeof timeOffSchema>;

export const providerHoursSchema = z.object({
  providerId: z.string(),
  /** Null while unset, which means open all day. */
  shifts: z.array(shiftSchema).nullable(),
  timeOff: z.array(timeOffSchema),
});
export type ProviderHours = z.infer<typeof providerHoursSchema>;

/** A time that a provider is taken, at any center, with nothing about the guest. */
export const busyTimeSchema = z.object({
  id: z.string(),
  providerId: z.string(),
  start: z.string(),
  end: z.string(),
});
export type BusyTime = z.infer<typeof busyTimeSchema>;

export const freeStartSchema = z.object({ start: z.string(), providerId: z.string() });
export type FreeStart = z.infer<typeof freeStartSchema>;

/** Each service may bring a follow-on. */
export const MOST_VISIT_SERVICES = limits.visitAppointments / 2;

/** A service of a visit that is looking for a time. */
const wantedService = z.object({
  serviceId: id,
  /** Left out, the first service is with anyone, and a further one with whoever has the first. */
  providerId: id.optional(),
  followOnProviderId: id.optional(),
  /** Starts this long into the visit, instead of after the service before. */
  alongsideAtMinute: minuteOfDay.optional(),
});
export type WantedService = z.infer<typeof wantedService>;

const furtherServices = z
  .string()
  .describe('A JSON list of { serviceId, providerId?, followOnProviderId?, alongsideAtMinute? }')
  .transform((text): unknown => text)
  .pipe(jsonField(z.array(wantedService).max(MOST_VISIT_SERVICES - 1)));

export const availabilityRoutes = {
  listHours: {
    method: 'GET',
    path: '/centers/{id}/hours',
    summary: 'Weekly hours and time off of each provider at a center',
    access: 'staff',
    entities: ['workingHours', 'employee'],
    params: byId,
    response: pageOf(providerHoursSchema),
  },
  setHours: {
    method: 'PUT',
    path: '/centers/{id}/hours/{providerId}',
    summary: 'Set the weekly hours of a provider',
    access: 'workingHours',
    entities: ['workingHours'],
    params: byId.extend({ providerId: id }),
    body: z.object({ shifts: z.array(shiftSchema).max(70).nullable() }),
    response: providerHoursSchema,
  },
  addTimeOff: {
    method: 'POST',
    path: '/employees/{id}/time-off',
    summary: 'Add time off',
    access: 'workingHours',
    entities: ['workingHours'],
    creates: true,
    params: byId,
    body: z.object({
      id: id.optional(),
      start: instant,
      end: instant,
      label: line(120).default(''),
    }),
    response: timeOffSchema,
  },
  removeTimeOff: {
    method: 'DELETE',
    path: '/time-off/{id}',
    summary: 'Remove time off',
    access: 'workingHours',
    entities: ['workingHours'],
    params: byId,
    response: done,
  },
  listBusyTimes: {
    method: 'GET',
    path: '/centers/{id}/busy-times',
    summary: 'When each provider is taken on a local day',
    access: 'staff',
    entities: ['appointment'],
    params: byId,
    query: onDate,
    response: pageOf(busyTimeSchema),
  },
  listFreeTimes: {
    method: 'GET',
    path: '/centers/{id}/free-times',
    summary: 'The first free starts for a service or a whole visit, across providers and days',
    access: 'staff',
    entities: ['appointment', 'workingHours'],
    params: byId,
    query: wantedService
      .omit({ alongsideAtMinute: true })
      .extend({ further: furtherServices.optional(), date: localDate.optional() }),
    response: pageOf(freeStartSchema),
  },
} as const satisfies RouteTable;
