import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';

export interface ModalWindowProps {
  label: string;
  /** Another lies over it, so screen readers pass it by. */
  covered: boolean;
  /** Called for Escape, Android's Back and VoiceOver's scrub. */
  onClose: () => void;
  children: ReactNode;
}

/** Fills the window, over the screens and over any that was opened before it. */
export function ModalWindow({ label, covered, onClose, children }: ModalWindowProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covered}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
