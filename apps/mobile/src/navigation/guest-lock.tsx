import { useFocusEffect } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { create } from 'zustand';
import { BackLock } from './back-lock';

/** Whether a guest is holding the device. */
export const useGuestHolding = create<boolean>(() => false);

function handOver(): () => void {
  useGuestHolding.setState(true, true);
  return () => useGuestHolding.setState(false, true);
}

/** While it is rendered, a guest cannot get from this screen to the rest of the app. */
export function GuestLock(): ReactElement {
  useFocusEffect(handOver);
  return <BackLock />;
}
