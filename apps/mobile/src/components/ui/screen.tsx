import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/components/offline/offline-banner';
import { sizes } from '@/constants/theme';
import type { Unsaved } from '@/hooks/use-form';
import { useSecondFrame } from '@/hooks/use-second-frame';
import { KeyboardScroll, KeyboardSticky } from '@/lib/keyboard';
import { BackLock } from '@/navigation/back-lock';
import { GuestLock } from '@/navigation/guest-lock';
import { LeaveGuard } from '@/navigation/leave-guard';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

const FLOATING_CLEARANCE = 96;

const widths = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  full: { width: '100%' },
});

interface ScreenProps extends ScreenHeaderProps {
  /** False gives the children the whole height and no padding, for a `List`, grid or canvas. */
  scroll?: boolean;
  /** Uses the whole width of a tablet or desk instead of one column. */
  fullWidth?: boolean;
  /** Pinned to the bottom, above the keyboard: the main button and why it failed. */
  footer?: ReactNode;
  /** An `AddButton`. */
  floating?: ReactNode;
  /** Asks before leaving. */
  unsaved?: Unsaved;
  /** Turns off Back and the drawer. Only the screen's own navigation leaves it. */
  guestFacing?: boolean;
  children?: ReactNode;
}

/** The frame of every screen: the dark header over the grey page. */
export function Screen(props: ScreenProps): ReactElement {
  const {
    scroll = true,
    fullWidth,
    footer,
    floating,
    unsaved,
    guestFacing,
    children,
    ...header
  } = props;
  const insets = useSafeAreaInsets();
  const column = fullWidth ? widths.full : widths.column;
  const isDrawn = useSecondFrame();
  const body = isDrawn ? children : null;
  const bottom = footer ? 0 : insets.bottom;

  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <ScreenHeader
        {...header}
        column={column}
        locked={guestFacing}
        saving={unsaved === 'saving'}
      />
      {!guestFacing && (
        <View style={column}>
          <OfflineBanner />
        </View>
      )}
      <View className="flex-1">
        {scroll ? (
          <KeyboardScroll
            contentContainerStyle={{
              paddingBottom: bottom + (floating ? FLOATING_CLEARANCE : sizes.gutter),
            }}
          >
            <View className="gap-3 px-5 pt-4" style={column}>
              {body}
            </View>
          </KeyboardScroll>
        ) : (
          <View className="flex-1" style={column}>
            {body}
          </View>
        )}
        {isDrawn && floating ? (
          <View className="absolute right-5" style={{ bottom: bottom + sizes.gutter }}>
            {floating}
          </View>
        ) : null}
      </View>
      {isDrawn && footer ? (
        <KeyboardSticky>
          <View className="border-t border-line bg-card" style={{ paddingBottom: insets.bottom }}>
            <View className="gap-2 px-5 py-3" style={column}>
              {footer}
            </View>
          </View>
        </KeyboardSticky>
      ) : null}
      {guestFacing && <GuestLock />}
      {unsaved === 'saving' && <BackLock />}
      {unsaved === true && <LeaveGuard />}
    </View>
  );
}
