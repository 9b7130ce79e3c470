import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';

/** What to do about a `Notice`, inside it. */
export function NoticeButton(props: ButtonProps): ReactElement {
  return <Button compact variant="outline" className="mt-1 self-start" {...props} />;
}
