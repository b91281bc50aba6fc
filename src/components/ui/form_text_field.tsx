import type { ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './text_field';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

/** A `TextField` bound to a string property of a React Hook Form. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
