import type { ReactElement } from 'react';
import { ripple } from '@/constants/theme';
import { animated } from './browser-motion';

const spread = animated(
  { opacity: [ripple.opacity, 0], scale: [1, ripple.scale] },
  { duration: ripple.duration, easing: 'ease-in-out', iterations: Infinity },
);

export function Ripple(): ReactElement {
  return <div ref={spread} className="absolute inset-0 rounded-full bg-accent opacity-0" />;
}
