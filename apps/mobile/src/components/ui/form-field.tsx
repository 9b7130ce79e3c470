import type { ComponentType, ReactElement } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import type { Form } from '@/hooks/use-form';

type FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Props> = {
  form: Pick<Form<Values>, 'control'>;
  name: Name;
  /** Any input of the kit. */
  as: ComponentType<Props>;
  /** For a field whose value suggests another's. */
  onChanged?: (value: FieldPathValue<Values, Name>) => void;
} & Omit<NoInfer<Props>, 'value' | 'onChange' | 'error'>;

/** Ties an input to a form: `<FormField form={form} name="phone" as={TextField} label="Phone" />`. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Props>(
  props: FormFieldProps<Values, Name, Props>,
): ReactElement {
  const { form, name, as, onChanged, ...own } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, ref } = field;
  const Input = as as ComponentType<Record<string, unknown>>;
  // A list's error may sit on one of its items.
  const error = [fieldState.error].flat().find(Boolean)?.message;

  function change(next: FieldPathValue<Values, Name>): void {
    onChange(next);
    onChanged?.(next);
  }

  return <Input {...own} ref={ref} value={value} onChange={change} error={error} />;
}
