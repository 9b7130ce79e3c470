import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';
import {
  mailServerFields,
  textGatewayFields,
  type ReceiptChannel,
  type ReceiptSettings,
} from '@salon/core/contract/receipts';
import { NeedsConnection } from '@/components/offline/needs-connection';
import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/chips';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { SaveBar } from '@/components/ui/save-bar';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { useForm, type Form } from '@/hooks/use-form';
import { useTask } from '@/hooks/use-task';
import { useWrite } from '@/hooks/use-write';
import { typedCount } from '@/lib/typed-fields';

const TITLES = { email: 'Mail server', text: 'Text gateway' };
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

interface ChannelSheetProps extends SheetProps<ReceiptChannel> {
  channel: ReceiptChannel;
  form: Pick<Form<never>, 'submit' | 'busy' | 'failure' | 'unsaved'>;
  children: ReactNode;
}

function ChannelSheet({
  channel,
  form,
  saved,
  onClose,
  children,
}: ChannelSheetProps): ReactElement {
  const { write } = useWrite();
  const removal = useTask();

  async function remove(): Promise<void> {
    await write('removeReceiptChannel', { params: { channel } });
    showToast(`${TITLES[channel]} removed`);
    onClose();
  }

  return (
    <Sheet title={TITLES[channel]} unsaved={form.unsaved} onClose={onClose}>
      <NeedsConnection />
      {children}
      <SaveBar form={form} label="Check and save" />
      <Notice tone="bad" message={removal.failure} />
      {saved && (
        <Button
          label={`Remove ${TITLES[channel].toLowerCase()}`}
          variant="quiet"
          busy={removal.busy}
          onPress={() => void removal.run(remove)}
        />
      )}
    </Sheet>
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
      <FormField {...field} name="from" kind="email" label="Send from" />
      <FormField {...field} name="host" kind="url" label="SMTP host" />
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
      <FormField {...field} name="username" kind="code" label="Username" />
      <FormField
        {...field}
        name="password"
        kind="password"
        label="Password"
        hint={saved ? PASSWORD_AGAIN : undefined}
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
  const field = { form, as: TextField } as const;
  return (
    <ChannelSheet channel="text" form={form} saved={saved} onClose={onClose}>
      <FormField
        {...field}
        name="url"
        kind="url"
        label="Local address"
        hint="As SMS Gateway for Android shows it on the salon's phone, with the port."
      />
      <FormField {...field} name="username" kind="code" label="Username" />
      <FormField
        {...field}
        name="password"
        kind="password"
        label="Password"
        hint={saved ? PASSWORD_AGAIN : undefined}
      />
    </ChannelSheet>
  );
}
