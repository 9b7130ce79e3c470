import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { FormSubmission } from '@salon/core/contract/forms';
import { answerText } from '@salon/core/forms/answers';
import { fullName } from '@salon/core/guests/name';
import { formatDateTime } from '@salon/core/time/display';
import { StoredSignature } from '@/components/forms/stored-signature';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { PendingScreen } from '@/components/ui/pending-screen';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useWorkplace } from '@/context/workplace';
import { useFileUri } from '@/hooks/use-file';
import { useFormSigning } from '@/hooks/use-form-signing';
import { useGuest } from '@/hooks/use-guests';
import { useRead } from '@/hooks/use-read';
import { useTask } from '@/hooks/use-task';
import { showPdf } from '@/lib/print';
import { useAppNavigation, type ScreenProps } from '@/navigation/params';
import { api } from '@/services/api';
import { messageOf } from '@/services/errors';

function PdfButton({ form, guestName }: { form: FormSubmission; guestName: string }): ReactElement {
  const { storePdf } = useFormSigning();
  const { busy, failure, run } = useTask();
  const { data: uri, status, error } = useFileUri(form.pdfPath);

  async function make(): Promise<void> {
    const signature = form.signatureId
      ? await api.getSignature({ params: { id: form.signatureId } })
      : null;
    await storePdf(form, guestName, signature?.strokes ?? []);
  }

  const whyNot = {
    offline: 'The PDF needs a connection',
    failed: messageOf(error),
    loading: null,
    ready: null,
  }[status];
  return (
    <>
      <Notice tone="bad" message={failure ?? whyNot} />
      {form.pdfPath ? (
        <Button
          icon="document-outline"
          label="Open PDF"
          busy={status === 'loading'}
          disabled={whyNot !== null}
          onPress={() => uri && void run(() => showPdf(uri))}
        />
      ) : (
        <Button
          icon="document-outline"
          label="Make PDF"
          busy={busy}
          onPress={() => void run(make)}
        />
      )}
    </>
  );
}

function SignedForm({ form }: { form: FormSubmission }): ReactElement {
  const navigation = useAppNavigation();
  const { timezone } = useWorkplace().center;
  const { templateId, guestId, appointmentId } = form;
  const guest = useGuest(guestId).data;
  const guestName = guest && fullName(guest);

  return (
    <Screen
      title={form.title}
      subtitle={guestName}
      footer={guestName && <PdfButton form={form} guestName={guestName} />}
    >
      <Notice
        tone="good"
        icon="lock-closed"
        title={`Signed ${formatDateTime(form.signedAt, timezone)}`}
        message="A signed form cannot be changed. To correct it, have a new one filled in."
      />
      <Card>
        {form.wording !== '' && <Text>{form.wording}</Text>}
        {form.fields.map((field) => (
          <View key={field.key}>
            <Text variant="secondary">{field.label}</Text>
            <Text variant="strong">{answerText(field, form)}</Text>
            {field.type === 'signature' && form.signatureId ? (
              <StoredSignature id={form.signatureId} />
            ) : null}
          </View>
        ))}
      </Card>
      <Button
        variant="outline"
        label="Fill in a new one"
        onPress={() =>
          navigation.replace('FormFill', {
            templateId,
            guestId,
            ...(appointmentId && { appointmentId }),
          })
        }
      />
    </Screen>
  );
}

export function SignedFormScreen({ route }: ScreenProps<'SignedForm'>): ReactElement {
  const form = useRead('getFormSubmission', { params: { id: route.params.submissionId } });
  return form.data ? <SignedForm form={form.data} /> : <PendingScreen title="Form" read={form} />;
}
