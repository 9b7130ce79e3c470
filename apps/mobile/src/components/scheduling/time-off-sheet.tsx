import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { availabilityRoutes } from '@salon/core/contract/availability';
import { localDate } from '@salon/core/contract/fields';
import { limits } from '@salon/core/limits';
import { later, overlaps } from '@salon/core/scheduling/spans';
import { isOpen } from '@salon/core/scheduling/status';
import { formatDateTime } from '@salon/core/time/display';
import { instantAt, type Span } from '@salon/core/time/zone';
import { DateField } from '@/components/ui/date-field';
import { FieldPair } from '@/components/ui/field-pair';
import { FormField } from '@/components/ui/form-field';
import { Notice } from '@/components/ui/notice';
import { SaveBar } from '@/components/ui/save-bar';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { SwitchRow } from '@/components/ui/toggles';
import { useWorkplace } from '@/context/workplace';
import { useForm } from '@/hooks/use-form';
import { useToday } from '@/hooks/use-now';
import { useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';
import { newId } from '@/lib/ids';
import { plural } from '@/lib/plural';
import { ClockRange, DAY_MINUTES } from './clock-range';

const BOOKINGS_NAMED = 3;

const schema = z.object({
  label: availabilityRoutes.addTimeOff.body.shape.label.unwrap(),
  from: localDate,
  to: localDate,
  allDay: z.boolean(),
  times: z.object({ fromMinute: z.number(), toMinute: z.number() }),
});

function spanOf(
  { from, to, allDay, times }: Omit<z.infer<typeof schema>, 'label'>,
  zone: string,
): Span {
  return {
    start: instantAt({ date: from, minute: allDay ? 0 : times.fromMinute }, zone),
    end: instantAt({ date: later(from, to), minute: allDay ? DAY_MINUTES : times.toMinute }, zone),
  };
}

interface TimeOffSheetProps {
  providerId: string;
  onClose: () => void;
}

export function TimeOffSheet({ providerId, onClose }: TimeOffSheetProps): ReactElement {
  const { timezone } = useWorkplace().center;
  const { write } = useWrite();
  const today = useToday();
  const [id] = useState(newId);
  const params = { id: providerId };
  const form = useForm({
    schema,
    initial: {
      label: '',
      from: today,
      to: today,
      allDay: true,
      times: { fromMinute: 12 * 60, toMinute: 13 * 60 },
    },
    async onSubmit({ label, ...when }) {
      await write('addTimeOff', { params, body: { id, label, ...spanOf(when, timezone) } });
      onClose();
    },
  });
  const [from, typedTo, allDay, times] = useWatch({
    control: form.control,
    name: ['from', 'to', 'allDay', 'times'],
  });
  const to = later(from, typedTo);
  const span = spanOf({ from, to, allDay, times }, timezone);
  const query = { from, to, limit: limits.pageSize };
  const booked = (useRead('listProviderAppointments', { params, query }).data?.items ?? []).filter(
    (row) => isOpen(row) && overlaps(row, span),
  );
  const named = booked
    .slice(0, BOOKINGS_NAMED)
    .map((row) => `${row.guestName}, ${formatDateTime(row.start, timezone, 'short')}`);
  const unnamed = booked.length - named.length;

  return (
    <Sheet title="Add time off" unsaved={form.unsaved} onClose={onClose}>
      <FormField
        form={form}
        name="label"
        as={TextField}
        label="Reason (optional)"
        placeholder="Holiday, training, doctor"
      />
      <FieldPair>
        <FormField form={form} name="from" as={DateField} label="First day" />
        <DateField
          label="Last day"
          min={from}
          value={to}
          onChange={(date) => form.setValue('to', date, { shouldDirty: true })}
        />
      </FieldPair>
      <FormField form={form} name="allDay" as={SwitchRow} label="All day" />
      {!allDay && (
        <FormField
          form={form}
          name="times"
          as={ClockRange}
          labels={['From', 'To']}
          overnight={to > from}
        />
      )}
      {booked.length > 0 && (
        <Notice
          tone="warn"
          title={`${booked.length} ${plural(booked.length, 'appointment')} to move or cancel`}
          message={[...named, ...(unnamed > 0 ? [`and ${unnamed} more`] : [])].join('\n')}
        />
      )}
      <SaveBar form={form} />
    </Sheet>
  );
}
