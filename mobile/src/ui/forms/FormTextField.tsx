import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';
import type { SchemaForm } from './useSchemaForm';

interface Props<Input extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'onChange' | 'error'> {
  form: SchemaForm<Input, Output>;
  name: FieldPath<Input>;
  /** The field that the return key moves to. */
  nextName?: FieldPath<Input>;
}

export function FormTextField<Input extends FieldValues, Output>({
  form,
  name,
  nextName,
  ...textFieldProps
}: Props<Input, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const returnKeyProps: Partial<TextFieldProps> = nextName
    ? {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        blurOnSubmit: false,
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { enterKeyHint: textFieldProps.multiline ? 'enter' : 'done' };
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...returnKeyProps}
      {...textFieldProps}
    />
  );
}
