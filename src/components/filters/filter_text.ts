import type { FieldFilter, ItemFilter } from '@/database/queries/item_filter';
import { formatDate } from '@domain/date_format';
import { fromLocalDate } from '@domain/dates';
import { formatFieldValue } from '@domain/formats';
import type { Field, FieldValue } from '@domain/model';
import type { NumberSeparators } from '@domain/numbers';

/** The condition without the field's label, as in "1850 to 1900". */
export function describeFieldFilter(
  field: Field,
  filter: FieldFilter,
  separators: NumberSeparators,
): string {
  // The field's own format could round a bound or hide its day.
  const format = (value: FieldValue): string =>
    formatFieldValue({ type: field.type, format: '' }, value, separators);

  switch (filter.kind) {
    case 'empty':
      return 'empty';
    case 'value':
      return format(filter.value);
    case 'contains':
      return `contains “${filter.text}”`;
    case 'range': {
      const { minimum, maximum } = filter;
      if (minimum === undefined) return maximum === undefined ? 'any' : `up to ${format(maximum)}`;
      return maximum === undefined
        ? `from ${format(minimum)}`
        : `${format(minimum)} to ${format(maximum)}`;
    }
  }
}

function formatLocalDay(epochMilliseconds: number): string {
  return formatDate(fromLocalDate(new Date(epochMilliseconds)) ?? '');
}

export interface FilterCondition {
  label: string;
  /** The filter that remains when this condition is removed. */
  remainingFilter: ItemFilter;
}

export function listFilterConditions(
  filter: ItemFilter,
  fields: readonly Field[],
  separators: NumberSeparators,
): FilterCondition[] {
  const conditions: FilterCondition[] = [];
  function addCondition(label: string, removal: Partial<ItemFilter>): void {
    conditions.push({ label, remainingFilter: { ...filter, ...removal } });
  }

  if (filter.needsRestock) addCondition('Needs restocking', { needsRestock: false });
  if (filter.createdRange) {
    const firstDay = formatLocalDay(Date.parse(filter.createdRange.start));
    const lastDay = formatLocalDay(Date.parse(filter.createdRange.end) - 1);
    const days = firstDay === lastDay ? firstDay : `${firstDay} to ${lastDay}`;
    addCondition(`Added ${days}`, { createdRange: undefined });
  }
  for (const fieldFilter of filter.fields) {
    const field = fields.find(({ id }) => id === fieldFilter.fieldId);
    if (!field) continue;
    addCondition(`${field.label}: ${describeFieldFilter(field, fieldFilter, separators)}`, {
      fields: filter.fields.filter((other) => other !== fieldFilter),
    });
  }
  for (const tag of filter.tags) {
    addCondition(tag, { tags: filter.tags.filter((other) => other !== tag) });
  }
  return conditions;
}
