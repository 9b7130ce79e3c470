import type { ReactElement } from 'react';
import { Button } from './button';
import { Notice } from './notice';

interface SaveBarProps {
  form: { submit: () => void; busy: boolean; failure: string | null };
  label?: string;
}

/** A form's main button, under the reason why the last save failed. */
export function SaveBar({ form, label = 'Save' }: SaveBarProps): ReactElement {
  return (
    <>
      <Notice tone="bad" message={form.failure} />
      <Button label={label} busy={form.busy} onPress={form.submit} />
    </>
  );
}
