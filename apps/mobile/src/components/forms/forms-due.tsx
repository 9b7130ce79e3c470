import type { ReactElement } from 'react';
import type { Appointment } from '@salon/core/contract/appointments';
import type { FormTemplate } from '@salon/core/contract/forms';
import { isOpen } from '@salon/core/scheduling/status';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionTitle } from '@/components/ui/section-title';
import { useRead } from '@/hooks/use-read';
import { useAppNavigation } from '@/navigation/params';

interface PendingFormRowProps {
  template: FormTemplate;
  guestId: string;
  appointmentId?: string;
  subtitle: string;
}

export function PendingFormRow({
  template,
  guestId,
  appointmentId,
  subtitle,
}: PendingFormRowProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="clipboard-outline"
      title={template.title}
      subtitle={subtitle}
      badge={<Badge label="Pending" tone="warn" />}
      onPress={() =>
        navigation.navigate('FormFill', {
          templateId: template.id,
          guestId,
          ...(appointmentId && { appointmentId }),
        })
      }
    />
  );
}

export function FormsDue({ appointment }: { appointment: Appointment }): ReactElement | null {
  const templates = useRead('listFormTemplates', {}).data?.items ?? [];
  const due = appointment.formsDue.flatMap(
    (id) => templates.find((template) => template.id === id) ?? [],
  );
  if (due.length === 0 || !isOpen(appointment)) return null;
  return (
    <>
      <SectionTitle title="Forms due" />
      <RowGroup>
        {due.map((template) => (
          <PendingFormRow
            key={template.id}
            template={template}
            guestId={appointment.guestId}
            appointmentId={appointment.id}
            subtitle="For the guest to fill in"
          />
        ))}
      </RowGroup>
    </>
  );
}
