import type { ReactElement } from 'react';
import { passwordChange } from '@salon/core/contract/auth';
import { limits } from '@salon/core/limits';
import { FormField } from '@/components/ui/form-field';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useForm } from '@/hooks/use-form';
import { useWrite } from '@/hooks/use-write';
import { SettingsSheet } from './settings-sheet';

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
    <SettingsSheet title="Change password" form={form} onClose={onClose}>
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
    </SettingsSheet>
  );
}
