import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { labelText } from '@salon/core/contract/marks';
import { limits } from '@salon/core/limits';
import { malformed } from '@salon/core/refusal';
import { addLabel } from '@salon/core/treatments/sketch';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { TextField } from '@/components/ui/text-field';
import type { SketchStore } from '@/hooks/use-sketch';

function LabelForm({ store }: { store: SketchStore }): ReactElement {
  const [typed, setTyped] = useState('');
  const { data: text } = labelText.safeParse(typed);

  function add(): void {
    if (!text) throw malformed('Type the words for the label');
    store.setState((sketch) => addLabel(sketch, text));
  }

  return (
    <ConfirmDialog
      title="Add a label"
      confirmLabel="Add"
      cancelLabel="Cancel"
      onConfirm={add}
      onClose={() => store.setState({ labelAt: null })}
    >
      <TextField
        autoFocus
        label="Label"
        placeholder="4 units"
        maxLength={limits.labelLength}
        returnKeyType="done"
        value={typed}
        onChange={setTyped}
        onSubmitEditing={() => text && add()}
      />
    </ConfirmDialog>
  );
}

/** Opens when the photo is tapped with the Text tool. */
export function LabelDialog({ store }: { store: SketchStore }): ReactElement | null {
  return useStore(store, ({ labelAt }) => labelAt) && <LabelForm store={store} />;
}
