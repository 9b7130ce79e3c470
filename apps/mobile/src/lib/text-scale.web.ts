import type { TextProps, TextStyle } from 'react-native';

const USUAL_ROOT_SIZE = 16;

/** Read once, because asking makes the browser work out the page's styles. */
let scale: number | undefined;

export function textScale(): number {
  scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE;
  return scale;
}

export const useTextScale = textScale;

export function growingSize(size: number): number {
  return size * textScale();
}

export function growsAtMost(times: number): Pick<TextProps, 'style'> {
  return textScale() > times ? { style: { zoom: times / textScale() } as TextStyle } : {};
}
