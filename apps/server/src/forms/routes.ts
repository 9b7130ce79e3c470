import type { formRoutes } from '@salon/core/contract/forms';
import { reading, writing, type Handlers } from '../http/handler';
import { getSubmission, listGuestForms } from './submissions';
import { attachFormPdf, submitForm } from './submit-form';
import { createFormTemplate, listFormTemplates, updateFormTemplate } from './templates';

export const formHandlers: Handlers<typeof formRoutes> = {
  listFormTemplates: reading(listFormTemplates),
  createFormTemplate: writing(createFormTemplate),
  updateFormTemplate: writing(updateFormTemplate),
  submitForm,
  attachFormPdf,
  getFormSubmission: reading((scope, { params }) => getSubmission(scope, params.id)),
  listGuestForms: reading(listGuestForms),
};
