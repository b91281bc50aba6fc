import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/filters/filter_chip';
import { ActiveFilterChips } from '@/components/filters/active_filter_chips';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SectionLabel } from '@/components/ui/section_label';
import { countFilterConditions, type ItemFilter } from '@/database/queries/item_filter';
import { useFormatters } from '@/hooks/use_formatters';
import { useContainerItemCount } from '@/hooks/use_items';
import type { ListPreferences } from '@/hooks/use_list_preferences';
import { spacing } from '@/theme/tokens';
import type { Field } from '@domain/model';

import { SortControl } from './sort_control';

interface ItemScope {
  collectionId: string;
  containerId: string;
  filter: ItemFilter;
}

interface ItemsToolbarProps {
  scope: ItemScope;
  fields: Field[];
  preferences: ListPreferences;
  onPreferencesChange: (changes: Partial<ListPreferences>) => void;
  onFilterChange: (filter: ItemFilter) => void;
  /** Set in selection mode, so that the selection cannot include items that are filtered out. */
  disabled: boolean;
}

function MatchCount({ scope }: { scope: ItemScope }): string {
  const { data: matchCount } = useContainerItemCount(scope);
  const { formatCount } = useFormatters();
  return matchCount === undefined ? 'Items' : formatCount(matchCount, 'item');
}

export function ItemsToolbar({
  scope,
  fields,
  preferences: { sort, layout },
  onPreferencesChange,
  onFilterChange,
  disabled,
}: ItemsToolbarProps): ReactElement {
  const isFiltered = countFilterConditions(scope.filter) > 0;
  const filterProps = { fields, filter: scope.filter, onChange: onFilterChange, disabled };
  const otherLayout = layout === 'list' ? 'grid' : 'list';

  return (
    <View>
      <View style={styles.toolbar}>
        <SectionLabel style={styles.label}>
          {isFiltered ? <MatchCount scope={scope} /> : 'Items'}
        </SectionLabel>
        <SortControl
          fields={fields}
          sort={sort}
          disabled={disabled}
          onChange={(newSort) =>
            // Only list rows have drag handles.
            onPreferencesChange({
              sort: newSort,
              layout: newSort.key === 'position' ? 'list' : layout,
            })
          }
        />
        <FilterChip {...filterProps} collectionId={scope.collectionId} />
        <Chip
          icon={otherLayout === 'grid' ? 'view-grid-outline' : 'view-list-outline'}
          accessibilityLabel={`Show as ${otherLayout}`}
          onPress={() => onPreferencesChange({ layout: otherLayout })}
        />
      </View>
      {isFiltered && (
        <ChipRow isScrollable>
          <ActiveFilterChips {...filterProps} />
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  label: { flexGrow: 1, flexShrink: 0 },
});
