import type { FieldValue, Timestamp } from './model.ts';

export const ACTIVITY_KINDS = [
  'collection.create',
  'collection.update',
  'field.create',
  'field.update',
  'field.delete',
  'container.create',
  'container.update',
  'container.delete',
  'item.create',
  'item.update',
  'item.delete',
  'items.edit',
  'items.delete',
  'items.import',
  'tag.rename',
  'tag.delete',
  'trash.restore',
  'photo.create',
  'photo.delete',
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

export type ActivityValue = FieldValue | boolean | string[] | null;

/**
 * One changed property. `property` is the model's property name, except that `container` holds
 * container names and `field` is the custom field `fieldId`, whose label was `label` at the time.
 * In a bulk edit, `oldValue` is `null` except for the tags that it removed.
 */
export interface PropertyChange {
  property: string;
  fieldId?: string;
  label?: string;
  oldValue: ActivityValue;
  newValue: ActivityValue;
}

/** One entry of a collection's history. */
export interface Activity {
  revision: number;
  kind: ActivityKind;
  /** Both are `null` after the author's account is deleted. */
  userId: string | null;
  userName: string | null;
  /** The id of the item, container or field; `null` when the entry covers several. */
  subjectId: string | null;
  subjectName: string;
  itemCount: number;
  changes: PropertyChange[];
  createdAt: Timestamp;
}
