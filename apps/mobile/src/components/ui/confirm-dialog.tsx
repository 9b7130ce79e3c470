import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTask } from '@/hooks/use-task';
import { Button } from './button';
import { Dialog } from './dialog';
import { Notice } from './notice';

export interface ConfirmDialogProps {
  /** The question. */
  title: string;
  /** The consequence. */
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The dialog locks while this runs, shows what it throws, and closes when it succeeds. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Not now',
    danger,
    onConfirm,
    onClose,
  } = props;
  const { busy, failure, run } = useTask();

  async function confirm(): Promise<void> {
    if (await run(onConfirm)) onClose();
  }

  return (
    <Dialog title={title} message={message} onClose={() => busy || onClose()}>
      {props.children}
      <Notice tone="bad" message={failure} />
      <View className="mt-1 flex-row flex-wrap-reverse gap-2">
        <Button
          className="grow"
          variant="outline"
          label={cancelLabel}
          disabled={busy}
          onPress={onClose}
        />
        <Button
          className="grow"
          variant={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={busy}
          onPress={confirm}
        />
      </View>
    </Dialog>
  );
}

interface DiscardDialogProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ onDiscard, onClose }: DiscardDialogProps): ReactElement {
  return (
    <ConfirmDialog
      danger
      title="Discard your changes?"
      message="What you entered has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
