import { PixelRatio, type TextProps } from 'react-native';

/** How many times its usual size the person has asked text to be. */
export function textScale(): number {
  return PixelRatio.getFontScale();
}

/** A `fontSize` that follows that setting. A phone applies it by itself. */
export function growingSize(size: number): number {
  return size;
}

/** The props of a `Text` that has room to grow only this many times. */
export function growsAtMost(times: number): Pick<TextProps, 'maxFontSizeMultiplier' | 'style'> {
  return { maxFontSizeMultiplier: times };
}
