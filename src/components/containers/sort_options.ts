import type { Field, FieldType, ItemSort, SortDirection } from '@domain/model';

type DirectionLabels = Record<SortDirection, string>;

export interface SortOption {
  label: string;
  /** The sort in the direction in which the option starts. */
  sort: ItemSort;
  /** Absent for the user-defined order, which has no direction. */
  directionLabels?: DirectionLabels;
}

const DIRECTION_LABELS: Record<FieldType, DirectionLabels> = {
  string: { ascending: 'A to Z', descending: 'Z to A' },
  number: { ascending: 'Lowest first', descending: 'Highest first' },
  date: { ascending: 'Oldest first', descending: 'Newest first' },
};

export function listSortOptions(fields: readonly Field[]): SortOption[] {
  const { string: textLabels, date: dateLabels } = DIRECTION_LABELS;
  return [
    { label: 'Name', sort: { key: 'name', direction: 'ascending' }, directionLabels: textLabels },
    ...fields.map(({ id, label, type }): SortOption => ({
      label,
      sort: { key: 'field', fieldId: id, direction: 'ascending' },
      directionLabels: DIRECTION_LABELS[type],
    })),
    {
      label: 'Date added',
      sort: { key: 'createdAt', direction: 'descending' },
      directionLabels: dateLabels,
    },
    {
      label: 'Date updated',
      sort: { key: 'updatedAt', direction: 'descending' },
      directionLabels: dateLabels,
    },
    { label: 'User defined', sort: { key: 'position' } },
  ];
}

/** Identifies what `sort` orders by, whatever its direction. */
export function getSortKey(sort: ItemSort): string {
  return sort.key === 'field' ? sort.fieldId : sort.key;
}
