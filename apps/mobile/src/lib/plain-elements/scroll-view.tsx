import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';
import { classNames } from '../class-names';
import { attributesOf } from './attributes';

export default function PlainScrollView(props: ScrollViewProps): ReactElement {
  'use no memo';
  const {
    horizontal,
    showsHorizontalScrollIndicator: showsBar = true,
    contentContainerClassName: className,
    contentContainerStyle: style,
    children,
    ...rest
  } = props;
  const row = horizontal && 'flex-row';
  const scrolls = horizontal ? 'scrolls-across' : 'scrolls-down';
  const bar = !showsBar && '[scrollbar-width:none]';
  const attributes = attributesOf(rest, classNames('plain-view', scrolls, row, bar));
  if (!attributes) return <ScrollView {...props} />;
  return (
    <div {...attributes}>
      <div {...attributesOf({ className, style, children }, classNames('plain-view', row))} />
    </div>
  );
}
