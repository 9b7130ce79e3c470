import { z } from 'zod';
import { limits } from '../limits';
import { id, instant, line, name, text, wholeNumber } from './fields';
import type { RouteTable } from './route';
import { byId, editOf, pageOf, paging } from './shapes';
import { newSignature, SIGNATURE_EXAMPLE } from './signatures';

export const formKinds = ['intake', 'consent'] as const;
export const fieldTypes = ['text', 'checkbox', 'date', 'signature'] as const;

const formFieldSchema = z.object({
  key: z.string(),
  label: z.string(),
  type: z.enum(fieldTypes),
  required: z.boolean(),
});
export type FormField = z.infer<typeof formFieldSchema>;

/** What a guest reads and answers. Each change to it makes a new version. */
const wordingSchema = z.object({
  title: z.string(),
  wording: z.string(),
  fields: z.array(formFieldSchema),
});
export type FormWording = z.infer<typeof wordingSchema>;

export const formTemplateSchema = wordingSchema.extend({
  id: z.string(),
  businessId: z.string(),
  kind: z.enum(formKinds),
  version: z.number(),
  /** The services that a consent form is due for. With none, it is due for all. */
  serviceIds: z.array(z.string()),
  active: z.boolean(),
});
export type FormTemplate = z.infer<typeof formTemplateSchema>;

export const formSubmissionSchema = wordingSchema.extend({
  id: z.string(),
  templateId: z.string(),
  guestId: z.string(),
  appointmentId: z.string().nullable(),
  answers: z.record(z.string(), z.union([z.string(), z.boolean()])),
  signatureId: z.string().nullable(),
  /** Null until a device has made the PDF. */
  pdfPath: z.string().nullable(),
  /** Only signed forms are stored. The pending ones are an appointment's `formsDue`. */
  status: z.literal('signed'),
  signedAt: z.string(),
});
export type FormSubmission = z.infer<typeof formSubmissionSchema>;

export const WHERE_TO_SIGN = `A signature goes beside "answers", as "signature": ${SIGNATURE_EXAMPLE}`;

const fieldKey = z.string().regex(/^[a-z\d][\w-]{0,59}$/i, 'Use up to 60 letters, digits, - and _');

export const templateFields = {
  title: name,
  wording: text(limits.formWordingLength),
  fields: z
    .array(
      z.object({
        key: fieldKey,
        label: line(limits.formLabelLength).min(1, 'Cannot be empty'),
        type: z.enum(fieldTypes),
        required: z.boolean().default(false),
      }),
    )
    .min(1, 'Add at least one field')
    .max(limits.formFields)
    .refine(
      (fields) => new Set(fields.map(({ key }) => key)).size === fields.length,
      'Two fields have the same key',
    )
    .refine(
      (fields) => fields.filter(({ type }) => type === 'signature').length <= 1,
      'A form takes one signature',
    ),
  serviceIds: z.array(id).max(limits.formServices),
  active: z.boolean(),
};

export const formRoutes = {
  listFormTemplates: {
    method: 'GET',
    path: '/form-templates',
    summary: 'The form templates of the business, by title',
    access: 'staff',
    entities: ['formTemplate'],
    response: pageOf(formTemplateSchema),
  },
  createFormTemplate: {
    method: 'POST',
    path: '/form-templates',
    summary: 'Add a form template',
    access: 'manage',
    entities: ['formTemplate'],
    creates: true,
    body: z.object({
      ...templateFields,
      id: id.optional(),
      kind: z.enum(formKinds),
      wording: templateFields.wording.default(''),
      serviceIds: templateFields.serviceIds.default([]),
      active: templateFields.active.default(true),
    }),
    response: formTemplateSchema,
  },
  updateFormTemplate: {
    method: 'PATCH',
    path: '/form-templates/{id}',
    summary: 'Change or retire a template. Signed forms keep their wording',
    access: 'manage',
    entities: ['formTemplate'],
    params: byId,
    body: editOf(templateFields),
    response: formTemplateSchema,
  },
  submitForm: {
    method: 'POST',
    path: '/form-submissions',
    summary: 'Store a filled-in form, which is locked from then on',
    offline: true,
    access: 'staff',
    entities: ['formSubmission'],
    creates: true,
    body: z.object({
      id: id.optional(),
      templateId: id,
      /** The version that the guest was shown. Left out, the current one. */
      templateVersion: wholeNumber(1, 1_000_000).optional(),
      guestId: id,
      appointmentId: id.nullable().default(null),
      answers: z
        .record(
          fieldKey,
          z.union(
            [text(limits.notesLength), z.boolean(), z.null()],
            `Must be text, true or false. ${WHERE_TO_SIGN}`,
          ),
          'Must map the keys of the fields to their answers',
        )
        .default({}),
      signature: newSignature.nullable().default(null),
      /** A signature is stored with its form, so there is no id to give. */
      signatureId: z.null(WHERE_TO_SIGN).optional(),
      /** For a form that was signed offline. */
      signedAt: instant.optional(),
    }),
    response: formSubmissionSchema,
  },
  attachFormPdf: {
    method: 'PUT',
    path: '/form-submissions/{id}/pdf',
    summary: 'Store the PDF of a form. The first one stays',
    offline: true,
    access: 'staff',
    entities: ['formSubmission'],
    params: byId,
    files: { pdf: 'required' },
    response: formSubmissionSchema,
  },
  getFormSubmission: {
    method: 'GET',
    path: '/form-submissions/{id}',
    summary: 'One signed form',
    access: 'staff',
    entities: ['formSubmission'],
    params: byId,
    response: formSubmissionSchema,
  },
  listGuestForms: {
    method: 'GET',
    path: '/guests/{id}/form-submissions',
    summary: 'The signed forms of a guest, latest first',
    access: 'staff',
    entities: ['formSubmission'],
    params: byId,
    query: paging,
    response: pageOf(formSubmissionSchema),
  },
} as const satisfies RouteTable;
