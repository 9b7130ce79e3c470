import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { classNames } from '@/lib/class-names';
import { Text } from './text';

/** What every input takes, so that `FormField` can drive any of them. */
export interface InputProps<Value, Chosen = Value> {
  label: string;
  value: Value;
  onChange: (value: Chosen) => void;
  error?: string;
  hint?: string;
}

interface FieldFrameProps {
  label?: string;
  error?: string;
  hint?: string;
  /** The id of the error or hint, for the input's `aria-describedby`. */
  noteId?: string;
  children: ReactNode;
}

/** A label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  error,
  hint,
  noteId,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View className="gap-1.5">
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text id={noteId} role="alert" aria-live="polite" variant="secondary" color="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text id={noteId} variant="secondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The classes of an input's outlined box. */
export function fieldBox(error: string | undefined, focused = false): string {
  const resting = error ? 'border-bad' : 'border-outline';
  return classNames(
    'min-h-field flex-row items-center gap-2 rounded-field bg-card',
    // The thicker border takes its pixel from the padding, so that the text holds still.
    focused ? 'border-2 px-[11px]' : 'border px-3',
    focused && !error ? 'border-ink' : resting,
  );
}
