import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import type { LocalDate } from '@salon/core/time/calendar';
import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { Touch } from '@/components/ui/touch';
import { colors } from '@/constants/theme';

export interface DatePickerProps {
  label: string;
  value: LocalDate | null;
  onChange: (date: LocalDate) => void;
  min?: LocalDate;
  max?: LocalDate;
  className?: string;
  /** What shows while the picker is closed. */
  children: ReactNode;
}

// The system pickers speak in moments of the device's zone. Noon is on the same date whatever
// the clocks do that night.
const noonOf = (date: LocalDate): Date => parseISO(`${date}T12:00`);
const dateOf = (moment: Date): LocalDate => format(moment, 'yyyy-MM-dd');

/** Opens the system's date picker when its content is tapped. */
export function DatePicker(props: DatePickerProps): ReactElement {
  const { label, value, onChange, min, max, className, children } = props;
  const [draft, setDraft] = useState<Date | null>(null);
  const range = {
    minimumDate: min ? noonOf(min) : undefined,
    maximumDate: max ? noonOf(max) : undefined,
  };

  function open(): void {
    const start = value ? noonOf(value) : new Date();
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      ...range,
      value: start,
      onValueChange: (_, moment) => onChange(dateOf(moment)),
    });
  }

  return (
    <>
      <Touch label={label} aria-valuetext={value ?? ''} className={className} onPress={open}>
        {children}
      </Touch>
      {draft && (
        <Dialog title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            {...range}
            value={draft}
            display="inline"
            themeVariant="light"
            accentColor={colors['accent-deep']}
            style={{ alignSelf: 'center' }}
            onValueChange={(_, moment) => setDraft(moment)}
          />
          <Button
            label="Done"
            onPress={() => {
              setDraft(null);
              onChange(dateOf(draft));
            }}
          />
          <Button label="Cancel" variant="quiet" onPress={() => setDraft(null)} />
        </Dialog>
      )}
    </>
  );
}
