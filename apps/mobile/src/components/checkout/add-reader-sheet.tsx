import { useState, type ReactElement } from 'react';
import { newReader } from '@salon/core/contract/readers';
import { NeedsConnection } from '@/components/offline/needs-connection';
import { Choice } from '@/components/ui/chips';
import { FormField } from '@/components/ui/form-field';
import { SaveBar } from '@/components/ui/save-bar';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useWorkplace } from '@/context/workplace';
import { useForm } from '@/hooks/use-form';
import { useWrite } from '@/hooks/use-write';
import { newId } from '@/lib/ids';
import { typedCount } from '@/lib/typed-fields';

const ENVIRONMENTS = [
  { value: 'live', label: 'Live' },
  { value: 'test', label: 'Test' },
];

const schema = newReader.omit({ id: true, centerId: true }).extend({
  port: typedCount.transform((port) => port ?? undefined).pipe(newReader.shape.port),
  keyVersion: typedCount
    .transform((version) => version ?? undefined)
    .pipe(newReader.shape.keyVersion),
});

export function AddReaderSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { center } = useWorkplace();
  const { write } = useWrite();
  const [id] = useState(newId);
  const form = useForm({
    schema,
    initial: {
      name: '',
      host: '',
      port: '8443',
      poiId: '',
      environment: 'live',
      rootCertificate: '',
      keyIdentifier: '',
      keyVersion: '1',
      passphrase: '',
    },
    async onSubmit(values) {
      await write('addReader', { body: { ...values, id, centerId: center.id } });
      onClose();
    },
  });
  const text = { form, as: TextField };

  return (
    <Sheet title="Add a card reader" unsaved={form.unsaved} onClose={onClose}>
      <NeedsConnection />
      <Text color="ink-soft">
        Your payment provider gives you these details. The key stays on the server and is never
        shown again.
      </Text>
      <FormField {...text} name="name" kind="name" label="Name" placeholder="Front desk" />
      <FormField
        {...text}
        name="host"
        kind="url"
        label="Network address"
        placeholder="192.168.1.50"
      />
      <FormField {...text} name="port" kind="count" label="Port" />
      <FormField
        {...text}
        name="poiId"
        kind="code"
        label="Terminal ID"
        hint="Its model and serial number"
      />
      <FormField
        form={form}
        name="environment"
        as={Choice}
        fill
        label="Environment"
        options={ENVIRONMENTS}
      />
      <FormField {...text} name="keyIdentifier" kind="code" label="Key identifier" />
      <FormField {...text} name="keyVersion" kind="count" label="Key version" />
      <FormField {...text} name="passphrase" kind="password" label="Key passphrase" />
      <FormField
        {...text}
        name="rootCertificate"
        kind="code"
        multiline
        label="Root certificate"
        hint="Paste the whole PEM text"
      />
      <SaveBar form={form} label="Save reader" />
    </Sheet>
  );
}
