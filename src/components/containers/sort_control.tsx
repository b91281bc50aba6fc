import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/components/ui/action_sheet';
import { Chip } from '@/components/ui/chip';
import { SegmentedControl } from '@/components/ui/segmented_control';
import type { Field, ItemSort, SortDirection } from '@domain/model';

import { getSortKey, listSortOptions } from './sort_options';

const DIRECTIONS: SortDirection[] = ['ascending', 'descending'];

interface SortControlProps {
  fields: readonly Field[];
  sort: ItemSort;
  onChange: (sort: ItemSort) => void;
  disabled: boolean;
}

/** A chip that names the current sort and opens the sort menu. */
export function SortControl({ fields, sort, onChange, disabled }: SortControlProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const options = listSortOptions(fields);
  const current = options.find((option) => getSortKey(option.sort) === getSortKey(sort));
  const directionLabels = current?.directionLabels;
  const direction = sort.key === 'position' ? undefined : sort.direction;
  const directionText = direction && directionLabels ? `, ${directionLabels[direction]}` : '';

  return (
    <>
      <Chip
        icon={direction ? `sort-${direction}` : 'drag'}
        label={current?.label ?? ''}
        accessibilityLabel={`Sort by ${current?.label}${directionText}`}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Sort by"
        actions={options.map((option) => ({
          label: option.label,
          isSelected: option === current,
          hasDivider: option.sort.key === 'position',
          onPress: () => onChange(option === current ? sort : option.sort),
        }))}
      >
        {sort.key !== 'position' && directionLabels && (
          <SegmentedControl
            label="Direction"
            options={DIRECTIONS.map((value) => ({ value, label: directionLabels[value] }))}
            value={sort.direction}
            onChange={(value) => {
              setIsOpen(false);
              onChange({ ...sort, direction: value });
            }}
          />
        )}
      </ActionSheet>
    </>
  );
}
