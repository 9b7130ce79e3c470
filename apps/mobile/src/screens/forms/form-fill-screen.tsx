import { useState, type ReactElement } from 'react';
import type { Point } from '@salon/core/drawing/geometry';
import { missingFields, stillNeeded, type GivenAnswers } from '@salon/core/forms/answers';
import { fullName } from '@salon/core/guests/name';
import { AnswerField } from '@/components/forms/answer-field';
import { StaffExit } from '@/components/forms/staff-exit';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { PendingScreen } from '@/components/ui/pending-screen';
import { SaveBar } from '@/components/ui/save-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useHistoryRead } from '@/hooks/use-appointments';
import { useFormSigning } from '@/hooks/use-form-signing';
import { useGuest } from '@/hooks/use-guests';
import { useRead } from '@/hooks/use-read';
import { useTask } from '@/hooks/use-task';
import { useScreenAwake } from '@/lib/keep-awake';
import type { ScreenProps } from '@/navigation/params';
import type { FilledForm } from '@/offline/form-changes';
import { hasStatus } from '@/services/errors';

function Filling(props: Pick<FilledForm, 'template' | 'guest' | 'appointment'>): ReactElement {
  // The guest signs the wording that they began to read, even if a manager changes it meanwhile.
  const [template] = useState(props.template);
  const [answers, setAnswers] = useState<GivenAnswers>({});
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const [stage, setStage] = useState<'filling' | 'tried' | 'signed'>('filling');
  const { sign, storePdf } = useFormSigning();
  const signing = useTask();
  const printing = useTask();
  const unanswered = missingFields(template.fields, answers, strokes.length > 0);
  const missing = stage === 'tried' ? unanswered : [];
  const failure = missing.length > 0 ? stillNeeded(missing) : signing.failure;
  useScreenAwake();

  async function submit(): Promise<void> {
    setStage('tried');
    if (unanswered.length > 0) return;
    const submission = await sign({ ...props, template, answers, strokes });
    setStage('signed');
    void printing.run(() => storePdf(submission, props.guest.name, strokes));
  }

  if (stage === 'signed') {
    return (
      <Screen
        guestFacing
        title={template.title}
        subtitle={props.guest.name}
        footer={<StaffExit variant="outline" label="Staff: hold to continue" />}
      >
        <EmptyState
          icon="checkmark-circle"
          tone="good"
          message="Thank you"
          hint="Please hand this device back to our staff."
        />
        <Notice
          tone="warn"
          message={
            printing.failure &&
            `The form is saved, but its PDF is not: ${printing.failure}. Staff can make it from the guest's profile.`
          }
        />
      </Screen>
    );
  }

  return (
    <Screen
      guestFacing
      title={template.title}
      subtitle={props.guest.name}
      actions={<StaffExit compact variant="onDark" label="Staff" />}
      footer={
        <SaveBar
          label="Submit"
          form={{ ...signing, failure, submit: () => void signing.run(submit) }}
        />
      }
    >
      {template.wording !== '' && (
        <Card>
          <Text>{template.wording}</Text>
        </Card>
      )}
      <Card>
        {template.fields.map((field) => (
          <AnswerField
            key={field.key}
            field={field}
            answer={answers[field.key]}
            onAnswer={(answer) => setAnswers((given) => ({ ...given, [field.key]: answer }))}
            strokes={strokes}
            onSign={setStrokes}
            isMissing={missing.includes(field)}
          />
        ))}
      </Card>
    </Screen>
  );
}

export function FormFillScreen({ route }: ScreenProps<'FormFill'>): ReactElement {
  const { templateId, guestId, appointmentId } = route.params;
  const templates = useRead('listFormTemplates', {});
  const guest = useGuest(guestId);
  const direct = useRead(
    'getAppointment',
    appointmentId ? { params: { id: appointmentId } } : null,
  );
  // A provider cannot open a colleague's appointment, but finds it in the guest's history.
  const isColleagues = hasStatus(direct.error, 403);
  const history = useHistoryRead(isColleagues ? guestId : null);
  const appointment = direct.data ?? history.data?.items.find(({ id }) => id === appointmentId);
  const template = templates.data?.items.find(({ id }) => id === templateId);

  if (!template) return <PendingScreen title="Form" read={templates} />;
  if (!guest.data) return <PendingScreen title="Form" read={guest} />;
  if (appointmentId && !appointment)
    return <PendingScreen title="Form" read={isColleagues ? history : direct} />;
  return (
    <Filling
      template={template}
      guest={{ id: guestId, name: fullName(guest.data) }}
      appointment={appointment}
    />
  );
}
