import type { ReactElement, ReactNode } from 'react';
import { NeedsConnection } from '@/components/offline/needs-connection';
import { SaveBar } from '@/components/ui/save-bar';
import { Sheet } from '@/components/ui/sheet';
import type { Form } from '@/hooks/use-form';

interface SettingsSheetProps {
  title: string;
  form: Pick<Form<never>, 'submit' | 'busy' | 'failure' | 'unsaved'>;
  saveLabel?: string;
  /** Goes under the main button. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet that saves straight to the server. */
export function SettingsSheet(props: SettingsSheetProps): ReactElement {
  const { title, form, saveLabel, footer, onClose, children } = props;
  return (
    <Sheet title={title} unsaved={form.unsaved} onClose={onClose}>
      <NeedsConnection />
      {children}
      <SaveBar form={form} label={saveLabel} />
      {footer}
    </Sheet>
  );
}
