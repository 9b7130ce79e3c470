import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { localDate } from '@salon/core/contract/fields';
import type { DatePickerProps } from './date-picker';

/** The browser's date input, laid over the content. It shows itself to someone who types. */
export function DatePicker(props: DatePickerProps): ReactElement {
  const { label, value, onChange, min, max, className, children } = props;
  // A year passes through 0001, 0019 and 0198 on its way to 1984.
  const [typed, setTyped] = useState<string | null>(null);

  return (
    <View className={className}>
      {children}
      <input
        type="date"
        aria-label={label}
        value={typed ?? value ?? ''}
        min={min}
        max={max ?? '2199-12-31'}
        className="absolute inset-0 h-full w-full cursor-pointer rounded-field bg-card px-3 font-sans text-base text-ink opacity-0 focus-visible:opacity-100"
        onMouseDown={(event) => event.preventDefault()}
        onClick={(event) => event.currentTarget.showPicker()}
        onBlur={() => setTyped(null)}
        onChange={({ target }) => {
          const whole = localDate.safeParse(target.value).success && target.validity.valid;
          setTyped(whole ? null : target.value);
          if (whole) onChange(target.value);
        }}
      />
    </View>
  );
}
