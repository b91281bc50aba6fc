import type { ReactElement } from 'react';

import { TextField } from '@/components/ui/text_field';
import { getFormatAffixes } from '@domain/formats';

import { type FieldInputProps, NUMERIC_KEYBOARD } from './field_input_props';

export function NumberInput({
  field,
  label = field.label,
  hasSuggestions,
  ...inputProps
}: FieldInputProps): ReactElement {
  return (
    <TextField
      {...inputProps}
      {...getFormatAffixes(field)}
      label={label}
      keyboardType={NUMERIC_KEYBOARD}
      autoCorrect={false}
    />
  );
}
