import { useId, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { BareInput, type BareInputProps } from '@/lib/text-input';
import { growingSize } from '@/lib/text-scale';
import { fieldBox, FieldFrame, type InputProps } from './field-frame';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

export const inputStyles = StyleSheet.create({
  line: { flex: 1, minWidth: 0, minHeight: 48, fontSize: growingSize(16), color: colors.ink },
  lines: { minHeight: 104, paddingVertical: 12, textAlignVertical: 'top' },
});

/** The keypad and typing aids for each kind of text. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  code: { autoCapitalize: 'none', autoCorrect: false },
  password: { autoCapitalize: 'none', autoCorrect: false },
  count: { inputMode: 'numeric', selectTextOnFocus: true },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
} as const satisfies Record<string, BareInputProps>;

export interface TextFieldProps
  extends InputProps<string>, Omit<BareInputProps, 'value' | 'onChange' | 'onChangeText'> {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, onChange, error, hint, kind = 'text', icon, prefix, suffix, ...input } = props;
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const noteId = useId();

  return (
    <FieldFrame label={label} error={error} hint={hint} noteId={noteId}>
      <View className={fieldBox(error, focused)}>
        {icon && <Icon name={icon} />}
        {prefix ? <Text color="ink-soft">{prefix}</Text> : null}
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          autoComplete="off"
          placeholderTextColor={colors['ink-soft']}
          secureTextEntry={kind === 'password' && !revealed}
          {...KINDS[kind]}
          {...input}
          style={[inputStyles.line, input.multiline && inputStyles.lines]}
          onChangeText={onChange}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {suffix ? <Text color="ink-soft">{suffix}</Text> : null}
        {kind === 'password' && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
