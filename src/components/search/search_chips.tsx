import { type ReactElement, useState } from 'react';

import { ContainerPicker } from '@/components/containers/container_picker';
import {
  ActiveFilterChips,
  type FilterControlProps,
} from '@/components/filters/active_filter_chips';
import { FilterChip } from '@/components/filters/filter_chip';
import { TagFilterChips } from '@/components/filters/tag_filter_chips';
import { Chip, ChipRow } from '@/components/ui/chip';
import type { PathEntry } from '@/database/queries/container_paths';
import { useTags } from '@/hooks/use_tags';

interface SearchChipsProps extends FilterControlProps {
  collection: PathEntry;
  /** The searched container, or `null` for the whole collection. */
  scope: PathEntry | null;
  onScopeChange: (containerId: string) => void;
}

export function SearchChips({
  collection,
  scope,
  onScopeChange,
  ...filterProps
}: SearchChipsProps): ReactElement {
  const { filter, onChange, disabled } = filterProps;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const availableTags = useTags(collection.id).data?.map(({ name }) => name) ?? [];

  return (
    <>
      <ChipRow isScrollable>
        <Chip
          icon="folder-outline"
          label={scope?.name ?? 'Everywhere'}
          accessibilityLabel={`Search in: ${scope?.name ?? 'Everywhere'}`}
          trailingIcon="chevron-down"
          isSelected={scope !== null}
          disabled={disabled}
          onPress={() => setIsPickerOpen(true)}
        />
        <FilterChip {...filterProps} collectionId={collection.id} />
        {/* Tags have their own toggles, which follow. */}
        <ActiveFilterChips
          {...filterProps}
          filter={{ ...filter, tags: [] }}
          onChange={(remainingFilter) => onChange({ ...remainingFilter, tags: filter.tags })}
        />
        <TagFilterChips
          availableTags={availableTags}
          selectedTags={filter.tags}
          onChange={(tags) => onChange({ ...filter, tags })}
          disabled={disabled}
        />
      </ChipRow>
      <ContainerPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Search in"
        confirmLabel="Search here"
        collection={collection}
        initialContainerId={scope?.id ?? collection.id}
        onSelect={({ id }) => onScopeChange(id)}
      />
    </>
  );
}
