import type { ReactElement } from 'react';

import { MAX_FIELD_LABEL_LENGTH } from '@domain/limits';
import { FIELD_TYPES, type Field } from '@domain/model';

import type { ColumnRule } from '@/api/imports';
import { FIELD_TYPE_DETAILS } from '@/components/field_editor/field_types';
import { FieldFrame } from '@/components/ui/field_frame';
import { SegmentedControl } from '@/components/ui/segmented_control';
import { SwitchRow } from '@/components/ui/switch_row';
import { TextField } from '@/components/ui/text_field';

import { ChoiceChips } from './choice_chips';
import { DATE_ORDER_OPTIONS, DECIMAL_MARK_OPTIONS } from './column_text';

const TYPE_OPTIONS = FIELD_TYPES.map((value) => ({
  value,
  label: FIELD_TYPE_DETAILS[value].label,
}));

const MEANING_OPTIONS = [
  { value: 'held', label: 'Held' },
  { value: 'wanted', label: 'Wanted' },
  { value: 'neither', label: 'Neither' },
] as const;

const TAG_SEPARATOR_OPTIONS = [
  { value: ',', label: 'a, b' },
  { value: ';', label: 'a; b' },
  { value: '|', label: 'a | b' },
  { value: '/', label: 'a / b' },
  { value: null, label: 'One tag' },
] as const;

const PATH_SEPARATOR_OPTIONS = [
  { value: null, label: 'One level' },
  { value: '>', label: 'a > b' },
  { value: '›', label: 'a › b' },
  { value: '/', label: 'a / b' },
  { value: '\\', label: 'a \\ b' },
  { value: '|', label: 'a | b' },
] as const;

interface TargetOptionsProps {
  rule: ColumnRule;
  /** The fields of the existing collection, if the import goes into one. */
  fields: readonly Field[];
  onChange: (changes: Partial<ColumnRule>) => void;
}

/** The settings that apply to the column's target. */
export function TargetOptions(props: TargetOptionsProps): ReactElement | null {
  const { rule, onChange } = props;
  const separatorProps = {
    value: rule.separator,
    onChange: (separator: ColumnRule['separator']) => onChange({ separator }),
  };
  switch (rule.target) {
    case 'field':
      return <FieldOptions {...props} />;
    case 'status':
      return <StatusOptions {...props} />;
    case 'tags':
      return (
        <ChoiceChips
          label="Tags are written as"
          options={TAG_SEPARATOR_OPTIONS}
          {...separatorProps}
        />
      );
    case 'container':
      return (
        <ChoiceChips
          label="Levels are written as"
          hint="Each further container column is a level inside this one."
          options={PATH_SEPARATOR_OPTIONS}
          {...separatorProps}
        />
      );
    default:
      return null;
  }
}

function FieldOptions({ rule, fields, onChange }: TargetOptionsProps): ReactElement {
  const existingField = fields.find(
    ({ label }) => label.toLowerCase() === rule.label.trim().toLowerCase(),
  );
  return (
    <>
      <TextField
        label="Field name"
        value={rule.label}
        maxLength={MAX_FIELD_LABEL_LENGTH}
        hint={existingField && 'Fills the collection’s field of this name.'}
        error={rule.label.trim() === '' ? 'Required' : undefined}
        onChangeText={(label) => onChange({ label })}
      />
      {fields.length > 0 && (
        <ChoiceChips
          label="Or use an existing field"
          options={fields.map((field) => ({ value: field.id, label: field.label }))}
          value={existingField?.id}
          onChange={(fieldId) => {
            const field = fields.find(({ id }) => id === fieldId);
            if (field)
              onChange({ label: field.label, fieldType: field.type, format: field.format });
          }}
        />
      )}
      {existingField?.type !== rule.fieldType && (
        <>
          <SegmentedControl
            label="Type"
            options={TYPE_OPTIONS}
            value={rule.fieldType}
            onChange={(fieldType) => onChange({ fieldType, format: '' })}
          />
          <SwitchRow
            label="Show in lists"
            value={rule.showInList}
            onValueChange={(showInList) => onChange({ showInList })}
          />
        </>
      )}
      {rule.fieldType === 'number' && (
        <ChoiceChips
          label="Numbers are written as"
          options={DECIMAL_MARK_OPTIONS}
          value={rule.decimalMark}
          onChange={(decimalMark) => onChange({ decimalMark })}
        />
      )}
      {rule.fieldType === 'date' && (
        <ChoiceChips
          label="Dates such as 01/02/2024"
          options={DATE_ORDER_OPTIONS}
          value={rule.dateOrder}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
    </>
  );
}

function StatusOptions({ rule, onChange }: TargetOptionsProps): ReactElement[] {
  return rule.statuses.map(({ value, meaning }) => (
    <FieldFrame key={value} label={`“${value}” means`}>
      <SegmentedControl
        label={value}
        options={MEANING_OPTIONS}
        value={meaning}
        onChange={(newMeaning) =>
          onChange({
            statuses: rule.statuses.map((status) =>
              status.value === value ? { value, meaning: newMeaning } : status,
            ),
          })
        }
      />
    </FieldFrame>
  ));
}
