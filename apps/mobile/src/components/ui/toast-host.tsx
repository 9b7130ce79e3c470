import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows, tones } from '@/constants/theme';
import { pinnedText } from '@/lib/large-text';
import { Button } from './button';
import { Icon } from './icon';
import { toneIcons } from './notice';
import { Text } from './text';
import { showFailure, type Toast } from './toast';

const BRIEF_MS = 3_500;
const LONG_MS = 8_000;

// gluestack hands its wrappers the props of an animation library. These take none of them.
function Plain({ children }: { children: ReactNode }): ReactNode {
  return children;
}
const useToaster = createToastHook(Plain, Plain);

function ToastCard({
  message,
  tone,
  action,
  onClose,
}: Toast & { onClose: () => void }): ReactElement {
  function act(): void {
    onClose();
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
        <Text variant="label" className="shrink" {...pinnedText()}>
          {message}
        </Text>
      </View>
      {action && <Button compact variant="tinted" label={action.label} onPress={act} />}
    </View>
  );
}

function Toaster({ toast }: { toast: Toast }): null {
  const toaster = useToaster();
  const show = useEffectEvent((next: Toast) => {
    toaster.closeAll();
    toaster.show({
      placement: 'top',
      duration: next.action || next.tone === 'bad' ? LONG_MS : BRIEF_MS,
      render: () => <ToastCard {...next} onClose={toaster.closeAll} />,
    });
  });
  useEffect(() => show(toast), [toast]);
  return null;
}

/** Shows a toast over whatever comes before it, each time that it is given another. */
export function ToastHost({ toast }: { toast: Toast }): ReactElement {
  return (
    // In a browser, the library's wrappers would take the taps that are meant for the header.
    <View pointerEvents="box-none" className="absolute inset-0 web:[&_div]:!pointer-events-none">
      <OverlayProvider>
        <ToastProvider>
          <Toaster toast={toast} />
        </ToastProvider>
      </OverlayProvider>
    </View>
  );
}
