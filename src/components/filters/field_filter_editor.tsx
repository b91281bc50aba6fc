import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldInput } from '@/components/field_values/field_input';
import { SegmentedControl } from '@/components/ui/segmented_control';
import { spacing } from '@/theme/tokens';
import type { Field, FieldType } from '@domain/model';

import type { FilterInputName, FilterInputs, ParsedFilterInputs } from './filter_inputs';

type KindOption = { value: FilterInputs['kind']; label: string };

const EMPTY_OPTION: KindOption = { value: 'empty', label: 'Empty' };

const KIND_OPTIONS: Record<FieldType, KindOption[]> = {
  string: [
    { value: 'contains', label: 'Contains' },
    { value: 'value', label: 'Exactly' },
    EMPTY_OPTION,
  ],
  number: [{ value: 'range', label: 'Range' }, { value: 'value', label: 'Exactly' }, EMPTY_OPTION],
  date: [{ value: 'range', label: 'Range' }, { value: 'value', label: 'On' }, EMPTY_OPTION],
};

interface FieldFilterEditorProps {
  field: Field;
  inputs: FilterInputs;
  errors: ParsedFilterInputs['errors'];
  onChange: (inputs: FilterInputs) => void;
}

/** The conditions that the field's type allows, and the inputs of the chosen one. */
export function FieldFilterEditor({
  field,
  inputs,
  errors,
  onChange,
}: FieldFilterEditorProps): ReactElement {
  function renderInput(name: FilterInputName, label: string): ReactElement {
    return (
      <View style={field.type === 'number' ? styles.narrowInput : styles.wideInput}>
        <FieldInput
          field={field}
          label={label}
          value={inputs[name]}
          onChangeText={(text) => onChange({ ...inputs, [name]: text })}
          error={errors?.[name]}
          hasSuggestions
        />
      </View>
    );
  }

  return (
    <View style={styles.editor}>
      <SegmentedControl
        label={`${field.label} condition`}
        options={KIND_OPTIONS[field.type]}
        value={inputs.kind}
        onChange={(kind) => onChange({ ...inputs, kind })}
      />
      {inputs.kind === 'range' && (
        <View style={styles.inputs}>
          {renderInput('minimum', 'From')}
          {renderInput('maximum', 'To')}
        </View>
      )}
      {(inputs.kind === 'value' || inputs.kind === 'contains') && (
        <View style={styles.inputs}>{renderInput('text', field.label)}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  narrowInput: { flexGrow: 1, flexBasis: 110, minWidth: 0 },
  wideInput: { flexGrow: 1, flexBasis: 170, minWidth: 0 },
});
