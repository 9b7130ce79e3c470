import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { LocalDate } from '@salon/core/time/calendar';
import { formatDate, type DateStyle } from '@salon/core/time/display';
import { DatePicker } from '@/lib/date-picker';
import { fieldBox, FieldFrame, type InputProps } from './field-frame';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

interface DateFieldProps extends InputProps<LocalDate | null, LocalDate> {
  min?: LocalDate;
  max?: LocalDate;
  dateStyle?: DateStyle;
  /** Adds a button that empties the field. */
  onClear?: () => void;
}

export function DateField({
  error,
  hint,
  dateStyle,
  onClear,
  ...picker
}: DateFieldProps): ReactElement {
  const { label, value } = picker;
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View className="flex-row items-center gap-1">
        <DatePicker {...picker} className={`flex-1 ${fieldBox(error)}`}>
          <Icon name="calendar-outline" />
          <Text color={value ? 'ink' : 'ink-soft'} className="flex-1">
            {value ? formatDate(value, dateStyle) : 'Choose a date'}
          </Text>
        </DatePicker>
        {onClear && value ? (
          <IconButton icon="close-circle" label="Clear date" onPress={onClear} />
        ) : null}
      </View>
    </FieldFrame>
  );
}
