import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { useOnline } from '@/hooks/use-online';

/** Tops a form that goes straight to the server, so that nobody finds out only after typing. */
export function NeedsConnection({ action = 'Saving this' }: { action?: string }): ReactElement {
  const online = useOnline();
  return (
    <Notice
      tone="warn"
      icon="cloud-offline"
      message={online ? null : `${action} needs a connection.`}
    />
  );
}
