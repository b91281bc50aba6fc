import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HomeHeader } from '@/components/home/home_header';
import { PublicCollectionList } from '@/components/public_collections/public_collection_list';
import { SavedCollectionList } from '@/components/public_collections/saved_collection_list';
import { Chip } from '@/components/ui/chip';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search_field';
import { useDebouncedValue } from '@/hooks/use_debounced_value';
import { useIsOnline } from '@/hooks/use_is_online';
import { spacing } from '@/theme/tokens';
import { MAX_SEARCH_QUERY_LENGTH } from '@domain/limits';

const SEARCH_DELAY_MS = 200;

export function PublicCollectionsScreen(): ReactElement {
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const [isWatchedOnly, setIsWatchedOnly] = useState(false);
  const searchText = useDebouncedValue(
    text.trim().slice(0, MAX_SEARCH_QUERY_LENGTH),
    SEARCH_DELAY_MS,
  );

  return (
    <Screen header={<HomeHeader title="Public" />}>
      {isOnline ? (
        <>
          <View style={styles.controls}>
            <View style={styles.search}>
              <SearchField
                label="Search public collections"
                placeholder="Search"
                value={text}
                onChangeText={setText}
              />
            </View>
            <Chip
              label="Watching"
              icon="bell-outline"
              isSelected={isWatchedOnly}
              onPress={() => setIsWatchedOnly(!isWatchedOnly)}
            />
          </View>
          <PublicCollectionList searchText={searchText} scope={isWatchedOnly ? 'watched' : 'all'} />
        </>
      ) : (
        <SavedCollectionList />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: 10,
  },
  search: { flex: 1 },
});
