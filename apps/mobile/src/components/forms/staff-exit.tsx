import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/navigation/params';

/** The way out of a screen that a guest is holding. A stray tap does not take it. */
export function StaffExit(props: Pick<ButtonProps, 'label' | 'variant' | 'compact'>): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      {...props}
      icon="lock-closed"
      onPress={() => showToast('Staff: press and hold to leave')}
      onLongPress={() => navigation.pop()}
    />
  );
}
