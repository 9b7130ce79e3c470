import { FormFillScreen } from '@/screens/forms/form-fill-screen';
import { FormTemplateScreen } from '@/screens/forms/form-template-screen';
import { FormTemplatesScreen } from '@/screens/forms/form-templates-screen';
import { SignedFormScreen } from '@/screens/forms/signed-form-screen';
import type { ScreenTable } from '../screen-table';

export type FormParams = {
  FormFill: { templateId: string; guestId: string; appointmentId?: string };
  SignedForm: { submissionId: string };
  FormTemplates: undefined;
  FormTemplateForm: { templateId?: string } | undefined;
};

export const formScreens: ScreenTable<FormParams> = {
  FormFill: {
    title: 'Form',
    path: 'guests/:guestId/forms/:templateId',
    component: () => FormFillScreen,
  },
  SignedForm: {
    title: 'Signed form',
    path: 'signed-forms/:submissionId',
    component: () => SignedFormScreen,
  },
  FormTemplates: {
    title: 'Forms',
    path: 'forms',
    permission: 'manage',
    component: () => FormTemplatesScreen,
  },
  FormTemplateForm: {
    title: 'Form template',
    path: 'form-template',
    permission: 'manage',
    component: () => FormTemplateScreen,
  },
};
