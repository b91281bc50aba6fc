import type { Collection } from '@domain/model';
import { validateCollection } from '@domain/validation';
import type { ValidationIssue } from '@domain/validation_issue';

import type { Change, CollectionProperties } from '@/database/change';
import { pickChangedProperties } from '@/hooks/changed_properties';
import { type FieldDefinition, getTemplateFields, type Template } from '@/templates/templates';

export interface CollectionForm extends CollectionProperties {
  /** The template or collection that `fields` came from. Empty when editing. */
  sourceId: string;
  /** The fields to create with a new collection. */
  fields: FieldDefinition[];
  /** Opens the publishing screen once a new collection is saved. */
  shouldPublish: boolean;
}

export const BLANK_FORM: CollectionForm = {
  name: '',
  description: '',
  color: 'sage',
  icon: 'archive',
  levelLabels: [],
  sourceId: '',
  fields: [],
  shouldPublish: false,
};

export function getTemplateForm(template: Template, currencyFormat: string): CollectionForm {
  const { id, name, color, icon, levelLabels } = template;
  const fields = getTemplateFields(template, currencyFormat);
  return { ...BLANK_FORM, sourceId: id, name, color, icon, levelLabels, fields };
}

export function getCollectionForm(collection: Collection): CollectionForm {
  const { name, description, color, icon, levelLabels } = collection;
  return { ...BLANK_FORM, name, description, color, icon, levelLabels };
}

/** Trims the texts, and drops blank levels at the end. */
function getProperties(form: CollectionForm): CollectionProperties {
  const levelLabels = form.levelLabels.map((label) => label.trim());
  while (levelLabels.at(-1) === '') levelLabels.pop();
  const { color, icon } = form;
  return { name: form.name.trim(), description: form.description.trim(), color, icon, levelLabels };
}

export function validateCollectionForm(form: CollectionForm): ValidationIssue[] {
  return validateCollection(getProperties(form));
}

export function getCreationChanges(
  collectionId: string,
  form: CollectionForm,
  createId: () => string,
): Change[] {
  return [
    { kind: 'collection.create', id: collectionId, properties: getProperties(form) },
    ...form.fields.map(({ label, type, format, mandatory, showInList, searchable }): Change => ({
      kind: 'field.create',
      id: createId(),
      properties: { label, type, format, mandatory, showInList, searchable },
    })),
  ];
}

/** Holds only what the user changed, so that another member's edit of the rest survives. */
export function getUpdateChanges(
  collectionId: string,
  initialForm: CollectionForm,
  form: CollectionForm,
): Change[] {
  const properties = pickChangedProperties(getProperties(initialForm), getProperties(form));
  if (Object.keys(properties).length === 0) return [];
  return [{ kind: 'collection.update', id: collectionId, properties }];
}
