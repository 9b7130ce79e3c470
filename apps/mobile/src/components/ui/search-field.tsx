import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { limits } from '@salon/core/limits';
import { colors } from '@/constants/theme';
import { classNames } from '@/lib/class-names';
import { BareInput } from '@/lib/text-input';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { inputStyles } from './text-field';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  value: string;
  onChange: (text: string) => void;
  /** Called for Enter. The field keeps the focus. */
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  placeholder,
  onChange,
  onSubmit,
  ...input
}: SearchFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <View
      className={classNames(
        'flex-row items-center gap-2 rounded-full border bg-card pl-4 pr-1',
        focused ? 'border-accent' : 'border-outline',
      )}
    >
      <Icon name="search" color={focused ? 'accent-deep' : 'ink-soft'} />
      <BareInput
        {...input}
        role="searchbox"
        aria-label={label}
        placeholder={placeholder ?? label}
        placeholderTextColor={colors['ink-soft']}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={limits.searchLength}
        style={inputStyles.line}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        blurOnSubmit={!onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
      {input.value !== '' && (
        <IconButton icon="close-circle" label="Clear" onPress={() => onChange('')} />
      )}
    </View>
  );
}
