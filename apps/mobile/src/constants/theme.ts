import palette from './colors.json';

/** The colours of LOOK.md. Tailwind reads the same file, so each is also a class: `bg-page`. */
export const colors = palette;
export type ColorName = keyof typeof colors;

export const sizes = {
  gutter: 20,
  drawer: 300,
  /** The width of a page of reading or a form on a tablet or desk. */
  column: 760,
  sheet: 560,
  /** The day grid grows with the system's text size, up to this many times. */
  largestGridText: 2,
  sheetHandle: 24,
  /** From this window width on, the drawer stays open. */
  wideWindow: 1000,
} as const;

/** Lets a list's last row scroll clear of a floating button and the home bar. */
export const listPadding = { paddingHorizontal: sizes.gutter, paddingTop: 12, paddingBottom: 112 };

export const shadows = { floating: `0 6px 20px ${colors.ink}40` } as const;

/** What a colour means, with the pair that shows it at a contrast of 4.5 or more. */
export const tones = {
  neutral: { color: 'ink-soft', tint: 'line' },
  accent: { color: 'accent-deep', tint: 'accent-tint' },
  good: { color: 'good', tint: 'good-tint' },
  warn: { color: 'warn', tint: 'warn-tint' },
  bad: { color: 'bad', tint: 'bad-tint' },
  info: { color: 'info', tint: 'info-tint' },
} as const satisfies Record<string, { color: ColorName; tint: ColorName }>;
export type Tone = keyof typeof tones;

/** The ring around something that is being waited for: how it starts, and how far it spreads. */
export const ripple = { duration: 1_600, opacity: 0.35, scale: 1.5 } as const;
