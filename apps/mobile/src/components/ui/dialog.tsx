import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardClear } from '@/lib/keyboard';
import { Layer } from './layer';
import { Text } from './text';

interface DialogProps {
  title: string;
  message?: string;
  /** Called for Escape and Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** Open for as long as it is rendered: `{asking && <Dialog … />}`. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactElement {
  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardClear>
        <ScrollView
          className="bg-scrim"
          contentContainerClassName="grow items-center justify-center px-5 py-12"
          keyboardShouldPersistTaps="handled"
        >
          <View className="w-full max-w-[420px] gap-3 rounded-dialog bg-card p-5">
            <Text role="heading" aria-level={2} variant="title">
              {title}
            </Text>
            {message ? <Text color="ink-soft">{message}</Text> : null}
            {children}
          </View>
        </ScrollView>
      </KeyboardClear>
    </Layer>
  );
}
