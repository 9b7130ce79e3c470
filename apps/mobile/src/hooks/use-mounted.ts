import { useEffect, useRef, type RefObject } from 'react';

/** For work that can outlast its screen: whether anyone would still see what the screen shows. */
export function useMounted(): RefObject<boolean> {
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);
  return mounted;
}
