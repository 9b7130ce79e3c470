import { useState, type ReactElement } from 'react';
import { showToast } from '@/components/ui/toast';
import { useCopiesDue } from '@/hooks/use-copies-due';
import { useOnline } from '@/hooks/use-online';
import { useSettled } from '@/hooks/use-settled';
import { CopyMaker } from './copy-maker';

/** Lets Annotate slide away before the heavy work begins. */
const START_DELAY_MS = 400;

/**
 * Makes the annotated copies that are due, one at a time, whatever screen is open and after a
 * restart too. One that cannot be made now is passed over until the next try.
 */
export function AnnotatedCopies(): ReactElement | null {
  const { due } = useCopiesDue();
  const online = useOnline();
  const [passed, setPassed] = useState({ online, ids: [] as string[] });
  if (passed.online !== online) setPassed({ online, ids: [] });
  const next = due.find(({ photoId }) => !passed.ids.includes(photoId));
  const started = useSettled(next?.photoId, START_DELAY_MS);
  if (!next || started !== next.photoId) return null;

  const passOver = (): void => setPassed({ online, ids: [...passed.ids, next.photoId] });

  function fail(error: unknown): void {
    console.error('The annotated copy failed', error);
    passOver();
    showToast('Your marks are saved, but the annotated copy could not be made', {
      tone: 'bad',
      action: { label: 'Try again', onPress: () => setPassed({ online, ids: [] }) },
    });
  }

  return <CopyMaker key={next.photoId} copy={next} onOffline={passOver} onError={fail} />;
}
