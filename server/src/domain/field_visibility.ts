import { isCurrencyFormat } from './formats.ts';
import type { Field } from './model.ts';

type FieldFormat = Pick<Field, 'type' | 'format'>;

/** A price, or a field that was absent from the publishing preview, is never public by default. */
export function isNewFieldMembersOnly(field: FieldFormat, isCollectionPublic: boolean): boolean {
  return isCollectionPublic || isCurrencyFormat(field);
}

/** A field that becomes a price becomes members-only. A price that was made public stays public. */
export function isUpdatedFieldMembersOnly(oldField: Field, updated: FieldFormat): boolean {
  return oldField.isMembersOnly || (isCurrencyFormat(updated) && !isCurrencyFormat(oldField));
}
