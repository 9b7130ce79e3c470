import { useState, type ReactElement } from 'react';
import type { FormSubmission } from '@salon/core/contract/forms';
import { isOpen } from '@salon/core/scheduling/status';
import { formatDateTime } from '@salon/core/time/display';
import { daySpan } from '@salon/core/time/zone';
import { WaitingMark } from '@/components/offline/waiting-mark';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { RowSection } from '@/components/ui/row-section';
import { OptionSheet } from '@/components/ui/select';
import { useWorkplace } from '@/context/workplace';
import { useHistoryRead } from '@/hooks/use-appointments';
import { useToday } from '@/hooks/use-now';
import { usePagedRead, useRead } from '@/hooks/use-read';
import { useAppNavigation } from '@/navigation/params';
import { PendingFormRow } from './forms-due';

function SignedFormRow({ form }: { form: FormSubmission }): ReactElement {
  const navigation = useAppNavigation();
  const { timezone } = useWorkplace().center;
  return (
    <ListRow
      icon="document-text-outline"
      title={form.title}
      subtitle={formatDateTime(form.signedAt, timezone)}
      badge={<Badge label="Signed" tone="good" />}
      onPress={() => navigation.navigate('SignedForm', { submissionId: form.id })}
    >
      <WaitingMark entity="formSubmission" id={form.id} />
    </ListRow>
  );
}

/** A guest's signed forms, and those pending: intake, and the consents for their next appointment. */
export function GuestForms({ guestId }: { guestId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { timezone } = useWorkplace().center;
  const signed = usePagedRead('listGuestForms', { params: { id: guestId }, query: {} });
  const dayStart = daySpan(useToday(), timezone).start;
  // A booking that nobody closed stays open, however long ago it was.
  const next = useHistoryRead(guestId).data?.items.findLast(
    (appointment) => isOpen(appointment) && appointment.end > dayStart,
  );
  const templates =
    useRead('listFormTemplates', {}).data?.items.filter(({ active }) => active) ?? [];
  const [choosing, setChoosing] = useState(false);

  const isWholeList = signed.data?.nextCursor === null && !signed.partial;
  const pending = templates.filter(({ id, kind }) =>
    kind === 'intake' && isWholeList
      ? !signed.data?.items.some(({ templateId }) => templateId === id)
      : next?.formsDue.includes(id),
  );

  function fillIn(templateId: string): void {
    const dueFor = next?.formsDue.includes(templateId) && { appointmentId: next.id };
    navigation.navigate('FormFill', { templateId, guestId, ...dueFor });
  }

  return (
    <>
      <RowSection
        title="Forms"
        action={
          <Button
            compact
            variant="quiet"
            icon="add"
            label="Fill in a form"
            className="-my-2.5 -mr-3"
            onPress={() => setChoosing(true)}
          />
        }
        read={signed}
        empty="No signed forms"
        renderRow={(form) => <SignedFormRow key={form.id} form={form} />}
        pinnedRows={pending.map((template) => (
          <PendingFormRow
            key={template.id}
            template={template}
            guestId={guestId}
            appointmentId={next?.id}
            subtitle={
              next
                ? `For ${formatDateTime(next.start, timezone, 'short')}`
                : 'Before the first treatment'
            }
          />
        ))}
      />
      {choosing && (
        <OptionSheet
          title="Which form?"
          options={templates.map(({ id, title }) => ({ value: id, label: title }))}
          onChange={fillIn}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
