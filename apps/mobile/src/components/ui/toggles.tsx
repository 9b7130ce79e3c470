import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classNames } from '@/lib/class-names';
import { FieldFrame, type InputProps } from './field-frame';
import { Icon } from './icon';
import { Text } from './text';
import { Touch } from './touch';

interface ToggleProps extends InputProps<boolean> {
  disabled?: boolean;
}

function ToggleRow(
  props: ToggleProps & { role: 'checkbox' | 'switch'; children: ReactElement },
): ReactElement {
  const { label, value, onChange, error, hint, disabled, role, children } = props;
  return (
    <FieldFrame error={error}>
      <Touch
        label={label}
        role={role}
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className={classNames(
          'min-h-target items-center gap-3',
          role === 'switch' ? 'flex-row-reverse' : 'flex-row',
          disabled && 'opacity-50',
        )}
      >
        {children}
        <View className="flex-1">
          <Text variant={role === 'switch' ? 'strong' : 'body'}>{label}</Text>
          {hint ? <Text variant="secondary">{hint}</Text> : null}
        </View>
      </Touch>
    </FieldFrame>
  );
}

export function Checkbox(props: ToggleProps): ReactElement {
  return (
    <ToggleRow {...props} role="checkbox">
      <Icon
        name={props.value ? 'checkbox' : 'square-outline'}
        size={28}
        color={props.value ? 'accent-deep' : 'outline'}
      />
    </ToggleRow>
  );
}

/** The whole row is the switch, so it is easy to hit and is read out once. */
export function SwitchRow(props: ToggleProps): ReactElement {
  return (
    <ToggleRow {...props} role="switch">
      <View
        className={classNames(
          'w-[52px] rounded-full p-[3px]',
          props.value ? 'items-end bg-accent-deep' : 'items-start bg-outline',
        )}
      >
        <View className="h-[26px] w-[26px] items-center justify-center rounded-full bg-card">
          {props.value && <Icon name="checkmark" size={16} color="accent-deep" />}
        </View>
      </View>
    </ToggleRow>
  );
}
