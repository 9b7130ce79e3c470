import { useEffect, useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Ignores touches for a moment after it appears, so that a double tap cannot run on into it. */
export function DoubleTapGuard(props: ViewProps): ReactElement {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <View {...props} pointerEvents={armed ? 'auto' : 'none'} />;
}
