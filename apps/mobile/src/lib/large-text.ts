import { PixelRatio } from 'react-native';

const LARGE_FROM = 1.4;

/** True when the phone's text size leaves no room for two things side by side. */
export function isTextLarge(): boolean {
  return PixelRatio.getFontScale() >= LARGE_FROM;
}
