import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Field } from '@domain/model';
import { validateField } from '@domain/validation';

import { useChangeActions } from '@/components/items/use_change_actions';
import { confirm } from '@/components/ui/dialogs';
import { useUnsavedChangesGuard } from '@/components/ui/use_unsaved_changes_guard';
import type { FieldProperties } from '@/database/change';
import { countFieldValues } from '@/database/queries/field_values';
import { pickChangedProperties } from '@/hooks/changed_properties';
import { createIssueResolver } from '@/hooks/issue_resolver';
import { useChangeFieldType } from '@/hooks/use_change_field_type';
import { useReader } from '@/hooks/use_database_query';
import type { Draft } from '@/hooks/use_draft';
import { useFormatters } from '@/hooks/use_formatters';
import { useServices } from '@/hooks/use_services';
import type { FieldDefinition } from '@/templates/templates';

const NEW_FIELD: FieldDefinition = {
  label: '',
  type: 'string',
  format: '',
  mandatory: false,
  showInList: true,
  searchable: true,
};

/** The field in the form, with the properties that it had when it was opened. */
type OpenField = FieldDefinition & { id: string; isNew?: boolean };

export interface FieldDraft {
  openField: OpenField;
  values: FieldDefinition;
}

export function getFieldDraftKey(collectionId: string): string {
  return `field:${collectionId}`;
}

export interface FieldEditor {
  form: UseFormReturn<FieldDefinition>;
  openField: OpenField | null;
  /** Saves the open field, and opens `field` only if that succeeded. */
  switchToField: (field: OpenField | null) => Promise<void>;
  addField: () => Promise<void>;
  cancelEditing: () => void;
  deleteOpenField: () => Promise<void>;
  reorderField: (id: Field['id'], afterId: string | null) => void;
}

const resolver = createIssueResolver<FieldDefinition>(validateField);

function getProperties(field: FieldDefinition): FieldProperties {
  const { format, mandatory, showInList, searchable } = field;
  return { label: field.label.trim(), format, mandatory, showInList, searchable };
}

function getFormValues(field: FieldDefinition | null | undefined): FieldDefinition {
  return field ? { type: field.type, ...getProperties(field) } : NEW_FIELD;
}

export function useFieldEditor(collectionId: string, storedDraft: Draft<FieldDraft>): FieldEditor {
  const { draft, saveDraft, clearDraft } = storedDraft;
  const submitOptions = { draftKey: getFieldDraftKey(collectionId) };
  const { createId } = useServices();
  const { formatCount } = useFormatters();
  const reader = useReader();
  const { saveChange } = useChangeActions(collectionId);
  const changeFieldType = useChangeFieldType(collectionId);
  const form = useForm({ defaultValues: getFormValues(draft?.openField), resolver });
  const [openField, setOpenField] = useState(draft?.openField ?? null);
  const { isDirty, isSubmitting } = form.formState;
  useUnsavedChangesGuard(isDirty, clearDraft);

  const storeInput = useEffectEvent((values: FieldDefinition) => {
    if (openField) void saveDraft({ openField, values });
  });

  useEffect(() => {
    if (draft) form.reset(draft.values, { keepDefaultValues: true });
    return form.subscribe({
      formState: { values: true },
      callback: ({ type, values }) => {
        if (type === 'change') storeInput(values);
      },
    });
  }, [form, draft]);

  function showField(field: OpenField | null): void {
    form.reset(getFormValues(field));
    void clearDraft();
    setOpenField(field);
  }

  async function saveField(field: OpenField, values: FieldDefinition): Promise<boolean> {
    const { id } = field;
    const { type } = values;
    if (field.isNew) {
      const properties = { ...getProperties(values), type };
      return saveChange({ kind: 'field.create', id, properties }, undefined, submitOptions);
    }
    const refusal = type === field.type ? null : await changeFieldType(id, type);
    if (refusal) {
      form.setError('type', { message: refusal });
      return false;
    }
    const properties = pickChangedProperties(getProperties(field), getProperties(values));
    if (Object.keys(properties).length === 0) return true;
    return saveChange({ kind: 'field.update', id, properties }, undefined, submitOptions);
  }

  async function switchToField(nextField: OpenField | null): Promise<void> {
    if (isSubmitting) return;
    // An untouched new field is dropped in favour of another one, but "Save field" validates it.
    const needsSaving = isDirty || (openField?.isNew && nextField === null);
    if (!openField || !needsSaving) return showField(nextField);
    let isSaved = false;
    await form.handleSubmit(async (values) => {
      isSaved = await saveField(openField, values);
    })();
    if (isSaved) showField(nextField);
  }

  async function deleteOpenField(): Promise<void> {
    if (!openField) return;
    const valueCount = await countFieldValues(reader, openField.id);
    const isConfirmed = await confirm({
      title: `Delete the field “${openField.label}”?`,
      message:
        valueCount === 0
          ? 'No item has a value in this field.'
          : `${formatCount(valueCount, 'value')} will be lost. This cannot be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await saveChange({ kind: 'field.delete', id: openField.id }))) {
      showField(null);
    }
  }

  return {
    form,
    openField,
    switchToField,
    addField: () => switchToField({ ...NEW_FIELD, id: createId(), isNew: true }),
    cancelEditing: () => showField(null),
    deleteOpenField,
    reorderField: (id, afterId) => void saveChange({ kind: 'field.reorder', id, afterId }),
  };
}
