import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues> = Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error'
> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  getError: (text: string) => string | undefined;
};

/** A TextField bound to react-hook-form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  getError,
  ...fieldProps
}: FormTextFieldProps<Values>) {
  const {
    field: { ref, value, onChange },
    formState: { submitCount },
  } = useController({ control, name, rules: { validate: (text) => getError(text) } });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      error={getError(value)}
      submitCount={submitCount}
      onChangeText={onChange}
    />
  );
}
