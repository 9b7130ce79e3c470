import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { sizes } from '@/constants/theme';

/** Text that grows with the system's text size only as far as the day grid does. */
export function GridText(props: TextProps): ReactElement {
  return <Text maxFontSizeMultiplier={sizes.largestGridText} {...props} />;
}
