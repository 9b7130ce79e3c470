import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { businessFields } from '@salon/core/contract/business';
import { editBetween } from '@salon/core/edits/edit';
import { FormField } from '@/components/ui/form-field';
import { PercentField } from '@/components/ui/number-fields';
import { Select } from '@/components/ui/select';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useWorkplace } from '@/context/workplace';
import { useForm } from '@/hooks/use-form';
import { useWrite } from '@/hooks/use-write';
import { currencyOptions } from '@/lib/regions';
import { typedPercent } from '@/lib/typed-fields';
import { SettingsSheet } from './settings-sheet';

const schema = z.object({ ...businessFields, taxRate: typedPercent });

export function BusinessSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { write } = useWrite();
  const [original] = useState(useWorkplace().business);
  const form = useForm({
    schema,
    initial: {
      name: original.name,
      currency: original.currency,
      taxRate: String(original.taxRate),
    },
    onSubmit: async (values) => {
      const body = editBetween(original, values);
      if (body) await write('updateBusiness', { body });
      showToast('Business saved');
      onClose();
    },
  });
  return (
    <SettingsSheet title="Business and tax" form={form} onClose={onClose}>
      <FormField form={form} name="name" as={TextField} kind="name" label="Business name" />
      <FormField
        form={form}
        name="taxRate"
        as={PercentField}
        label="Tax rate"
        hint="Applies to invoices opened from now on."
      />
      <FormField
        form={form}
        name="currency"
        as={Select}
        label="Currency"
        hint="Fixed once there is an invoice."
        options={currencyOptions(original.currency)}
      />
    </SettingsSheet>
  );
}
