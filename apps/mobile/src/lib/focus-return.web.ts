import { useEffect, useState } from 'react';

/** Gives focus back to what opened a layer. `Modal` looks too late when a field has `autoFocus`. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.querySelector<HTMLElement>(':focus-visible'));
  useEffect(() => () => queueMicrotask(() => opener?.focus({ preventScroll: true })), [opener]);
}
