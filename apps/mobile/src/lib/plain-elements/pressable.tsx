import type { KeyboardEvent, MouseEvent, ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { attributesOf } from './attributes';

type Props = Omit<PressableProps, 'onPress'> & {
  onPress?: () => void;
  onKeyDown?: (event: KeyboardEvent) => void;
};

export default function PlainPressable(props: Props): ReactElement {
  'use no memo';
  const { disabled, onPress, onLongPress, onKeyDown, ...rest } = props;
  const attributes = props.role && !onLongPress && attributesOf(rest, 'plain-view plain-pressable');
  if (!attributes) return <Pressable {...props} />;

  const press = (event: MouseEvent | KeyboardEvent): void => {
    event.stopPropagation();
    if (!disabled) onPress?.();
  };
  const shared = {
    onClick: press,
    tabIndex: disabled ? -1 : 0,
    'aria-disabled': disabled || undefined,
    ...attributes,
  };
  if (props.role === 'button') {
    return <button type="button" disabled={!!disabled} onKeyDown={onKeyDown} {...shared} />;
  }
  const pressOnEnter = (event: KeyboardEvent): void => {
    onKeyDown?.(event);
    if (event.key !== 'Enter' || event.repeat) return;
    // Or the same key would also press the button that the focus returns to.
    event.preventDefault();
    press(event);
  };
  return <div onKeyDown={pressOnEnter} {...shared} />;
}
