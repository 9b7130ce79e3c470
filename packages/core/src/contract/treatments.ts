import { z } from 'zod';
import { limits } from '../limits';
import { id, text } from './fields';
import type { RouteTable } from './route';
import { byId, editOf, pageOf, paging } from './shapes';

export const photoSchema = z.object({
  id: z.string(),
  phase: z.enum(['before', 'after']),
  originalPath: z.string(),
  annotatedPath: z.string().nullable(),
  takenAt: z.string(),
});
export type Photo = z.infer<typeof photoSchema>;

export const treatmentRecordSchema = z.object({
  /** The same as its appointment's. */
  id: z.string(),
  appointmentId: z.string(),
  guestId: z.string(),
  providerId: z.string(),
  noteHtml: z.string(),
  photos: z.array(photoSchema),
});
export type TreatmentRecord = z.infer<typeof treatmentRecordSchema>;

const noteHtml = text(limits.noteHtmlLength);

export const treatmentRoutes = {
  listGuestTreatments: {
    method: 'GET',
    path: '/guests/{id}/treatment-records',
    summary: 'The treatment records of a guest, latest first',
    access: 'staff',
    entities: ['treatmentRecord'],
    params: byId,
    query: paging,
    response: pageOf(treatmentRecordSchema),
  },
  openTreatmentRecord: {
    method: 'POST',
    path: '/treatment-records',
    summary: 'Create or get the one record of an appointment',
    offline: true,
    access: 'writeTreatments',
    entities: ['treatmentRecord'],
    creates: true,
    body: z.object({ appointmentId: id, noteHtml: noteHtml.default('') }),
    response: treatmentRecordSchema,
  },
  getTreatmentRecord: {
    method: 'GET',
    path: '/treatment-records/{id}',
    summary: 'One treatment record',
    access: 'staff',
    entities: ['treatmentRecord'],
    params: byId,
    response: treatmentRecordSchema,
  },
  updateTreatmentRecord: {
    method: 'PATCH',
    path: '/treatment-records/{id}',
    summary: 'Save a new version of the note',
    offline: true,
    access: 'writeTreatments',
    entities: ['treatmentRecord'],
    params: byId,
    body: editOf({ noteHtml }),
    response: treatmentRecordSchema,
  },
  addPhoto: {
    method: 'POST',
    path: '/treatment-records/{id}/photos',
    summary: 'Add a before or after photo',
    offline: true,
    access: 'writeTreatments',
    entities: ['treatmentRecord'],
    creates: true,
    params: byId,
    body: z.object({ id: id.optional(), phase: photoSchema.shape.phase }),
    files: { original: 'required', annotated: 'optional' },
    response: photoSchema,
  },
} as const satisfies RouteTable;
