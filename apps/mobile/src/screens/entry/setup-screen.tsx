import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { setupRequest } from '@salon/core/contract/auth';
import { businessFields, centerFields } from '@salon/core/contract/business';
import { limits } from '@salon/core/limits';
import { EntryFrame } from '@/components/entry/entry-frame';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { PercentField } from '@/components/ui/number-fields';
import { SaveBar } from '@/components/ui/save-bar';
import { SectionTitle } from '@/components/ui/section-title';
import { Select } from '@/components/ui/select';
import { TextField } from '@/components/ui/text-field';
import { useSession } from '@/context/session';
import { useForm } from '@/hooks/use-form';
import { currencyOptions, deviceZone, likelyCurrency, zoneOptions } from '@/lib/regions';
import { typedPercent } from '@/lib/typed-fields';
import type { EntryParams } from '@/navigation/params';
import { api } from '@/services/api';

const schema = setupRequest.extend({
  business: z.object({ ...businessFields, taxRate: typedPercent }),
  center: z.object({ name: centerFields.name, timezone: centerFields.timezone }),
});

export function SetupScreen({
  route,
  navigation,
}: NativeStackScreenProps<EntryParams, 'Setup'>): ReactElement {
  const { signIn } = useSession();
  const code = route.params?.code ?? '';
  const timezone = deviceZone();
  const currency = likelyCurrency(timezone);
  // The code works once, so after a failed sign-in only the sign-in is tried again.
  const [created, setCreated] = useState(false);

  const form = useForm({
    schema,
    initial: {
      code,
      business: { name: '', currency, taxRate: '0' },
      center: { name: '', timezone },
      manager: { name: '', username: '', password: '' },
    },
    onSubmit: async (body) => {
      if (!created) await api.setUp({ body });
      setCreated(true);
      await signIn({ username: body.manager.username, password: body.manager.password });
    },
  });
  const typed = { form, as: TextField };

  return (
    <EntryFrame
      title="Set up your salon"
      subtitle="It takes a minute. Services and staff come next."
    >
      {code === '' && <FormField {...typed} name="code" kind="code" label="Set-up code" />}
      <SectionTitle title="Business" />
      <FormField {...typed} name="business.name" kind="name" label="Business name" />
      <FormField
        form={form}
        name="business.currency"
        as={Select}
        label="Currency"
        hint="Fixed once there is an invoice."
        options={currencyOptions(currency)}
      />
      <FormField form={form} name="business.taxRate" as={PercentField} label="Tax rate" />
      <SectionTitle title="First center" />
      <FormField
        {...typed}
        name="center.name"
        kind="name"
        label="Center name"
        hint="A location, such as Main Street."
      />
      <FormField
        form={form}
        name="center.timezone"
        as={Select}
        label="Time zone"
        options={zoneOptions(timezone)}
      />
      <SectionTitle title="You, the manager" />
      <FormField {...typed} name="manager.name" kind="name" label="Your name" autoComplete="name" />
      <FormField
        {...typed}
        name="manager.username"
        kind="code"
        label="Username"
        autoComplete="username"
      />
      <FormField
        {...typed}
        name="manager.password"
        kind="password"
        label="Password"
        hint={`${limits.passwordMinLength} characters or more.`}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
      />
      <SaveBar form={form} label="Create salon" />
      <Button
        compact
        variant="quiet"
        label="I already have an account"
        onPress={() => navigation.replace('SignIn')}
      />
    </EntryFrame>
  );
}
