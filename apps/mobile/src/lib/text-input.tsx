import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

export type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A text input without a frame. Inside a sheet, it lifts the sheet above the keyboard. */
export function BareInput(props: BareInputProps): ReactElement {
  const inSheet = useBottomSheetInternal(true) !== null;
  const Input = inSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  return <Input {...props} />;
}
