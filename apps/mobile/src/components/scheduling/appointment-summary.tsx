import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import type { Appointment } from '@salon/core/contract/appointments';
import { notes } from '@salon/core/contract/fields';
import { isOpen } from '@salon/core/scheduling/status';
import { minutesBetween } from '@salon/core/time/calendar';
import { formatDuration, formatTimeSpan } from '@salon/core/time/display';
import { Button } from '@/components/ui/button';
import { Card, Divider } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import { Icon, type IconName } from '@/components/ui/icon';
import { SaveBar } from '@/components/ui/save-bar';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { showFailure } from '@/components/ui/toast';
import { useAppointmentEdits } from '@/hooks/use-appointment-edits';
import { useCenterZone } from '@/hooks/use-center-zone';
import { useForm } from '@/hooks/use-form';
import { useOffer, type CenterOffer } from '@/hooks/use-offer';
import { AppointmentBadges } from './appointment-row';
import { ServiceSheet } from './service-fields';

const notesSchema = z.object({ notes });

interface EditorProps {
  appointment: Appointment;
  onClose: () => void;
}

function NotesSheet({ appointment, onClose }: EditorProps): ReactElement {
  const { edit } = useAppointmentEdits();
  const [original] = useState(appointment);
  const form = useForm({
    schema: notesSchema,
    initial: { notes: original.notes },
    onSubmit: (values) => edit(original, values).then(onClose),
  });
  return (
    <Sheet title="Appointment notes" unsaved={form.unsaved} onClose={onClose}>
      <FormField form={form} name="notes" as={TextField} label="Notes" multiline autoFocus />
      <SaveBar form={form} />
    </Sheet>
  );
}

function ChangeService({
  appointment,
  ...sheet
}: EditorProps & { offer: CenterOffer }): ReactElement {
  const { changeService } = useAppointmentEdits();
  return (
    <ServiceSheet
      {...sheet}
      title="Change service"
      value={appointment.serviceId}
      onPick={(service) => void changeService(appointment, service).catch(showFailure)}
    />
  );
}

function Fact({ icon, children }: { icon: IconName; children: string }): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      <View className="pt-0.5">
        <Icon name={icon} size={18} />
      </View>
      <Text className="flex-1">{children}</Text>
    </View>
  );
}

/** What is booked, when and with whom. */
export function AppointmentSummary({ appointment }: { appointment: Appointment }): ReactElement {
  const zone = useCenterZone(appointment.centerId);
  const offer = useOffer().data;
  const [editing, setEditing] = useState<'service' | 'notes' | null>(null);
  const length = formatDuration(minutesBetween(appointment.start, appointment.end));
  const canChangeService =
    isOpen(appointment) &&
    appointment.kind !== 'extra_time' &&
    appointment.centerId === offer?.center.id;
  const editor = { appointment, onClose: () => setEditing(null) };

  return (
    <Card className="pb-1">
      <View>
        <Text role="heading" aria-level={2} variant="title">
          {appointment.serviceName}
        </Text>
        <AppointmentBadges appointment={appointment} />
      </View>
      <View className="gap-1.5">
        <Fact icon="time-outline">{`${formatTimeSpan(appointment, zone)} · ${length}`}</Fact>
        <Fact icon="person-outline">{appointment.providerName}</Fact>
        {appointment.notes ? <Fact icon="chatbox-outline">{appointment.notes}</Fact> : null}
      </View>
      <View className="gap-1">
        <Divider />
        <View className="-mx-4 flex-row flex-wrap justify-between">
          <Button
            compact
            variant="quiet"
            label={appointment.notes ? 'Edit notes' : 'Add notes'}
            onPress={() => setEditing('notes')}
          />
          {canChangeService && (
            <Button
              compact
              variant="quiet"
              label="Change service"
              onPress={() => setEditing('service')}
            />
          )}
        </View>
      </View>
      {editing === 'notes' && <NotesSheet {...editor} />}
      {editing === 'service' && offer && <ChangeService {...editor} offer={offer} />}
    </Card>
  );
}
