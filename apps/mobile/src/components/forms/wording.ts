import type { FormField, FormTemplate } from '@salon/core/contract/forms';
import { plural } from '@/lib/plural';

export const kindLabels: Record<FormTemplate['kind'], string> = {
  intake: 'Intake',
  consent: 'Consent',
};

export const typeLabels: Record<FormField['type'], string> = {
  text: 'Text',
  checkbox: 'Checkbox',
  date: 'Date',
  signature: 'Signature',
};

export function whenDue({
  kind,
  serviceIds: { length },
}: Pick<FormTemplate, 'kind' | 'serviceIds'>): string {
  if (kind === 'intake') return 'Due once for each guest';
  return length === 0
    ? 'Due at every appointment'
    : `Due with ${length} ${plural(length, 'service')}`;
}
