import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import type { ItemFilter } from '@/database/queries/item_filter';
import { useInputLocale } from '@/hooks/use_input_locale';
import type { Field } from '@domain/model';

import { listFilterConditions } from './filter_text';

export interface FilterControlProps {
  fields: Field[];
  filter: ItemFilter;
  onChange: (filter: ItemFilter) => void;
  disabled?: boolean;
}

/** One removable chip for each condition, for a `ChipRow`. */
export function ActiveFilterChips({
  fields,
  filter,
  onChange,
  disabled,
}: FilterControlProps): ReactElement[] {
  const { separators } = useInputLocale();
  return listFilterConditions(filter, fields, separators).map((condition, index) => (
    <Chip
      key={index}
      label={condition.label}
      isSelected
      disabled={disabled}
      onRemove={() => onChange(condition.remainingFilter)}
    />
  ));
}
