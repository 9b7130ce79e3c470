import { growsAtMost, textScale } from './text-scale';

const LARGE_FROM = 1.4;

/** True when the text size leaves no room for two things side by side. */
export function isTextLarge(): boolean {
  return textScale() >= LARGE_FROM;
}

/** The props of a `Text` in a header or toolbar, which must leave room for the page that scrolls. */
export function pinnedText(): ReturnType<typeof growsAtMost> {
  return growsAtMost(LARGE_FROM);
}
