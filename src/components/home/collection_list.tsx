import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useListBottomPadding } from '@/components/ui/floating_action';
import { QueryState } from '@/components/ui/query_state';
import { useSyncRefreshControl } from '@/components/ui/refresh_control';
import { Skeleton } from '@/components/ui/skeleton';
import type { CollectionSummary } from '@/database/queries/collections';
import { useCollections } from '@/hooks/use_collections';
import { useIsFirstSync } from '@/hooks/use_sync_status';
import { spacing } from '@/theme/tokens';

import { CollectionCard } from './collection_card';
import { SearchShortcut } from './search_shortcut';

interface CollectionListProps {
  isListed: (collection: CollectionSummary) => boolean;
  emptyState: ReactElement;
  footer?: ReactElement;
}

export function CollectionList({
  isListed,
  emptyState,
  footer,
}: CollectionListProps): ReactElement {
  const query = useCollections();
  const isFirstSync = useIsFirstSync();
  const refreshControl = useSyncRefreshControl();
  const paddingBottom = useListBottomPadding();
  const listRef = useRef<FlatList<CollectionSummary>>(null);
  useScrollToTop(listRef);

  // The list is known to be empty only after a read that follows the first sync.
  const [isListComplete, setIsListComplete] = useState(false);
  if (!isListComplete && !isFirstSync && !query.isFetching) setIsListComplete(true);

  return (
    <QueryState query={query} skeleton="cards">
      {(allCollections) => {
        const collections = allCollections.filter(isListed);
        const isEmpty = collections.length === 0;
        return (
          <FlatList
            ref={listRef}
            data={collections}
            keyExtractor={(collection) => collection.id}
            renderItem={({ item }) => <CollectionCard collection={item} />}
            refreshControl={refreshControl}
            contentContainerStyle={isEmpty ? styles.empty : [styles.cards, { paddingBottom }]}
            ListHeaderComponent={isEmpty ? null : <SearchShortcut />}
            ListFooterComponent={isEmpty ? null : footer}
            ListEmptyComponent={isListComplete ? emptyState : <Skeleton variant="cards" />}
          />
        );
      }}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  cards: { gap: 14, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
