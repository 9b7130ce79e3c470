import { useRef, useState } from 'react';
import { showFailure } from '@/components/ui/toast';
import { afterPaint } from '@/lib/after-paint';
import { messageOf } from '@/services/errors';
import { useMounted } from './use-mounted';

export interface Task {
  busy: boolean;
  /** Why the last run failed, in words fit to show. Once its screen has closed, a toast says so. */
  failure: string | null;
  /** Resolves to whether the work succeeded. A second tap while it runs does nothing. */
  run: (work: () => unknown) => Promise<boolean>;
}

/** The state of one piece of work at a time, such as the action of a button. */
export function useTask(): Task {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const running = useRef(false);
  const mounted = useMounted();

  async function run(work: () => unknown): Promise<boolean> {
    if (running.current) return false;
    running.current = true;
    setBusy(true);
    setFailure(null);
    let succeeded = true;
    try {
      await afterPaint();
      await work();
    } catch (error) {
      succeeded = false;
      if (mounted.current) setFailure(messageOf(error));
      else showFailure(error);
    }
    running.current = false;
    setBusy(false);
    return succeeded;
  }

  return { busy, failure, run };
}
