import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm as useHookForm,
  useFormState,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormSetValue,
} from 'react-hook-form';
import type { z } from 'zod';
import { Refusal } from '@salon/core/refusal';
import { useMounted } from './use-mounted';
import { useTask } from './use-task';

/** While `saving`, a form may leave by itself, but Back waits for the result. */
export type Unsaved = boolean | 'saving';

export interface Form<Values extends FieldValues> {
  /** For `useWatch` and `useFieldArray`. */
  control: Control<Values>;
  setValue: UseFormSetValue<Values>;
  submit: () => void;
  busy: boolean;
  /** Why the last save failed, when no single field is to blame. */
  failure: string | null;
  /** For `<Screen unsaved>` and `<Sheet unsaved>`. */
  unsaved: Unsaved;
}

interface FormOptions<Values extends FieldValues, Parsed> {
  /** Built from the contract's field rules and `lib/typed-fields`. */
  schema: z.ZodType<Parsed, Values>;
  initial: NoInfer<Values>;
  /** Whatever this throws is shown, and what was typed stays. */
  onSubmit: (values: Parsed) => unknown;
}

export function useForm<Values extends FieldValues, Parsed>({
  schema,
  initial,
  onSubmit,
}: FormOptions<Values, Parsed>): Form<Values> {
  const { busy, failure, run } = useTask();
  const mounted = useMounted();
  const { control, handleSubmit, getValues, setValue, setError, reset } = useHookForm({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Values>,
  });
  const { isDirty } = useFormState({ control });

  async function save(values: Parsed): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      if (!(error instanceof Refusal) || !mounted.current) throw error;
      const field = error.details?.field;
      if (typeof field !== 'string' || get(getValues(), field) === undefined) throw error;
      setError(field as FieldPath<Values>, { message: error.message }, { shouldFocus: true });
      return;
    }
    reset(getValues());
  }

  return {
    control: control as unknown as Control<Values>,
    setValue,
    submit: () => void run(handleSubmit(save)),
    busy,
    failure,
    unsaved: isDirty && (busy ? 'saving' : true),
  };
}
