import { NavigationContext } from '@react-navigation/native';
import { use, useDeferredValue } from 'react';

/**
 * The value as it is, except on a screen that lies under another. There it follows a moment later,
 * so that the screen in view is painted first.
 */
export function useLaterIfHidden<Value>(value: Value): Value {
  // Focus is read afresh at each render. It needs no subscription, as the later value soon catches up.
  'use no memo';
  const later = useDeferredValue(value);
  return use(NavigationContext)?.isFocused() === false ? later : value;
}
