import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldPath } from 'react-hook-form';
import { z } from 'zod';
import {
  mailServerFields,
  textGatewayFields,
  type ReceiptChannel,
  type ReceiptSettings,
} from '@salon/core/contract/receipts';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/chips';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { FormField } from '@/components/ui/form-field';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useForm, type Form } from '@/hooks/use-form';
import { useWrite } from '@/hooks/use-write';
import { typedCount } from '@/lib/typed-fields';
import { SettingsSheet } from './settings-sheet';

const CHANNELS = {
  email: {
    title: 'Mail server',
    purpose:
      'Receipts go out from the salon’s own mailbox. Its provider lists these settings under SMTP, or outgoing mail.',
    without: 'Receipts are no longer e-mailed through it, and its password is forgotten.',
  },
  text: {
    title: 'Text gateway',
    purpose:
      'Receipts are texted by an Android phone in the salon, which runs the app SMS Gateway for Android.',
    without: 'Texts will open in the phone’s own app, and the gateway’s password is forgotten.',
  },
};
const PASSWORD_AGAIN = 'The saved one is never shown. Enter it again to save a change.';
const SECURITIES = [
  { value: 'starttls', label: 'STARTTLS' },
  { value: 'tls', label: 'TLS' },
  { value: 'none', label: 'None' },
] as const;

const mailSchema = z.object({
  ...mailServerFields.shape,
  port: typedCount.transform((port) => port ?? undefined).pipe(mailServerFields.shape.port),
});

interface SheetProps<Channel extends ReceiptChannel> {
  saved: ReceiptSettings[Channel];
  onClose: () => void;
}

interface Login {
  username?: string;
  password?: string;
}

interface ChannelSheetProps<Values extends Login> extends SheetProps<ReceiptChannel> {
  channel: ReceiptChannel;
  form: Form<Values>;
  /** The fields that go before the username and password. */
  children: ReactNode;
}

function ChannelSheet<Values extends Login>(props: ChannelSheetProps<Values>): ReactElement {
  const { channel, form, saved, onClose, children } = props;
  const { title, purpose, without } = CHANNELS[channel];
  const { write } = useWrite();
  const [removing, setRemoving] = useState(false);
  const field = { form, as: TextField } as const;

  async function remove(): Promise<void> {
    await write('removeReceiptChannel', { params: { channel } });
    showToast(`${title} removed`);
    onClose();
  }

  return (
    <SettingsSheet
      title={title}
      form={form}
      saveLabel="Check and save"
      footer={
        saved && (
          <Button
            label={`Remove ${title.toLowerCase()}`}
            variant="quiet"
            onPress={() => setRemoving(true)}
          />
        )
      }
      onClose={onClose}
    >
      <Text variant="secondary">{purpose}</Text>
      {children}
      <FormField {...field} name={'username' as FieldPath<Values>} kind="code" label="Username" />
      <FormField
        {...field}
        name={'password' as FieldPath<Values>}
        kind="password"
        label="Password"
        hint={saved ? PASSWORD_AGAIN : undefined}
      />
      {removing && (
        <ConfirmDialog
          danger
          title={`Remove the ${title.toLowerCase()}?`}
          message={without}
          confirmLabel="Remove"
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </SettingsSheet>
  );
}

export function MailServerSheet({ saved, onClose }: SheetProps<'email'>): ReactElement {
  const { write } = useWrite();
  const { port, ...fields } = saved ?? {
    from: '',
    host: '',
    port: 587,
    security: 'starttls' as const,
    username: '',
  };
  const form = useForm({
    schema: mailSchema,
    initial: { ...fields, port: String(port), password: '' },
    onSubmit: async (body) => {
      await write('setMailServer', { body });
      showToast('Mail server saved');
      onClose();
    },
  });
  const field = { form, as: TextField } as const;
  return (
    <ChannelSheet channel="email" form={form} saved={saved} onClose={onClose}>
      <FormField
        {...field}
        name="from"
        kind="email"
        label="Send from"
        placeholder="hello@example.com"
      />
      <FormField
        {...field}
        name="host"
        kind="url"
        label="SMTP host"
        placeholder="smtp.example.com"
      />
      <FormField
        {...field}
        name="port"
        kind="count"
        label="Port"
        hint="Usually 587 with STARTTLS, or 465 with TLS."
      />
      <FormField
        form={form}
        name="security"
        as={Choice}
        fill
        label="Encryption"
        options={SECURITIES}
      />
    </ChannelSheet>
  );
}

export function TextGatewaySheet({ saved, onClose }: SheetProps<'text'>): ReactElement {
  const { write } = useWrite();
  const form = useForm({
    schema: textGatewayFields,
    initial: { url: '', username: '', ...saved, password: '' },
    onSubmit: async (body) => {
      await write('setTextGateway', { body });
      showToast('Text gateway saved');
      onClose();
    },
  });
  return (
    <ChannelSheet channel="text" form={form} saved={saved} onClose={onClose}>
      <FormField
        form={form}
        as={TextField}
        name="url"
        kind="url"
        label="Local address"
        hint="As that app shows it, with the port."
      />
    </ChannelSheet>
  );
}
