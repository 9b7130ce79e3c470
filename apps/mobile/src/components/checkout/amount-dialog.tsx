import type { ReactElement } from 'react';
import { z } from 'zod';
import { plainAmount } from '@salon/core/money/currency';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FormField } from '@/components/ui/form-field';
import { MoneyField } from '@/components/ui/number-fields';
import { SaveBar } from '@/components/ui/save-bar';
import { useWorkplace } from '@/context/workplace';
import { useForm } from '@/hooks/use-form';
import { typedAmount } from '@/lib/typed-fields';

interface AmountDialogProps {
  title: string;
  label: string;
  hint?: string;
  confirmLabel: string;
  initial?: number;
  /** What it throws is shown. Otherwise the dialog closes. */
  onConfirm: (amount: number) => unknown;
  onClose: () => void;
}

export function AmountDialog(props: AmountDialogProps): ReactElement {
  const { title, label, hint, confirmLabel, initial, onConfirm, onClose } = props;
  const { currency } = useWorkplace().business;
  const form = useForm({
    schema: z.object({ amount: typedAmount(currency) }),
    initial: { amount: initial ? plainAmount(initial, currency) : '' },
    async onSubmit({ amount }) {
      await onConfirm(amount);
      onClose();
    },
  });
  return (
    <Dialog title={title} onClose={onClose}>
      <FormField
        form={form}
        name="amount"
        as={MoneyField}
        autoFocus
        label={label}
        hint={hint}
        currency={currency}
        onSubmitEditing={form.submit}
      />
      <SaveBar form={form} label={confirmLabel} />
      <Button compact variant="quiet" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
