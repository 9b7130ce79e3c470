import { PixelRatio, useWindowDimensions, type TextProps } from 'react-native';

/** How many times its usual size the person has asked text to be. */
export function textScale(): number {
  return PixelRatio.getFontScale();
}

/** The same, for a layout that is kept and must follow a change of the setting. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** A `fontSize` that follows that setting. A phone applies it by itself. */
export function growingSize(size: number): number {
  return size;
}

/** The props of a `Text` that has room to grow only this many times. */
export function growsAtMost(times: number): Pick<TextProps, 'maxFontSizeMultiplier' | 'style'> {
  return { maxFontSizeMultiplier: times };
}
