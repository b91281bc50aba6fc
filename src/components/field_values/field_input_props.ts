import type { Ref } from 'react';
import { Platform, type TextInput } from 'react-native';

import type { Field } from '@domain/model';

/** An input holds text. `formatFieldInput` and `parseFieldInput` convert it from and to a value. */
export interface FieldInputProps {
  field: Field;
  /** Defaults to the field's label. */
  label?: string;
  isRequired?: boolean;
  value: string;
  onChangeText: (text: string) => void;
  onFocus?: () => void;
  onBlur?: () => void;
  error?: string;
  /** Whether a string field offers the values that other items use. */
  hasSuggestions?: boolean;
  ref?: Ref<TextInput>;
}

/** The decimal pad of iOS has neither a minus sign nor a date separator. */
export const NUMERIC_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
