import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LocatedItemRow } from '@/components/items/located_item_row';
import { Button } from '@/components/ui/button';
import { CollectionGlyph } from '@/components/ui/collection_glyph';
import { SectionLabel } from '@/components/ui/section_label';
import { Text } from '@/components/ui/text';
import { useListPadding } from '@/components/ui/use_list_padding';
import type { LocatedItem } from '@/database/queries/container_paths';
import type { CollectionMatches } from '@/database/queries/global_search';
import { formatPath } from '@/formatting/item_text';
import { useFormatters } from '@/hooks/use_formatters';
import { spacing } from '@/theme/tokens';
import { getQueryWords } from '@domain/search';

type ResultRow = { key: string; matches: CollectionMatches } & (
  { type: 'heading' | 'more' } | { type: 'item'; item: LocatedItem }
);

function listRows(matches: CollectionMatches): ResultRow[] {
  const { id } = matches.collection;
  const rows: ResultRow[] = [
    { type: 'heading', key: id, matches },
    ...matches.items.map((item): ResultRow => ({ type: 'item', key: item.id, matches, item })),
  ];
  return matches.isTruncated ? [...rows, { type: 'more', key: `more ${id}`, matches }] : rows;
}

interface GlobalResultsProps {
  text: string;
  results: CollectionMatches[];
}

/** The matching items, under one heading for each collection. */
export function GlobalResults({ text, results }: GlobalResultsProps): ReactElement {
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const listPadding = useListPadding();
  const queryWords = getQueryWords(text);

  function renderRow({ item: row }: { item: ResultRow }): ReactElement {
    const { collection, fields, items, isTruncated } = row.matches;
    const collectionId = collection.id;
    switch (row.type) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <CollectionGlyph color={collection.color} icon={collection.icon} size={32} />
            <SectionLabel style={styles.name}>{collection.name}</SectionLabel>
            <Text variant="caption" color="textSecondary">
              {isTruncated
                ? `First ${items.length}`
                : formatCount(items.length, 'match', 'matches')}
            </Text>
          </View>
        );
      case 'item':
        return (
          <LocatedItemRow
            item={row.item}
            collection={collection}
            fields={fields}
            queryWords={queryWords}
            pathText={formatPath(row.item.path, collection.name)}
            onPress={() => navigation.navigate('Item', { collectionId, itemId: row.item.id })}
          />
        );
      case 'more':
        return (
          <Button
            variant="text"
            label="See all matches"
            accessibilityLabel={`See all matches in ${collection.name}`}
            onPress={() => navigation.navigate('Search', { collectionId, preset: { text } })}
          />
        );
    }
  }

  return (
    <FlashList
      data={results.flatMap(listRows)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={listPadding}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  name: { flex: 1 },
});
