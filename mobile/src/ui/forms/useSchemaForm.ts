import { zodResolver } from '@hookform/resolvers/zod';
import {
  useController,
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

/** `Input` is the values as typed, and `Output` is what the schema turns them into. */
export type SchemaForm<Input extends FieldValues, Output = Input> = UseFormReturn<Input, unknown, Output>;

export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
): SchemaForm<Input, Output> {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}

/**
 * A form that edits a saved record. Fields that the user has not edited follow `savedValues`, so that saving cannot
 * revert a change that sync delivered while the form was open.
 */
export function useRecordForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  savedValues: NoInfer<Input & DefaultValues<Input>>,
): SchemaForm<Input, Output> {
  return useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: savedValues,
    values: savedValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
  });
}

/** Returns the `value`, `onChange` and `error` props that every form control takes. */
export function useFormField<Input extends FieldValues, Output, Name extends FieldPath<Input>>(
  form: SchemaForm<Input, Output>,
  name: Name,
) {
  const { field, fieldState } = useController({ control: form.control, name });
  const onChange: (value: FieldPathValue<Input, Name>) => void = field.onChange;
  return { value: field.value, onChange, error: fieldState.error?.message };
}
