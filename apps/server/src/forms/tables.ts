import type { FormSubmission, FormTemplate, FormWording } from '@salon/core/contract/forms';
import type { Owned } from '../db/tables';

export interface FormTables {
  formTemplates: Omit<FormTemplate, keyof FormWording>;
  /** Every version of every template. A row never changes. */
  formWordings: Owned<FormWording & { templateId: string; version: number }>;
  formSubmissions: Owned<
    Omit<FormSubmission, keyof FormWording | 'status'> & {
      templateVersion: number;
      receivedAt: string;
      takenBy: string;
    }
  >;
}
