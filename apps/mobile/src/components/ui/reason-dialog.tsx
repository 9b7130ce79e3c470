import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { reason as reasonRule } from '@salon/core/contract/fields';
import { malformed } from '@salon/core/refusal';
import { Chip } from './chips';
import { ConfirmDialog, type ConfirmDialogProps } from './confirm-dialog';
import { TextField } from './text-field';

interface ReasonDialogProps extends Omit<ConfirmDialogProps, 'onConfirm'> {
  /** Common reasons, one tap each. */
  suggestions?: readonly string[];
  onConfirm: (reason: string) => unknown;
}

/** A confirmation that needs a reason. */
export function ReasonDialog({
  suggestions = [],
  onConfirm,
  children,
  ...dialog
}: ReasonDialogProps): ReactElement {
  const [text, setText] = useState('');

  function confirm(): unknown {
    const reason = reasonRule.safeParse(text);
    if (!reason.success)
      throw malformed(reason.error.issues.map((issue) => issue.message).join('. '));
    return onConfirm(reason.data);
  }

  return (
    <ConfirmDialog danger {...dialog} onConfirm={confirm}>
      {children}
      {suggestions.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {suggestions.map((label) => (
            <Chip
              key={label}
              label={label}
              selected={label === text}
              onPress={() => setText(label)}
            />
          ))}
        </View>
      )}
      <TextField label="Reason" value={text} onChange={setText} />
    </ConfirmDialog>
  );
}
