import { useLayoutEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { ModalWindowProps } from './modal-window';

/**
 * On iOS a `Modal` is a presented view controller, and UIKit takes one transition at a time. A
 * sheet that gives way to another may never show, and one that closes together with its dialog
 * may stay and take every touch. An overlay is a plain view of the window.
 *
 * The system's own dialogs, such as Print, open beneath it: open those from a screen.
 */
export function ModalWindow({ covered, onClose, children }: ModalWindowProps): ReactElement {
  // A field of the screen beneath would keep the keyboard, over the sheet.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    // The overlay attaches its touch handler each time it gets a parent, so this one never changes.
    <View collapsable={false} style={{ position: 'absolute' }}>
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!covered}>
        <View
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onAccessibilityEscape={onClose}
          // Keeps a touch from reaching a row or button that rendered this.
          onStartShouldSetResponder={() => true}
        >
          {children}
        </View>
      </FullWindowOverlay>
    </View>
  );
}
