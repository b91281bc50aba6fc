import type { ReactElement } from 'react';
import { type Control, Controller, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { CollectionProps } from '@/components/containers/collection_loader';
import { TagInput } from '@/components/field_values/tag_input';
import { FieldFrame } from '@/components/ui/field_frame';
import { FormTextField } from '@/components/ui/form_text_field';
import { Stepper } from '@/components/ui/stepper';
import { spacing } from '@/theme/tokens';
import { MAX_QUANTITY } from '@domain/limits';

import { FieldValueInputs } from './field_value_inputs';
import type { ItemFormValues } from './item_form_values';
import { LocationInput } from './location_input';

interface QuantityInputProps {
  control: Control<ItemFormValues>;
  name: 'qtyHeld' | 'qtyWanted';
  label: string;
}

function QuantityInput({ control, name, label }: QuantityInputProps): ReactElement {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame label={label} error={fieldState.error?.message} style={styles.quantity}>
      <Stepper label={label} value={value} onChange={onChange} maximum={MAX_QUANTITY} isEditable />
    </FieldFrame>
  );
}

interface ItemInputsProps extends CollectionProps {
  control: Control<ItemFormValues>;
  shouldFocusName: boolean;
}

/** Each input subscribes to its own value, so a keystroke renders one input. */
export function ItemInputs({
  control,
  collection,
  fields,
  shouldFocusName,
}: ItemInputsProps): ReactElement {
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        isRequired
        autoFocus={shouldFocusName}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="Condition, history, notes"
        multiline
      />
      {fields.length > 0 && <FieldValueInputs control={control} fields={fields} />}
      <Controller
        control={control}
        name="tags"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TagInput
            ref={ref}
            collectionId={collection.id}
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <View style={styles.quantities}>
        <QuantityInput control={control} name="qtyHeld" label="Quantity held" />
        <QuantityInput control={control} name="qtyWanted" label="Quantity wanted" />
      </View>
      <Controller
        control={control}
        name="containerId"
        render={({ field: { value, onChange } }) => (
          <LocationInput collection={collection} containerId={value} onChange={onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="barcode"
        label="Barcode"
        placeholder="EAN, UPC or ISBN"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}

const styles = StyleSheet.create({
  quantities: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  quantity: { flex: 1 },
});
