import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classNames } from '@/lib/class-names';
import { FieldFrame, type InputProps } from './field-frame';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touch } from './touch';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second, quieter line. */
  detail?: string;
  icon?: IconName;
  disabled?: boolean;
}

interface ChipProps extends Omit<Option<unknown>, 'value'> {
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  /** Less padding, for a chip that is stretched anyway. */
  tight?: boolean;
  className?: string;
  onPress: () => void;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, detail, icon, disabled, selected = false, role = 'button' } = props;
  const color = selected ? 'card' : 'ink';
  return (
    <Touch
      label={detail ? `${label}, ${detail}` : label}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={props.onPress}
      className={classNames(
        'min-h-target min-w-target max-w-full flex-row items-center justify-center gap-1.5 rounded-header border py-1',
        props.tight ? 'px-2' : 'px-3.5',
        selected ? 'border-ink bg-ink' : 'border-outline bg-card',
        disabled && 'opacity-40',
        props.className,
      )}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <View className="shrink items-center">
        <Text variant="label" color={color}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color={selected ? 'ink-pale' : 'ink-soft'}>
            {detail}
          </Text>
        ) : null}
      </View>
    </Touch>
  );
}

interface ChoiceProps<Value> extends InputProps<Value | null, Value> {
  options: readonly Option<Value>[];
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  /** Stretches the chips across the row, as segments. */
  fill?: boolean;
}

const SEGMENTS_IN_A_ROW = 4;

/** One of a few options, all in view. */
export function Choice<Value extends string | number>(props: ChoiceProps<Value>): ReactElement {
  const { label, value, onChange, options, hideLabel, fill, error, hint } = props;
  return (
    <FieldFrame label={hideLabel ? undefined : label} error={error} hint={hint}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map(({ value: own, ...option }) => (
          <Chip
            key={own}
            {...option}
            role="radio"
            selected={own === value}
            tight={fill && options.length <= SEGMENTS_IN_A_ROW}
            className={fill ? 'grow' : undefined}
            onPress={() => onChange(own)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

interface MultiChoiceProps<Value> extends InputProps<Value[]> {
  options: readonly Option<Value>[];
}

/** Any number of a few options. */
export function MultiChoice<Value extends string | number>(
  props: MultiChoiceProps<Value>,
): ReactElement {
  const { label, value, onChange, options, error, hint } = props;
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-2">
        {options.map(({ value: own, ...option }) => {
          const selected = value.includes(own);
          return (
            <Chip
              key={own}
              {...option}
              role="checkbox"
              icon={selected ? 'checkmark' : option.icon}
              selected={selected}
              onPress={() => onChange(selected ? value.filter((v) => v !== own) : [...value, own])}
            />
          );
        })}
      </View>
    </FieldFrame>
  );
}
