import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

/** How a screen leaves by its own choice. Hardware and browser Back send other actions. */
const OWN_EXITS = ['POP', 'POP_TO', 'POP_TO_TOP', 'REPLACE'];

/** Whether a guest is holding the device. */
export const useGuestHolding = create<boolean>(() => false);

/** While it is rendered, a guest cannot get from this screen to the rest of the app. */
export function GuestLock(): null {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      useGuestHolding.setState(true, true);
      navigation.setOptions({ gestureEnabled: false });
      const stopListening = navigation.addListener('beforeRemove', (event) => {
        if (!OWN_EXITS.includes(event.data.action.type)) event.preventDefault();
      });
      return () => {
        stopListening();
        navigation.setOptions({ gestureEnabled: true });
        useGuestHolding.setState(false, true);
      };
    }, [navigation]),
  );
  return null;
}
