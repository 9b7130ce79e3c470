import type { ReactElement } from 'react';
import { z } from 'zod';
import { credentials } from '@salon/core/contract/auth';
import { EntryFrame } from '@/components/entry/entry-frame';
import { LeftBehindNotice } from '@/components/offline/left-behind-notice';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { SaveBar } from '@/components/ui/save-bar';
import { TextField } from '@/components/ui/text-field';
import { useSession } from '@/context/session';
import { useForm } from '@/hooks/use-form';

const schema = credentials.extend({ serverUrl: z.string() });

export function SignInScreen(): ReactElement {
  const { signIn, notice, serverUrl, asksForServer } = useSession();
  const form = useForm({
    schema,
    initial: { username: '', password: '', serverUrl },
    onSubmit: signIn,
  });

  return (
    <EntryFrame title="Welcome back" subtitle="Use the account that your manager gave you.">
      <Notice message={notice} />
      <FormField
        form={form}
        name="username"
        as={TextField}
        label="Username"
        kind="code"
        icon="person-outline"
        autoComplete="username"
        onSubmitEditing={form.submit}
      />
      <FormField
        form={form}
        name="password"
        as={TextField}
        label="Password"
        kind="password"
        icon="lock-closed-outline"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {asksForServer && (
        <FormField
          form={form}
          name="serverUrl"
          as={TextField}
          label="Server address"
          kind="url"
          icon="server-outline"
          placeholder="salon.example.com"
          hint="This device remembers it."
          onSubmitEditing={form.submit}
        />
      )}
      <SaveBar form={form} label="Sign in" />
      <LeftBehindNotice />
    </EntryFrame>
  );
}
