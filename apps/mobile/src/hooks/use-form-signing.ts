import type { FormSubmission } from '@salon/core/contract/forms';
import type { Point } from '@salon/core/drawing/geometry';
import { formHtml } from '@salon/core/forms/form-html';
import { toInstant } from '@salon/core/time/calendar';
import { useWorkplace } from '@/context/workplace';
import { newId } from '@/lib/ids';
import { pdfOf } from '@/lib/print';
import { formSigning, pdfAttachment, type FilledForm } from '@/offline/form-changes';
import { localFile, useOutbox } from './use-outbox';

export interface FormSigning {
  /** Locks the answers. They are saved first, so that they never depend on the PDF. */
  sign(form: FilledForm): Promise<FormSubmission>;
  storePdf(submission: FormSubmission, guestName: string, strokes: Point[][]): Promise<void>;
}

export function useFormSigning(): FormSigning {
  const { save } = useOutbox();
  const { business, center } = useWorkplace();
  return {
    async sign(form) {
      const { submission, ...change } = formSigning(form, toInstant(Date.now()), newId);
      await save(change);
      return submission;
    },
    async storePdf(submission, guestName, strokes) {
      const page = formHtml({
        submission,
        strokes,
        guestName,
        businessName: business.name,
        timezone: center.timezone,
      });
      await save(
        pdfAttachment(submission, guestName, localFile(await pdfOf(page), 'application/pdf')),
      );
    },
  };
}
