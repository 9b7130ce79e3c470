import { useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/navigation/params';

/** A keyboard, a switch and most screen readers cannot hold a button, but can repeat a press. */
const PRESSES_TO_ASK = 3;

/** The way out of a screen that a guest is holding. A stray tap does not take it. */
export function StaffExit(props: Pick<ButtonProps, 'label' | 'variant' | 'compact'>): ReactElement {
  const navigation = useAppNavigation();
  const [presses, setPresses] = useState(0);
  const leave = (): void => navigation.pop();

  function press(): void {
    if (presses === 0) showToast('Staff: hold to leave, or press three times', { tone: 'neutral' });
    setPresses(presses + 1);
  }

  return (
    <>
      <Button {...props} icon="lock-closed" onPress={press} onLongPress={leave} />
      {presses >= PRESSES_TO_ASK && (
        <ConfirmDialog
          title="For staff only"
          message="If you are our guest, please hand this device back."
          confirmLabel="I am staff"
          cancelLabel="Stay here"
          onConfirm={leave}
          onClose={() => setPresses(0)}
        />
      )}
    </>
  );
}
