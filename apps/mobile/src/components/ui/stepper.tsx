import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classNames } from '@/lib/class-names';
import { IconButton } from './icon-button';
import { Text } from './text';

interface StepperProps {
  /** Names the buttons: "quantity" gives "Decrease quantity" and "Increase quantity". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  /** Shown in place of the bare number: "4 weeks". */
  valueText?: string;
  disabled?: boolean;
}

export function Stepper(props: StepperProps): ReactElement {
  const { label, value, onChange, min, max, valueText, disabled } = props;
  return (
    <View role="group" aria-label={label} className="flex-row items-center gap-1">
      <IconButton
        icon="remove"
        variant="tinted"
        label={`Decrease ${label}`}
        disabled={disabled || value <= min}
        onPress={() => onChange(Math.max(min, value - 1))}
      />
      <Text
        aria-live="polite"
        variant="strong"
        className={classNames('px-1 text-center', valueText ? 'min-w-20' : 'min-w-8')}
      >
        {valueText ?? value}
      </Text>
      <IconButton
        icon="add"
        variant="tinted"
        label={`Increase ${label}`}
        disabled={disabled || value >= max}
        onPress={() => onChange(Math.min(max, value + 1))}
      />
    </View>
  );
}
