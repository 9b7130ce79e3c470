import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

/** True on a tablet or desk, where the drawer stays open and a screen can use two columns. */
export function useWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideWindow;
}
