import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SheetHandle } from '@/components/ui/sheet-handle';
import { sizes } from '@/constants/theme';
import { useKeyboardHeight } from './keyboard';

const TALL = ['100%'];
const SLIDE = { duration: 180 };

export interface SheetPanelProps {
  /** Full height, and the children scroll by themselves. */
  tall?: boolean;
  topInset: number;
  /** Whether pulling the handle down closes it. */
  dismissible: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** The part of a `Sheet` that slides up from the bottom. */
export function SheetPanel(props: SheetPanelProps): ReactElement {
  const { tall, topInset, dismissible, onDismiss, children } = props;
  const { width, height } = useWindowDimensions();
  const keyboardHeight = useKeyboardHeight();
  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={SLIDE}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      containerStyle={{ marginHorizontal: Math.max(0, (width - sizes.sheet) / 2) }}
      topInset={topInset}
      snapPoints={tall ? TALL : undefined}
      enableDynamicSizing={!tall}
      // Only the handle drags, so that lists, signatures and text selection keep their gestures.
      enableContentPanningGesture={false}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enablePanDownToClose={dismissible}
      keyboardBlurBehavior="restore"
      onClose={onDismiss}
    >
      <View className="flex-1 bg-page">
        {tall ? (
          // The sheet has no height until it is measured, and an unbounded list renders every row.
          <View
            style={{ height: height - topInset - sizes.sheetHandle, paddingBottom: keyboardHeight }}
          >
            {children}
          </View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {children}
          </BottomSheetScrollView>
        )}
      </View>
    </BottomSheet>
  );
}
