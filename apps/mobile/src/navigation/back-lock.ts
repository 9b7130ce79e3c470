import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

/**
 * While it is rendered, the screen leaves only by its own choice: not by Android's or the
 * browser's Back, a swipe or the drawer.
 */
export function BackLock(): null {
  const navigation = useNavigation();
  const { key } = useRoute();
  useFocusEffect(
    useCallback(() => {
      navigation.setOptions({ gestureEnabled: false });
      const stopListening = navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.source !== key) event.preventDefault();
      });
      return () => {
        stopListening();
        navigation.setOptions({ gestureEnabled: true });
      };
    }, [navigation, key]),
  );
  return null;
}
