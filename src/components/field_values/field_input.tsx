import type { ComponentType, ReactElement } from 'react';

import type { FieldType } from '@domain/model';

import { DateInput } from './date_input';
import type { FieldInputProps } from './field_input_props';
import { NumberInput } from './number_input';
import { StringInput } from './string_input';

const INPUTS: Record<FieldType, ComponentType<FieldInputProps>> = {
  string: StringInput,
  number: NumberInput,
  date: DateInput,
};

/** The input for the type of `field`. */
export function FieldInput(props: FieldInputProps): ReactElement {
  const Input = INPUTS[props.field.type];
  return <Input {...props} />;
}
