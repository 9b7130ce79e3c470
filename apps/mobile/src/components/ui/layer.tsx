import {
  createContext,
  use,
  useEffect,
  useReducer,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useFocusReturn } from '@/lib/focus-return';
import { ModalWindow } from '@/lib/modal-window';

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
  useFocusReturn();
  const coverParent = use(CoverContext);
  useEffect(() => {
    coverParent?.(1);
    return () => coverParent?.(-1);
  }, [coverParent]);

  return (
    <ModalWindow label={label} covered={covers > 0} onClose={onClose}>
      <CoverContext value={cover}>{children}</CoverContext>
    </ModalWindow>
  );
}
