import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { BareInputProps } from './text-input';

/** The sheet's own input throws in a browser. The field's frame shows focus, not an outline. */
export function BareInput(props: BareInputProps): ReactElement {
  return <TextInput className="outline-none" {...props} />;
}
