import type { ScreenTable } from '../screen-table';

export type FormParams = {
  FormFill: { templateId: string; guestId: string; appointmentId?: string };
  FormTemplates: undefined;
  FormTemplateForm: { templateId?: string } | undefined;
};

export const formScreens: ScreenTable<FormParams> = {
  FormFill: {
    title: 'Form',
    path: 'guests/:guestId/forms/:templateId',
  },
  FormTemplates: {
    title: 'Forms',
    path: 'forms',
    permission: 'manage',
  },
  FormTemplateForm: {
    title: 'Form template',
    path: 'form-template',
    permission: 'manage',
  },
};
