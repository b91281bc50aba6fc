import type { Field, ItemContent } from '../../../domain/model.ts';
import { buildSearchText } from '../../../domain/search.ts';
import { buildSortKey } from '../../../domain/sort_key.ts';
import { getPublicFields } from '../../fields/reading.ts';

export interface DerivedColumns {
  nameSortKey: string;
  searchText: string;
  publicSearchText: string | null;
}

export function getDerivedColumns(content: ItemContent, fields: Field[]): DerivedColumns {
  const hasHiddenText = fields.some(
    (field) => field.isMembersOnly && field.searchable && field.id in content.fieldValues,
  );
  return {
    nameSortKey: buildSortKey(content.name),
    searchText: buildSearchText(content, fields),
    publicSearchText: hasHiddenText ? buildSearchText(content, getPublicFields(fields)) : null,
  };
}
