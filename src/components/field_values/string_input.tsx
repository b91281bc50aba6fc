import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { TextField } from '@/components/ui/text_field';
import { useValueSuggestions } from '@/hooks/use_fields';
import { getFormatAffixes } from '@domain/formats';

import type { FieldInputProps } from './field_input_props';
import { SuggestionChips } from './suggestion_chips';

type SuggestionProps = Pick<FieldInputProps, 'field' | 'value' | 'onChangeText'>;

function ValueSuggestions({ field, value, onChangeText }: SuggestionProps): ReactElement {
  const { data = [] } = useValueSuggestions(field.collectionId, field.id, value);
  return (
    <SuggestionChips suggestions={data.filter((text) => text !== value)} onSelect={onChangeText} />
  );
}

export function StringInput({
  field,
  label = field.label,
  hasSuggestions = false,
  ...inputProps
}: FieldInputProps): ReactElement {
  const { value, onChangeText } = inputProps;
  // A single-line input would drop the line breaks of an imported value.
  const [isMultiline] = useState(value.includes('\n'));

  return (
    <View>
      <TextField
        {...inputProps}
        {...getFormatAffixes(field)}
        label={label}
        multiline={isMultiline}
      />
      {hasSuggestions && (
        <ValueSuggestions field={field} value={value} onChangeText={onChangeText} />
      )}
    </View>
  );
}
