import { type ReactElement, useState } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldInput } from '@/components/field_values/field_input';
import { spacing } from '@/theme/tokens';
import type { Field } from '@domain/model';

import type { ItemFormValues } from './item_form_values';

/** Numbers and dates share a line when each gets this width at the default font size. */
const SHORT_INPUT_WIDTH = 156;
const MAX_SHORT_LABEL_LENGTH = 18;

interface FieldValueInputsProps {
  control: Control<ItemFormValues>;
  fields: Field[];
}

export function FieldValueInputs({ control, fields }: FieldValueInputsProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  // Suggestions outlast the focus, so that a tap that takes the focus away still reaches them.
  const [lastFocusedId, setLastFocusedId] = useState<string>();

  return (
    <View style={styles.inputs}>
      {fields.map((field) => {
        const isShort = field.type !== 'string' && field.label.length <= MAX_SHORT_LABEL_LENGTH;
        const flexBasis = isShort ? SHORT_INPUT_WIDTH * fontScale : '100%';
        return (
          <View key={field.id} style={[styles.input, { flexBasis }]}>
            <Controller
              control={control}
              name={`fieldValues.${field.id}`}
              render={({ field: { ref, value, onChange }, fieldState }) => (
                <FieldInput
                  ref={ref}
                  field={field}
                  isRequired={field.mandatory}
                  value={value ?? ''}
                  onChangeText={onChange}
                  onFocus={() => setLastFocusedId(field.id)}
                  hasSuggestions={field.id === lastFocusedId}
                  error={fieldState.error?.message}
                />
              )}
            />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  inputs: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg, columnGap: spacing.md },
  input: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
