import { useState } from 'react';
import { z } from 'zod';
import { employeeFields, password, type Employee } from '@salon/core/contract/employees';
import { editBetween } from '@salon/core/edits/edit';
import { useWorkplace } from '@/context/workplace';
import { newId } from '@/lib/ids';
import { typedPercent } from '@/lib/typed-fields';
import { useForm, type Form } from './use-form';
import { useWrite } from './use-write';

const newSchema = z.object({ ...employeeFields, commissionRate: typedPercent, password });
const editSchema = newSchema.extend({
  password: z
    .string()
    .transform((text) => text || undefined)
    .pipe(password.optional())
    .transform((text) => text ?? ''),
});

export type EmployeeFormValues = z.input<typeof newSchema>;

export function useEmployeeForm(
  employee: Employee | undefined,
  onSaved: () => void,
): Form<EmployeeFormValues> {
  const { center } = useWorkplace();
  const { write } = useWrite();
  const [original] = useState(employee);
  const [id] = useState(newId);

  return useForm({
    schema: original ? editSchema : newSchema,
    initial: {
      name: original?.name ?? '',
      username: original?.username ?? '',
      password: '',
      role: original?.role ?? 'provider',
      centerIds: original?.centerIds ?? [center.id],
      commissionRate: String(original?.commissionRate ?? 0),
      bookable: original?.bookable ?? true,
      active: original?.active ?? true,
    },
    onSubmit: async ({ password: typed, ...fields }) => {
      if (original) {
        // Without the switch as it is shown, a new role would bring its own default.
        const bookable = fields.role === original.role ? {} : { bookable: fields.bookable };
        const body = {
          ...editBetween(original, fields),
          ...bookable,
          password: typed || undefined,
        };
        await write('updateEmployee', { params: { id: original.id }, body });
      } else {
        await write('createEmployee', { body: { ...fields, id, password: typed } });
      }
      onSaved();
    },
  });
}
