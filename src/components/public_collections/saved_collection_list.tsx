import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CollectionCard } from '@/components/home/collection_card';
import { EmptyState } from '@/components/ui/empty_state';
import { QueryState } from '@/components/ui/query_state';
import { SectionLabel } from '@/components/ui/section_label';
import { useCollections } from '@/hooks/use_collections';
import { spacing } from '@/theme/tokens';

/** The public collections that the user has opened before, which stay readable offline. */
export function SavedCollectionList(): ReactElement {
  return (
    <QueryState query={useCollections()} skeleton="cards">
      {(allCollections) => {
        const collections = allCollections.filter(({ role }) => role === null);
        return collections.length === 0 ? (
          <EmptyState
            illustration="offline"
            title="You’re offline"
            message="Connect to browse public collections. Those you open stay available offline."
          />
        ) : (
          <FlatList
            data={collections}
            keyExtractor={(collection) => collection.id}
            renderItem={({ item }) => <CollectionCard collection={item} />}
            contentContainerStyle={styles.cards}
            ListHeaderComponent={<SectionLabel>Saved on this phone</SectionLabel>}
          />
        );
      }}
    </QueryState>
  );
}

const styles = StyleSheet.create({ cards: { gap: 14, padding: spacing.lg } });
