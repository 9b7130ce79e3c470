import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/constants/theme';
import type { Unsaved } from '@/hooks/use-form';
import { useKeyboardHeight } from '@/lib/keyboard';
import { DiscardDialog } from './confirm-dialog';
import { IconButton } from './icon-button';
import { Layer } from './layer';
import { Text } from './text';

const TALL = ['100%'];
const SLIDE = { duration: 180 };
/** How much of the screen behind always stays in view. */
const TOP_GAP = 56;
const HANDLE_HEIGHT = 24;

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

function Handle(): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-t-header bg-page"
      style={{ height: HANDLE_HEIGHT }}
    >
      <View className="h-1 w-10 rounded-full bg-outline" />
    </View>
  );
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
  const { width, height } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  const insets = useSafeAreaInsets();
  const topInset = insets.top + TOP_GAP;
  const [asking, setAsking] = useState(false);
  const close = (): void => (unsaved ? setAsking(true) : onClose());

  const top = (
    <View className="gap-2 px-5 pb-2">
      <View className="-mr-2 flex-row items-center gap-2">
        <Text role="heading" aria-level={2} variant="title" className="flex-1">
          {title}
        </Text>
        <IconButton icon="close" label="Close" onPress={close} />
      </View>
      {header}
    </View>
  );

  return (
    <Layer label={title} onClose={close}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="absolute inset-0 bg-scrim"
          onPress={close}
        />
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={SLIDE}
          backgroundComponent={null}
          handleComponent={Handle}
          containerStyle={{ marginHorizontal: Math.max(0, (width - sizes.sheet) / 2) }}
          topInset={topInset}
          snapPoints={tall ? TALL : undefined}
          enableDynamicSizing={!tall}
          // Only the handle drags, so that lists, signatures and text selection keep their gestures.
          enableContentPanningGesture={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          enablePanDownToClose={!unsaved}
          keyboardBlurBehavior="restore"
          onClose={onClose}
        >
          <View className="flex-1 bg-page">
            {tall ? (
              // The sheet has no height until it is measured, and an unbounded list renders every row.
              <View
                style={{ height: height - topInset - HANDLE_HEIGHT, paddingBottom: keyboardHeight }}
              >
                {top}
                {children}
              </View>
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                {top}
                <View
                  className="gap-3 px-5"
                  style={{ paddingBottom: insets.bottom + sizes.gutter }}
                >
                  {children}
                </View>
              </BottomSheetScrollView>
            )}
          </View>
        </BottomSheet>
      </GestureHandlerRootView>
      {asking && <DiscardDialog onDiscard={onClose} onClose={() => setAsking(false)} />}
    </Layer>
  );
}
