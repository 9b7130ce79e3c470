import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Spinner } from '@/components/ui/empty-state';
import { preloaded } from './preload';

/**
 * A screen that the desk downloads apart from the first load:
 * `lazyScreen(async () => (await import('@/screens/…')).SomeScreen)`.
 * Unlike `React.lazy`, it opens at once when preloaded, and a failed download can be tried again.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): () => (props: Props) => ReactElement {
  type Outcome = { Loaded?: ComponentType<Props>; error?: unknown };
  const cache: Outcome = {};
  const fetchScreen = preloaded(async (): Promise<Outcome> =>
    Object.assign(cache, { Loaded: await load() }),
  );

  function LazyScreen(props: Props): ReactElement {
    const [{ Loaded, error }, setOutcome] = useState<Outcome>({ ...cache });
    useEffect(() => {
      if (!Loaded) fetchScreen().then(setOutcome, (cause: unknown) => setOutcome({ error: cause }));
    }, [Loaded]);
    if (error) throw error;
    return Loaded ? <Loaded {...props} /> : <Spinner />;
  }
  return () => LazyScreen;
}
