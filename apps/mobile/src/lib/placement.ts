import type { ViewStyle } from 'react-native';

export interface Place {
  top: number;
  height: number;
  /** Without these, the parent's whole width. */
  left?: number;
  width?: number;
}

/** The style that puts a view at a place in its parent, whatever its siblings. */
export function placedAt({ left = 0, width, ...rest }: Place): ViewStyle {
  return { position: 'absolute', left, width: width ?? '100%', ...rest };
}
