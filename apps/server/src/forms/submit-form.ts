import { randomUUID } from 'node:crypto';
import type { FormSubmission } from '@salon/core/contract/forms';
import { lockAnswers } from '@salon/core/forms/answers';
import { brokenRule, notFound } from '@salon/core/refusal';
import { isPdf } from '../files/formats';
import { getGuest } from '../guests/guests';
import type { Args, Call, WriteScope } from '../http/handler';
import { getAppointmentRow } from '../scheduling/visits';
import { writeSigned } from '../signatures/signatures';
import { getSubmission } from './submissions';

type Filled = Omit<Args<'submitForm'>['body'], 'signature'>;

/** A retired template is still taken: the guest may have signed it on a device that was offline. */
export async function storeSubmission(
  scope: WriteScope,
  filled: Filled,
  storeSignature?: () => Promise<{ id: string }>,
): Promise<FormSubmission> {
  const { db, now } = scope;
  const { id = randomUUID(), templateId, guestId, appointmentId, signedAt = now } = filled;
  if (await db.find('formSubmissions', id)) return scope.repeated(await getSubmission(scope, id));

  const current = await db.find('formTemplates', templateId);
  const templateVersion = filled.templateVersion ?? current?.version ?? 0;
  const shown = await db
    .from('formWordings')
    .select('fields')
    .where('templateId', '=', templateId)
    .where('version', '=', templateVersion)
    .executeTakeFirst();
  if (!shown) throw notFound('Form template');
  await getGuest(scope, guestId);
  if (appointmentId && (await getAppointmentRow(scope, appointmentId)).guestId !== guestId) {
    throw brokenRule('visit_mismatch', 'That appointment is for another guest');
  }

  await db.insert('formSubmissions', {
    id,
    templateId,
    templateVersion,
    guestId,
    appointmentId,
    answers: lockAnswers(shown.fields, filled.answers, storeSignature !== undefined),
    signatureId: (await storeSignature?.())?.id ?? null,
    pdfPath: null,
    signedAt: signedAt < now ? signedAt : now,
    receivedAt: now,
    takenBy: scope.actor.id,
  });
  scope.announce('formSubmission', id);
  return getSubmission(scope, id);
}

export function submitForm(call: Call, { body }: Args<'submitForm'>): Promise<FormSubmission> {
  return body.signature
    ? writeSigned(call, body.signature, (scope, store) => storeSubmission(scope, body, store))
    : call.write((scope) => storeSubmission(scope, body));
}

export function attachFormPdf(
  { services: { files }, actor, write }: Call,
  { params, files: { pdf } }: Args<'attachFormPdf'>,
): Promise<FormSubmission> {
  if (!isPdf(pdf)) throw brokenRule('not_a_pdf', 'That file is not a PDF');
  return files.saving(actor.businessId, async (save) => {
    const pdfPath = await save(pdf, 'pdf');
    const submission = await write(async (scope) => {
      await scope.db
        .update('formSubmissions')
        .set({ pdfPath })
        .where('id', '=', params.id)
        .where('pdfPath', 'is', null)
        .execute();
      scope.announce('formSubmission', params.id);
      return getSubmission(scope, params.id);
    });
    if (submission.pdfPath !== pdfPath) await files.remove(actor.businessId, [pdfPath]);
    return submission;
  });
}
