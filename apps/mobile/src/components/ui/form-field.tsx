import type { ComponentType, ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import type { Form } from '@/hooks/use-form';

type FormFieldProps<Values extends FieldValues, Props> = {
  form: Pick<Form<Values>, 'control'>;
  name: FieldPath<Values>;
  /** Any input of the kit. */
  as: ComponentType<Props>;
} & Omit<NoInfer<Props>, 'value' | 'onChange' | 'error'>;

/** Ties an input to a form: `<FormField form={form} name="phone" as={TextField} label="Phone" />`. */
export function FormField<Values extends FieldValues, Props>(
  props: FormFieldProps<Values, Props>,
): ReactElement {
  const { form, name, as, ...own } = props;
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, ref } = field;
  const Input = as as ComponentType<Record<string, unknown>>;
  // A list's error may sit on one of its items.
  const error = [fieldState.error].flat().find(Boolean)?.message;
  return <Input {...own} ref={ref} value={value} onChange={onChange} error={error} />;
}
