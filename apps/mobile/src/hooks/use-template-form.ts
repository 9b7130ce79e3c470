import { useState } from 'react';
import { z } from 'zod';
import { formKinds, templateFields, type FormTemplate } from '@salon/core/contract/forms';
import { editBetween } from '@salon/core/edits/edit';
import { newId } from '@/lib/ids';
import { useForm, type Form } from './use-form';
import { useWrite } from './use-write';

const schema = z.object({ ...templateFields, kind: z.enum(formKinds) });
export type TemplateValues = z.input<typeof schema>;

const BLANK: TemplateValues = {
  kind: 'consent',
  title: '',
  wording: '',
  fields: [{ key: 'signature', label: 'Signature', type: 'signature', required: true }],
  serviceIds: [],
  active: true,
};

export function useTemplateForm(
  template: FormTemplate | undefined,
  onSaved: () => void,
): Form<TemplateValues> {
  const { write } = useWrite();
  const [original] = useState(template);
  const [id] = useState(() => original?.id ?? newId());
  return useForm({
    schema,
    initial: original ?? BLANK,
    onSubmit: async ({ kind, ...values }) => {
      const edit = original && editBetween<typeof values>(original, values);
      if (!original) await write('createFormTemplate', { body: { ...values, kind, id } });
      if (edit) await write('updateFormTemplate', { params: { id }, body: edit });
      onSaved();
    },
  });
}
