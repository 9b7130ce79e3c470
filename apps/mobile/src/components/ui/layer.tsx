import {
  createContext,
  use,
  useEffect,
  useReducer,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal } from 'react-native';

const CoverContext = createContext<((change: 1 | -1) => void) | null>(null);

interface LayerProps {
  label: string;
  /** Called for Escape and Android's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** Lies over the screen and keeps focus inside. Screen readers get only the topmost layer. */
export function Layer({ label, onClose, children }: LayerProps): ReactElement {
  const [covers, cover] = useReducer((count: number, change: 1 | -1) => count + change, 0);
  const coverParent = use(CoverContext);
  useEffect(() => {
    coverParent?.(1);
    return () => coverParent?.(-1);
  }, [coverParent]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      aria-hidden={covers > 0}
      onRequestClose={onClose}
    >
      <CoverContext value={cover}>{children}</CoverContext>
    </Modal>
  );
}
