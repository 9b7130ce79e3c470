import { z } from 'zod';
import { limits } from '../limits';
import { clearable, email, id, line, localDate, name, notes, searchQuery } from './fields';
import type { RouteTable } from './route';
import { byId, editOf, pageOf, paging } from './shapes';

export const guestSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  phone: z.string(),
  email: z.string().nullable(),
  dateOfBirth: z.string().nullable(),
  notes: z.string(),
  tags: z.array(z.string()),
  /** The start of their latest completed appointment. */
  lastVisitAt: z.string().nullable(),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type Guest = z.infer<typeof guestSchema>;

export const guestFields = {
  firstName: name,
  lastName: line(limits.nameLength),
  phone: line(40),
  email: clearable(email),
  dateOfBirth: clearable(localDate),
  notes,
  tags: z
    .array(line(60))
    .max(limits.tags, `Use at most ${limits.tags} tags`)
    .overwrite((tags) => [...new Set(tags)].filter(Boolean)),
};

export const newGuest = z.object({
  id: id.optional(),
  firstName: guestFields.firstName,
  lastName: guestFields.lastName.default(''),
  phone: guestFields.phone.default(''),
  email: guestFields.email.default(null),
  dateOfBirth: guestFields.dateOfBirth.default(null),
  notes: guestFields.notes.default(''),
  tags: guestFields.tags.default([]),
});

export const guestRoutes = {
  searchGuests: {
    method: 'GET',
    path: '/guests',
    summary: 'Find guests by name or phone; without `q`, all by name',
    access: 'staff',
    entities: ['guest'],
    query: paging.extend({ q: searchQuery }),
    response: pageOf(guestSchema),
  },
  listRecentGuests: {
    method: 'GET',
    path: '/recent-guests',
    summary: 'Guests, most recently added, changed or served first',
    access: 'staff',
    entities: ['guest'],
    query: paging,
    response: pageOf(guestSchema),
  },
  createGuest: {
    method: 'POST',
    path: '/guests',
    summary: 'Add a guest',
    offline: true,
    access: 'staff',
    entities: ['guest'],
    creates: true,
    body: newGuest,
    response: guestSchema,
  },
  getGuest: {
    method: 'GET',
    path: '/guests/{id}',
    summary: 'One guest',
    access: 'staff',
    entities: ['guest'],
    params: byId,
    response: guestSchema,
  },
  updateGuest: {
    method: 'PATCH',
    path: '/guests/{id}',
    summary: 'Change contact details, notes or tags',
    offline: true,
    access: 'staff',
    entities: ['guest'],
    params: byId,
    body: editOf(guestFields),
    response: guestSchema,
  },
} as const satisfies RouteTable;
