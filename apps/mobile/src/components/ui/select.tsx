import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { nameMatches } from '@salon/core/text/fold';
import { classNames } from '@/lib/class-names';
import type { Option } from './chips';
import { EmptyState } from './empty-state';
import { fieldBox, FieldFrame, type InputProps } from './field-frame';
import { Icon, type IconName } from './icon';
import { List } from './list';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { Text } from './text';
import { Touch } from './touch';

/** A longer list than this gets a search field. */
const SHORT_LIST = 8;
/** A long list opens with the chosen option in view, under this many others. */
const ROWS_ABOVE = 4;

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A list to choose from, in a sheet that closes on a choice. */
export function OptionSheet<Value extends string | number | null>(
  props: OptionSheetProps<Value>,
): ReactElement {
  const { title, options, value, onChange, onClose } = props;
  const [query, setQuery] = useState('');

  const row = (option: Option<Value>): ReactElement => (
    <OptionRow
      key={String(option.value)}
      option={option}
      selected={option.value === value}
      onPress={() => {
        onClose();
        onChange(option.value);
      }}
    />
  );

  if (options.length <= SHORT_LIST) {
    return (
      <Sheet title={title} onClose={onClose}>
        <View className="gap-2">{options.map(row)}</View>
        {options.length === 0 && (
          <EmptyState icon="list-outline" message="Nothing to choose from" />
        )}
      </Sheet>
    );
  }
  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      header={<SearchField label="Search" value={query} onChange={setQuery} />}
    >
      <List
        items={options.filter(({ label, detail = '' }) => nameMatches(`${label} ${detail}`, query))}
        keyOf={(option) => String(option.value)}
        renderItem={row}
        topKey={query}
        startIndex={Math.max(0, options.findIndex((option) => option.value === value) - ROWS_ABOVE)}
        empty={<EmptyState icon="search" message="Nothing matches" />}
      />
    </Sheet>
  );
}

interface OptionRowProps {
  option: Option<unknown>;
  selected: boolean;
  onPress: () => void;
}

function OptionRow({ option, selected, onPress }: OptionRowProps): ReactElement {
  const { label, detail, icon, disabled } = option;
  return (
    <Touch
      label={detail ? `${label}, ${detail}` : label}
      role="radio"
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      className={classNames(
        'min-h-field flex-row items-center gap-3 rounded-card px-4 py-2',
        selected ? 'bg-accent-tint' : 'bg-card',
        disabled && 'opacity-50',
      )}
    >
      {icon && <Icon name={icon} />}
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {detail ? <Text variant="secondary">{detail}</Text> : null}
      </View>
      {selected && <Icon name="checkmark-circle" size={22} color="accent-deep" />}
    </Touch>
  );
}

interface PickerFieldProps {
  label: string;
  /** What has been chosen, in words. */
  chosen: string | undefined;
  placeholder?: string;
  icon?: IconName;
  error?: string;
  hint?: string;
  disabled?: boolean;
  onPress: () => void;
}

/** A field that opens a sheet. It is read out as "Service: Blow-dry". */
export function PickerField(props: PickerFieldProps): ReactElement {
  const { label, chosen, placeholder = 'Choose', icon, error, hint, disabled, onPress } = props;
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <Touch
        label={`${label}: ${chosen ?? placeholder}`}
        disabled={disabled}
        onPress={onPress}
        className={classNames(fieldBox(error), disabled && 'opacity-50')}
      >
        {icon && <Icon name={icon} />}
        <Text color={chosen ? 'ink' : 'ink-soft'} className="flex-1 py-2">
          {chosen ?? placeholder}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touch>
    </FieldFrame>
  );
}

interface SelectProps<Value>
  extends
    InputProps<Value | null, Value>,
    Pick<PickerFieldProps, 'placeholder' | 'icon' | 'disabled'> {
  options: readonly Option<Value>[];
}

export function Select<Value extends string | number | null>(
  props: SelectProps<Value>,
): ReactElement {
  const { value, onChange, options, ...field } = props;
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerField {...field} chosen={chosen?.label} onPress={() => setOpen(true)} />
      {open && (
        <OptionSheet
          title={field.label}
          options={options}
          value={chosen?.value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
