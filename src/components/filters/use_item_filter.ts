import { useState } from 'react';

import type { ItemFilter } from '@/database/queries/item_filter';
import type { Field } from '@domain/model';

/** A screen's filter, without the conditions on fields that have since been deleted. */
export function useItemFilter(
  fields: readonly Field[],
  initialFilter: ItemFilter,
): [ItemFilter, (filter: ItemFilter) => void] {
  const [filter, setFilter] = useState(initialFilter);
  const fieldFilters = filter.fields.filter(({ fieldId }) =>
    fields.some(({ id }) => id === fieldId),
  );
  return [{ ...filter, fields: fieldFilters }, setFilter];
}
