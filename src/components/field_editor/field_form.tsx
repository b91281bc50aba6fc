import type { ReactElement } from 'react';
import { Controller, useController, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { isValidFormat } from '@domain/formats';
import { FIELD_TYPES, type FieldType } from '@domain/model';

import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field_frame';
import { FormTextField } from '@/components/ui/form_text_field';
import { IconButton } from '@/components/ui/icon_button';
import { SegmentedControl } from '@/components/ui/segmented_control';
import { SwitchRow } from '@/components/ui/switch_row';
import { spacing } from '@/theme/tokens';

import { FIELD_TYPE_DETAILS } from './field_types';
import { FormatInput } from './format_input';
import type { FieldEditor } from './use_field_editor';

const TYPE_OPTIONS = FIELD_TYPES.map((value) => ({
  value,
  label: FIELD_TYPE_DETAILS[value].label,
}));

const FLAGS = [
  { name: 'mandatory', label: 'Mandatory' },
  { name: 'showInList', label: 'Show in lists' },
  { name: 'searchable', label: 'Searchable' },
] as const;

/** The inputs of the open field. */
export function FieldForm({ editor }: { editor: FieldEditor }): ReactElement {
  const { control, getValues, setValue } = editor.form;
  const { isSubmitting } = useFormState({ control });
  const { field: typeField, fieldState: typeState } = useController({ control, name: 'type' });
  const isNew = editor.openField?.isNew;

  function changeType(type: FieldType): void {
    if (!isValidFormat(type, getValues('format'))) setValue('format', '', { shouldDirty: true });
    typeField.onChange(type);
  }

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="label"
        label="Label"
        placeholder="Year"
        autoFocus={isNew}
      />
      <SegmentedControl
        label="Type"
        options={TYPE_OPTIONS}
        value={typeField.value}
        onChange={changeType}
      />
      {typeState.error?.message ? <FieldError message={typeState.error.message} /> : null}
      <FormatInput control={control} />
      <View>
        {FLAGS.map(({ name, label }) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field }) => (
              <SwitchRow label={label} value={field.value} onValueChange={field.onChange} />
            )}
          />
        ))}
      </View>
      <View style={styles.actions}>
        {!isNew && (
          <IconButton
            icon="trash-can-outline"
            label="Delete field"
            color="error"
            onPress={editor.deleteOpenField}
          />
        )}
        <View style={styles.spacer} />
        <Button variant="text" size="compact" label="Cancel" onPress={editor.cancelEditing} />
        <Button
          size="compact"
          label="Save field"
          isLoading={isSubmitting}
          onPress={() => editor.switchToField(null)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  spacer: { flex: 1 },
});
