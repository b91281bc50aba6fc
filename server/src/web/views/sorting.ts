import type { Field, ItemSort, SortDirection } from '../../domain/model.ts';

export interface SortOption {
  /** The value of the `sort` query parameter: a built-in key or a field id. */
  key: string;
  label: string;
  sort: ItemSort;
}

/** The first option is the default. */
export function listSortOptions(
  fields: Field[],
  direction: SortDirection,
): [SortOption, ...SortOption[]] {
  return [
    { key: 'name', label: 'Name', sort: { key: 'name', direction } },
    ...fields.map(({ id, label }): SortOption => ({
      key: id,
      label,
      sort: { key: 'field', fieldId: id, direction },
    })),
    { key: 'created', label: 'Date added', sort: { key: 'createdAt', direction } },
    { key: 'updated', label: 'Date updated', sort: { key: 'updatedAt', direction } },
    { key: 'position', label: 'User defined', sort: { key: 'position' } },
  ];
}
