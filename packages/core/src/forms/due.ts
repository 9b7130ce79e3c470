import type { Appointment } from '../contract/appointments';
import type { FormSubmission, FormTemplate } from '../contract/forms';
import { isOpen } from '../scheduling/status';

export type DueRule = Pick<FormTemplate, 'id' | 'kind' | 'serviceIds' | 'active'>;
export type SignedForm = Pick<FormSubmission, 'templateId' | 'appointmentId'>;
type Booking = Pick<Appointment, 'id' | 'kind' | 'serviceId' | 'status'>;

function appliesTo({ kind, serviceIds }: DueRule, appointment: Booking): boolean {
  if (kind === 'consent' && serviceIds.length > 0)
    return serviceIds.includes(appointment.serviceId);
  // A follow-on or extra time is covered by what was signed for its lead.
  return appointment.kind === 'service';
}

/** The ids of the templates still to sign for an appointment, given what its guest has signed. */
export function formsDueFor(
  appointment: Booking,
  templates: readonly DueRule[],
  signed: readonly SignedForm[],
): string[] {
  if (!isOpen(appointment)) return [];
  const isSigned = ({ id, kind }: DueRule): boolean =>
    signed.some(
      (form) =>
        form.templateId === id && (kind === 'intake' || form.appointmentId === appointment.id),
    );
  return templates
    .filter(
      (template) => template.active && appliesTo(template, appointment) && !isSigned(template),
    )
    .map(({ id }) => id);
}
