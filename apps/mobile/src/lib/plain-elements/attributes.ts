import type { CSSProperties, HTMLAttributes } from 'react';
import { StyleSheet } from 'react-native';

// In a browser, metro.config.js gives the app this folder's View, Text, Pressable and ScrollView.
// Most need no ref, layout event or gesture, and a bare element renders faster than
// react-native-web's own. Their base styles are in public/index.html.

type Resolved = [className: string, inline: CSSProperties | null];

const PHONE_ONLY = new Set(['keyboardShouldPersistTaps', 'maxFontSizeMultiplier']);
const resolvedStyles = new WeakMap<object, Resolved>();

function resolve(style: object): Resolved {
  let resolved = resolvedStyles.get(style);
  if (!resolved) {
    resolved = (StyleSheet as unknown as (all: object[]) => Resolved)([style]);
    resolvedStyles.set(style, resolved);
  }
  return resolved;
}

/** The attributes of an element that does all that these props ask, or null if none can. */
export function attributesOf(props: object, base: string): HTMLAttributes<HTMLElement> | null {
  const attributes: Record<string, unknown> = {};
  let className = base;
  for (const name in props) {
    const value = (props as Record<string, unknown>)[name];
    if (name === 'children' || name === 'role' || name === 'tabIndex' || name.startsWith('aria-')) {
      attributes[name] = value;
    } else if (name === 'className') {
      if (value) className += ` ${value}`;
    } else if (name === 'style') {
      const [compiled, inline] = value ? resolve(value as object) : [];
      if (compiled) className += ` ${compiled}`;
      if (inline) attributes.style = inline;
    } else if (name === 'pointerEvents') {
      if (value) className += ` pointer-events-${value}`;
    } else if (name === 'testID') {
      attributes['data-testid'] = value;
    } else if (!PHONE_ONLY.has(name)) {
      // By name and not by value, so that an element keeps its kind, and its children their state.
      return null;
    }
  }
  attributes.className = className;
  return attributes;
}
