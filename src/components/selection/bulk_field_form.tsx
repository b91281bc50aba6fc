import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { FieldInput } from '@/components/field_values/field_input';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { confirm } from '@/components/ui/dialogs';
import { useInputLocale } from '@/hooks/use_input_locale';
import { parseFieldInput } from '@domain/field_input';
import type { Field } from '@domain/model';
import { validateFieldValue } from '@domain/validation';
import { describeIssue } from '@domain/validation_issue';

import type { BulkEdit } from './use_bulk_edit';

type FieldEdit = Pick<BulkEdit, 'countText' | 'applyAction'>;

function ValueForm({ field, bulkEdit }: { field: Field; bulkEdit: FieldEdit }): ReactElement {
  const locale = useInputLocale();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { text: '' } });
  const { countText, applyAction } = bulkEdit;

  /** A blank input is refused, since clearing a field has its own button. */
  function validateText(text: string): string | undefined {
    const value = parseFieldInput(field.type, text, locale);
    return validateFieldValue({ ...field, mandatory: true }, value).map(describeIssue)[0];
  }

  const setValue = handleSubmit(({ text }) =>
    applyAction(
      { type: 'setField', fieldId: field.id, value: parseFieldInput(field.type, text, locale) },
      `Set ${field.label} on ${countText}`,
    ),
  );

  async function clearValue(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Clear ${field.label} on ${countText}?`,
      message: 'Their current values will be lost.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await applyAction(
      { type: 'setField', fieldId: field.id, value: null },
      `Cleared ${field.label} on ${countText}`,
    );
  }

  return (
    <>
      <Controller
        control={control}
        name="text"
        rules={{ validate: validateText }}
        render={({ field: { value, onChange }, fieldState }) => (
          <FieldInput
            field={field}
            value={value}
            onChangeText={onChange}
            error={fieldState.error?.message}
            hasSuggestions
          />
        )}
      />
      <Button label="Replace values" isLoading={formState.isSubmitting} onPress={setValue} />
      {!field.mandatory && <Button variant="text" label="Clear this field" onPress={clearValue} />}
    </>
  );
}

interface BulkFieldFormProps {
  fields: Field[];
  bulkEdit: FieldEdit;
}

export function BulkFieldForm({ fields, bulkEdit }: BulkFieldFormProps): ReactElement {
  const [fieldId, setFieldId] = useState(fields[0]?.id);
  const field = fields.find(({ id }) => id === fieldId);

  return (
    <>
      <ChipRow>
        {fields.map(({ id, label }) => (
          <Chip key={id} label={label} isSelected={id === fieldId} onPress={() => setFieldId(id)} />
        ))}
      </ChipRow>
      {field && <ValueForm key={field.id} field={field} bulkEdit={bulkEdit} />}
    </>
  );
}
