import type { ReactElement } from 'react';
import { passwordChange } from '@salon/core/contract/auth';
import { limits } from '@salon/core/limits';
import { NeedsConnection } from '@/components/offline/needs-connection';
import { FormField } from '@/components/ui/form-field';
import { SaveBar } from '@/components/ui/save-bar';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/hooks/use-form';
import { useWrite } from '@/hooks/use-write';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { write } = useWrite();
  const form = useForm({
    schema: passwordChange,
    initial: { currentPassword: '', newPassword: '' },
    onSubmit: async (body) => {
      await write('changePassword', { body });
      showToast('Password changed');
      onClose();
    },
  });
  const field = { form, as: TextField, kind: 'password', onSubmitEditing: form.submit } as const;
  return (
    <Sheet title="Change password" unsaved={form.unsaved} onClose={onClose}>
      <NeedsConnection />
      <FormField
        {...field}
        name="currentPassword"
        label="Current password"
        autoComplete="current-password"
      />
      <FormField
        {...field}
        name="newPassword"
        label="New password"
        hint={`${limits.passwordMinLength} characters or more. Your other devices are signed out.`}
        autoComplete="new-password"
      />
      <SaveBar form={form} />
    </Sheet>
  );
}
