import type { Appointment } from '@salon/core/contract/appointments';
import type { FormSubmission, FormTemplate } from '@salon/core/contract/forms';
import type { Point } from '@salon/core/drawing/geometry';
import { lockAnswers, type GivenAnswers } from '@salon/core/forms/answers';
import type { Instant } from '@salon/core/time/calendar';
import { changed, created } from './effect';
import type { LocalFile, NewChange } from './pending-change';

export interface FilledForm {
  template: FormTemplate;
  guest: { id: string; name: string };
  appointment?: Appointment;
  answers: GivenAnswers;
  strokes: Point[][];
}

/** Throws, naming each, while required fields are missing. */
export function formSigning(
  { template, guest, appointment, answers, strokes }: FilledForm,
  signedAt: Instant,
  newId: () => string,
): NewChange<'submitForm'> & { submission: FormSubmission } {
  const { id: templateId, version: templateVersion, title, wording, fields } = template;
  const signature = strokes.length > 0 ? { id: newId(), strokes } : null;
  const shared = {
    id: newId(),
    templateId,
    guestId: guest.id,
    appointmentId: appointment?.id ?? null,
    answers: lockAnswers(fields, answers, signature !== null),
    signedAt,
  };
  const submission = {
    ...shared,
    title,
    wording,
    fields,
    signatureId: signature?.id ?? null,
    pdfPath: null,
    status: 'signed' as const,
  };
  const effects: NewChange['effects'] = [created('formSubmission', submission)];
  if (appointment)
    effects.push(
      changed('appointment', appointment, {
        formsDue: appointment.formsDue.filter((id) => id !== templateId),
      }),
    );
  return {
    route: 'submitForm',
    input: { body: { ...shared, templateVersion, signature } },
    label: `${title}, signed by ${guest.name}`,
    effects,
    submission,
  };
}

export function pdfAttachment(
  submission: FormSubmission,
  guestName: string,
  pdf: LocalFile,
): NewChange<'attachFormPdf'> {
  return {
    route: 'attachFormPdf',
    input: { params: { id: submission.id }, files: { pdf } },
    label: `The PDF of ${submission.title}, signed by ${guestName}`,
    effects: [changed('formSubmission', submission, { pdfPath: pdf.path })],
  };
}
