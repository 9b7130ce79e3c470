import { useAccount } from '@/context/workplace';
import { useKept } from './use-kept';

const NAME = 'annotatedCopiesDue';

export interface CopyDue {
  recordId: string;
  photoId: string;
  guestName?: string;
}

export interface CopiesDue {
  due: CopyDue[];
  add(copy: CopyDue): Promise<void>;
  remove(copy: CopyDue): Promise<void>;
}

/** The photos whose marks are saved and whose annotated copy this device has yet to make. */
export function useCopiesDue(): CopiesDue {
  const { kept } = useAccount();
  const [due, keep] = useKept<CopyDue[]>(NAME);
  const others = (copy: CopyDue): CopyDue[] =>
    ((kept.state.getState()[NAME] ?? []) as CopyDue[]).filter(
      ({ photoId }) => photoId !== copy.photoId,
    );
  return {
    due: due ?? [],
    add: (copy) => keep([...others(copy), copy]),
    remove: (copy) => keep(others(copy)),
  };
}
