import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { attributesOf } from './attributes';

export default function PlainView(props: ViewProps): ReactElement {
  'use no memo';
  const attributes = attributesOf(props, 'plain-view');
  return attributes ? <div {...attributes} /> : <View {...props} />;
}
