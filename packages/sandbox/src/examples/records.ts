import { randomUUID } from 'node:crypto';
import type { fileRoutes } from '@salon/core/contract/files';
import type { formRoutes } from '@salon/core/contract/forms';
import type { guestRoutes } from '@salon/core/contract/guests';
import type { treatmentRoutes } from '@salon/core/contract/treatments';
import { about, nothing, type Examples } from './example';
import type { Body, Stage } from './stage';

type Table = typeof guestRoutes & typeof treatmentRoutes & typeof formRoutes & typeof fileRoutes;

const marks = [
  { kind: 'arrow', color: 'red', weight: 4, from: { x: 10, y: 10 }, to: { x: 90, y: 90 } } as const,
];

async function photo(stage: Stage): Promise<{ params: { id: string; photoId: string } }> {
  const { id, recordId } = await stage.photo();
  return { params: { id: recordId, photoId: id } };
}

function template({ salon }: Stage): { body: Body<'createFormTemplate'> } {
  const fields = [{ key: 'agrees', label: 'I agree', type: 'checkbox' as const }];
  return {
    body: {
      kind: 'consent',
      title: 'Peel consent',
      fields,
      serviceIds: [salon.service.id],
      active: false,
    },
  };
}

export const recordExamples: Examples<Table> = {
  searchGuests: () => ({ query: { q: 'zoe' } }),
  listRecentGuests: nothing,
  createGuest: () => ({ body: { firstName: 'Omar', lastName: 'Haddad', phone: '415 555 0199' } }),
  getGuest: ({ salon }) => about(salon.guest.id),
  updateGuest: ({ salon }) => ({ ...about(salon.guest.id), body: { notes: randomUUID() } }),

  listGuestTreatments: async (stage) => about((await stage.photo()).guestId),
  openTreatmentRecord: async (stage) => ({
    body: { appointmentId: (await stage.appointment()).id, noteHtml: '<p>Patch test</p>' },
  }),
  getTreatmentRecord: async (stage) => about((await stage.photo()).recordId),
  updateTreatmentRecord: async (stage) => ({
    ...about((await stage.appointment()).id),
    body: { noteHtml: '<p>6N</p>' },
  }),
  listNoteVersions: async (stage) => about((await stage.photo()).recordId),
  addPhoto: async (stage) => ({
    ...about((await stage.appointment()).id),
    body: { phase: 'after' },
    files: { original: stage.jpeg },
  }),
  annotatePhoto: async (stage) => ({
    ...(await photo(stage)),
    body: { marks },
    files: { annotated: stage.jpeg },
  }),
  withdrawPhoto: async (stage) => ({ ...(await photo(stage)), body: { reason: 'Wrong guest' } }),
  getFile: async (stage) => ({ params: { path: (await stage.photo()).originalPath } }),

  listFormTemplates: nothing,
  createFormTemplate: template,
  updateFormTemplate: async (stage) => ({
    ...about((await stage.api.createFormTemplate(template(stage))).id),
    body: { wording: 'New terms' },
  }),
  submitForm: async (stage) => ({ body: await stage.consent() }),
  attachFormPdf: async (stage) => ({
    ...about((await stage.submission()).id),
    files: { pdf: Buffer.from('%PDF-1.4') },
  }),
  getFormSubmission: async (stage) => about((await stage.submission()).id),
  listGuestForms: async (stage) => about((await stage.submission()).guestId),
};
