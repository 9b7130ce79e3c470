import { useState } from 'react';

interface Saving {
  submit: () => void;
  busy: boolean;
  failure: string | null;
}

/** Drops a failure once `choice` differs from what was tried: another time is not "busy" too. */
export function useAttempt({ submit, busy, failure }: Saving, choice: unknown): Saving {
  const current = JSON.stringify(choice);
  const [tried, setTried] = useState(current);
  return {
    busy,
    failure: tried === current ? failure : null,
    submit() {
      setTried(current);
      submit();
    },
  };
}
