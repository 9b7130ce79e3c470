import type { View } from 'react-native';

/** The `ref` of a surface that is drawn on. On a phone, its gesture already owns the touches. */
export function ownTouches(_surface: View | null): void {}
