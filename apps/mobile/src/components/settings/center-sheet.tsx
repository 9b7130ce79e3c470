import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { centerFields, type Center } from '@salon/core/contract/business';
import { editBetween } from '@salon/core/edits/edit';
import { FormField } from '@/components/ui/form-field';
import { Select } from '@/components/ui/select';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useWorkplace } from '@/context/workplace';
import { useForm } from '@/hooks/use-form';
import { useWrite } from '@/hooks/use-write';
import { newId } from '@/lib/ids';
import { zoneOptions } from '@/lib/regions';
import { SettingsSheet } from './settings-sheet';

// The zone is picked from a list, which also holds the stored one, however that is spelled.
const schema = z.object({
  name: centerFields.name,
  address: centerFields.address,
  timezone: z.string(),
});

/** Edits `center`, or adds one. */
export function CenterSheet({
  center,
  onClose,
}: {
  center?: Center;
  onClose: () => void;
}): ReactElement {
  const { write } = useWrite();
  const { timezone } = useWorkplace().center;
  const [original] = useState(center);
  const [id] = useState(newId);
  const form = useForm({
    schema,
    initial: { name: original?.name ?? '', address: original?.address ?? '', timezone },
    onSubmit: async (values) => {
      if (original) {
        const body = editBetween(original, values);
        if (body) await write('updateCenter', { params: { id: original.id }, body });
      } else {
        await write('createCenter', { body: { ...values, id } });
      }
      showToast(original ? 'Center saved' : 'Center added. Make it the active center to set it up');
      onClose();
    },
  });
  return (
    <SettingsSheet title={original ? 'Center details' : 'New center'} form={form} onClose={onClose}>
      <FormField form={form} name="name" as={TextField} kind="name" label="Center name" />
      <FormField
        form={form}
        name="address"
        as={TextField}
        kind="name"
        label="Address"
        hint="Printed on receipts."
      />
      <FormField
        form={form}
        name="timezone"
        as={Select}
        label="Time zone"
        hint={original && 'Changing it shifts the clock time of every booking.'}
        options={zoneOptions(timezone)}
      />
    </SettingsSheet>
  );
}
