import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CollectionGlyph } from '@/components/ui/collection_glyph';
import { Divider } from '@/components/ui/divider';
import { EmptyState } from '@/components/ui/empty_state';
import { ListRow } from '@/components/ui/list_row';
import { SearchField } from '@/components/ui/search_field';
import { useListPadding } from '@/components/ui/use_list_padding';
import type { TagCount } from '@/database/queries/tags';
import { useFormatters } from '@/hooks/use_formatters';
import { spacing } from '@/theme/tokens';
import { foldText } from '@domain/folding';
import type { CollectionColor } from '@domain/model';
import { sortNaturally } from '@domain/sort_key';

interface TagListProps {
  tags: TagCount[];
  color: CollectionColor;
  onPress: (tag: TagCount) => void;
}

/** Tags in natural order, below a field that narrows them. */
export function TagList({ tags, color, onPress }: TagListProps): ReactElement {
  const [text, setText] = useState('');
  const { formatCount } = useFormatters();
  const listPadding = useListPadding();
  const sortedTags = useMemo(() => sortNaturally(tags, (tag) => tag.name), [tags]);
  const foldedText = foldText(text).trim();

  return (
    <>
      <SearchField label="Find a tag" value={text} onChangeText={setText} style={styles.search} />
      <FlashList
        data={sortedTags.filter((tag) => foldText(tag.name).includes(foldedText))}
        keyExtractor={(tag) => tag.name}
        renderItem={({ item: tag }) => (
          <ListRow
            isFlush
            hasChevron
            leading={<CollectionGlyph color={color} iconName="tag-outline" size={36} />}
            title={tag.name}
            value={formatCount(tag.itemCount, 'item')}
            onPress={() => onPress(tag)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState illustration="search" title="No matching tag" message="Try fewer letters." />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={listPadding}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
