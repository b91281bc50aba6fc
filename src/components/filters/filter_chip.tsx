import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { countFilterConditions } from '@/database/queries/item_filter';

import type { FilterControlProps } from './active_filter_chips';
import { FilterForm } from './filter_form';

/** The chip that opens the filter sheet. */
export function FilterChip({
  onChange,
  disabled,
  ...formProps
}: FilterControlProps & { collectionId: string }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const conditionCount = countFilterConditions(formProps.filter);

  return (
    <>
      <Chip
        icon="filter-variant"
        accessibilityLabel={conditionCount > 0 ? `Filter, ${conditionCount} active` : 'Filter'}
        isSelected={conditionCount > 0}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Filter" layout="list">
        <FilterForm
          {...formProps}
          onChange={(filter) => {
            setIsOpen(false);
            onChange(filter);
          }}
        />
      </Sheet>
    </>
  );
}
