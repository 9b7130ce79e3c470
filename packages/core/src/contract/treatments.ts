import { z } from 'zod';
import { limits } from '../limits';
import { id, instant, jsonField, reason, text } from './fields';
import { markSchema, marksSchema } from './marks';
import type { RouteTable } from './route';
import { byId, editOf, pageOf, paging } from './shapes';

export const phases = ['before', 'after'] as const;
export type Phase = (typeof phases)[number];

export const photoSchema = z.object({
  id: z.string(),
  phase: z.enum(phases),
  originalPath: z.string(),
  /** Null without marks, and from when marks are saved until their copy arrives. */
  annotatedPath: z.string().nullable(),
  /** A small copy of the original, for lists. */
  thumbnailPath: z.string(),
  width: z.number(),
  height: z.number(),
  marks: z.array(markSchema),
  /** The photo that this one is a retake of. */
  replacesId: z.string().nullable(),
  takenAt: z.string(),
});
export type Photo = z.infer<typeof photoSchema>;

export const treatmentRecordSchema = z.object({
  /** The same as its appointment's. */
  id: z.string(),
  appointmentId: z.string(),
  guestId: z.string(),
  providerId: z.string(),
  providerName: z.string(),
  serviceId: z.string(),
  serviceName: z.string(),
  /** When the appointment starts. */
  start: z.string(),
  noteHtml: z.string(),
  photos: z.array(photoSchema),
  withdrawals: z.array(
    z.object({ photoId: z.string(), byName: z.string(), at: z.string(), reason: z.string() }),
  ),
});
export type TreatmentRecord = z.infer<typeof treatmentRecordSchema>;

export const noteVersionSchema = z.object({
  noteHtml: z.string(),
  authorId: z.string(),
  authorName: z.string(),
  savedAt: z.string(),
});
export type NoteVersion = z.infer<typeof noteVersionSchema>;

const noteHtml = text(limits.noteHtmlLength);
const byPhotoId = byId.extend({ photoId: id });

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
    summary: 'The record of an appointment, which is blank until something is saved to it',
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
  listNoteVersions: {
    method: 'GET',
    path: '/treatment-records/{id}/versions',
    summary: 'Every saved version of the note, latest first',
    access: 'staff',
    entities: ['treatmentRecord'],
    params: byId,
    query: paging,
    response: pageOf(noteVersionSchema),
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
    body: z.object({
      id: id.optional(),
      phase: photoSchema.shape.phase,
      marks: jsonField(marksSchema).optional(),
      takenAt: instant.optional(),
      replacesId: id.optional(),
    }),
    files: { original: 'required', annotated: 'optional' },
    response: photoSchema,
  },
  annotatePhoto: {
    method: 'PUT',
    path: '/treatment-records/{id}/photos/{photoId}/annotation',
    summary: 'Replace the marks on a photo, and its annotated copy',
    offline: true,
    access: 'writeTreatments',
    entities: ['treatmentRecord'],
    params: byPhotoId,
    body: z.object({
      marks: jsonField(marksSchema),
      base: jsonField(z.object({ marks: marksSchema })).optional(),
    }),
    files: { annotated: 'optional' },
    response: photoSchema,
  },
  withdrawPhoto: {
    method: 'POST',
    path: '/treatment-records/{id}/photos/{photoId}/withdraw',
    summary: 'Withdraw a photo that was put on the wrong guest',
    access: 'manage',
    entities: ['treatmentRecord'],
    params: byPhotoId,
    body: z.object({ reason }),
    response: treatmentRecordSchema,
  },
} as const satisfies RouteTable;
