import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { DiscardDialog } from '@/components/ui/confirm-dialog';
import { warnBeforeUnload } from '@/lib/unload-warning';

/** While it is rendered, leaving the screen by any route asks first. */
export function LeaveGuard(): ReactElement | null {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setHeld(data.action));
  useEffect(warnBeforeUnload, []);

  if (!held) return null;
  return (
    <DiscardDialog onDiscard={() => navigation.dispatch(held)} onClose={() => setHeld(null)} />
  );
}
