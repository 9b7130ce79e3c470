import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows, tones, type Tone } from '@/constants/theme';
import { messageOf } from '@/services/errors';
import { Button } from './button';
import { Icon } from './icon';
import { toneIcons } from './notice';
import { Text } from './text';

const BRIEF_MS = 3_500;
const LONG_MS = 8_000;

interface ToastOptions {
  tone?: Tone;
  /** Such as Undo. What it throws shows as another toast. */
  action?: { label: string; onPress: () => unknown };
}

// gluestack hands its wrappers the props of an animation library. These take none of them.
function Plain({ children }: { children: ReactNode }): ReactNode {
  return children;
}
const useToast = createToastHook(Plain, Plain);

let toaster: ReturnType<typeof useToast> | null = null;

/** Shows a short message in place of the last one. Works outside components too. */
export function showToast(message: string, { tone = 'good', action }: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  toaster?.closeAll();
  toaster?.show({
    placement: 'top',
    duration: action || tone === 'bad' ? LONG_MS : BRIEF_MS,
    render: () => <ToastCard message={message} tone={tone} action={action} />,
  });
}

export function showFailure(error: unknown): void {
  showToast(messageOf(error), { tone: 'bad' });
}

/** Runs an action that answers at once, and shows what it throws. */
export function reportingFailure(action: () => void): void {
  try {
    action();
  } catch (error) {
    showFailure(error);
  }
}

function ToastCard({
  message,
  tone,
  action,
}: ToastOptions & { message: string; tone: Tone }): ReactElement {
  function act(): void {
    toaster?.closeAll();
    Promise.resolve().then(action?.onPress).catch(showFailure);
  }

  // Taps pass through to the header below, except on the action.
  return (
    <View
      role="alert"
      pointerEvents="box-none"
      className="mx-3 min-h-field max-w-[480px] flex-row items-center gap-2 rounded-card bg-card py-1 pl-4 pr-1"
      style={{ marginTop: Math.max(8, useSafeAreaInsets().top / 2), boxShadow: shadows.floating }}
    >
      <View pointerEvents="none" className="shrink flex-row items-center gap-2 py-1 pr-3">
        <Icon name={toneIcons[tone]} size={22} color={tones[tone].color} />
        <Text variant="label" className="shrink">
          {message}
        </Text>
      </View>
      {action && <Button compact variant="tinted" label={action.label} onPress={act} />}
    </View>
  );
}

function ToastBridge(): null {
  const toast = useToast();
  useEffect(() => {
    toaster = toast;
  }, [toast]);
  return null;
}

export function ToastRoot({ children }: { children: ReactNode }): ReactElement {
  return (
    <OverlayProvider>
      <ToastProvider>
        <ToastBridge />
        {children}
      </ToastProvider>
    </OverlayProvider>
  );
}
