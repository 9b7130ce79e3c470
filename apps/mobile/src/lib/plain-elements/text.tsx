import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { attributesOf } from './attributes';

export default function PlainText(props: TextProps): ReactElement {
  'use no memo';
  const { numberOfLines: lines = 0, ...rest } = props;
  const base = lines > 1 ? 'plain-text some-lines' : lines ? 'plain-text one-line' : 'plain-text';
  const attributes = attributesOf(rest, base);
  if (!attributes) return <Text {...props} />;
  if (lines > 1) attributes.style = { ...attributes.style, WebkitLineClamp: lines };
  return <div dir="auto" {...attributes} />;
}
