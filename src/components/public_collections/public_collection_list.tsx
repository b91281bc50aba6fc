import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useCallback, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { PublicCollection } from '@/api/public_collections';
import { ServerQueryState } from '@/components/sharing/server_query_state';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty_state';
import { useRefreshControl } from '@/components/ui/use_refresh_control';
import { type PublicScope, usePublicCollections } from '@/hooks/use_public_collections';
import { spacing } from '@/theme/tokens';

import { PublicCollectionCard } from './public_collection_card';

interface PublicCollectionListProps {
  searchText: string;
  scope: PublicScope;
}

function NoCollections({ searchText, scope }: PublicCollectionListProps): ReactElement {
  if (searchText !== '') {
    return <EmptyState illustration="search" title="No matches" message="Try another word." />;
  }
  return scope === 'watched' ? (
    <EmptyState
      title="Nothing watched yet"
      message="Open a public collection and tap the bell to keep it here."
    />
  ) : (
    <EmptyState
      illustration="people"
      title="Nothing on display yet"
      message="Be the first: open one of your collections and choose Publish from its menu."
    />
  );
}

export function PublicCollectionList(props: PublicCollectionListProps): ReactElement {
  const query = usePublicCollections(props.searchText, props.scope);
  const { refetch, fetchNextPage, hasNextPage, isFetching } = query;
  const refreshControl = useRefreshControl(refetch);
  const listRef = useRef<FlatList<PublicCollection>>(null);
  useScrollToTop(listRef);
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const footer = hasNextPage ? (
    <Button
      variant="text"
      label={query.isFetchNextPageError ? 'Try again' : 'Show more'}
      isLoading={query.isFetchingNextPage}
      onPress={() => fetchNextPage()}
    />
  ) : null;

  return (
    <ServerQueryState
      query={query}
      skeleton="cards"
      offlineMessage="Connect to browse collections."
    >
      {(collections) => (
        <FlatList
          // A new search starts at the top.
          key={`${props.scope}:${props.searchText}`}
          ref={listRef}
          data={collections}
          keyExtractor={(collection) => collection.id}
          renderItem={({ item }) => <PublicCollectionCard collection={item} />}
          onEndReached={() => hasNextPage && !isFetching && !query.isError && fetchNextPage()}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={collections.length === 0 ? styles.empty : styles.cards}
          ListEmptyComponent={<NoCollections {...props} />}
          ListFooterComponent={footer}
        />
      )}
    </ServerQueryState>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  cards: { gap: 14, padding: spacing.lg, paddingTop: spacing.xs },
});
