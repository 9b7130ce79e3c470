import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/constants/theme';
import type { Unsaved } from '@/hooks/use-form';
import { useSecondFrame } from '@/hooks/use-second-frame';
import { GestureRoot } from '@/lib/gesture-root';
import { pinnedText } from '@/lib/large-text';
import { SheetPanel } from '@/lib/sheet-panel';
import { DiscardDialog } from './confirm-dialog';
import { IconButton } from './icon-button';
import { Layer } from './layer';
import { Text } from './text';

/** How much of the screen behind always stays in view. */
const TOP_GAP = 56;

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Full height, for a `List`. Otherwise the sheet fits its content, pads it and scrolls. */
  tall?: boolean;
  /** Goes under the title, such as a `SearchField`. */
  header?: ReactNode;
  /** Asks before closing. */
  unsaved?: Unsaved;
  children: ReactNode;
}

/** Open for as long as it is rendered: `{open && <Sheet … />}`. */
export function Sheet({
  title,
  onClose,
  tall,
  header,
  unsaved,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [asking, setAsking] = useState(false);
  const filled = useSecondFrame();
  const close = (): void => (unsaved ? setAsking(true) : onClose());

  const top = (
    <View className="gap-2 px-5 pb-2">
      <View className="-mr-2 flex-row items-center gap-2">
        <Text role="heading" aria-level={2} variant="title" className="flex-1" {...pinnedText()}>
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={close} />
      </View>
      {header}
    </View>
  );

  return (
    <Layer label={title} onClose={close}>
      <GestureRoot style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          role="none"
          tabIndex={-1}
          className="absolute inset-0 bg-scrim"
          onPress={close}
        />
        <SheetPanel
          tall={tall}
          topInset={insets.top + TOP_GAP}
          dismissible={!unsaved}
          onDismiss={onClose}
        >
          {top}
          {tall ? (
            filled && children
          ) : (
            <View className="gap-3 px-5" style={{ paddingBottom: insets.bottom + sizes.gutter }}>
              {children}
            </View>
          )}
        </SheetPanel>
      </GestureRoot>
      {asking && <DiscardDialog onDiscard={onClose} onClose={() => setAsking(false)} />}
    </Layer>
  );
}
