import type { ReactElement } from 'react';
import { Sheet } from '@/components/ui/sheet';
import type { RebookingSource } from '@/hooks/use-rebooking';
import { RebookCard } from './rebook-card';

interface RebookSheetProps extends RebookingSource {
  guestName: string;
  onClose: () => void;
}

/** Rebooking from a row of a list, without leaving the list. */
export function RebookSheet({ guestName, onClose, ...source }: RebookSheetProps): ReactElement {
  return (
    <Sheet title={`Rebook ${guestName}`} onClose={onClose}>
      <RebookCard {...source} onLeave={onClose} />
    </Sheet>
  );
}
