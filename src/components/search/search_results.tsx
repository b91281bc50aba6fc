import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { DownloadNotice } from '@/components/items/download_notice';
import { useItemViewProps } from '@/components/items/item_list_context';
import { LocatedItemRow } from '@/components/items/located_item_row';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SectionLabel } from '@/components/ui/section_label';
import { useBottomInset } from '@/components/ui/use_bottom_inset';
import type { LocatedItem } from '@/database/queries/container_paths';
import { formatPath } from '@/formatting/item_text';
import { useFormatters } from '@/hooks/use_formatters';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';
import { MAX_SEARCH_RESULTS } from '@domain/limits';
import { getQueryWords } from '@domain/search';

export const TRUNCATION_NOTE = `Only the first ${MAX_SEARCH_RESULTS} matches are listed. Add a word or a filter to narrow the search.`;

interface ResultRowProps {
  item: LocatedItem;
  collectionName: string;
  queryWords: string[];
}

const ResultRow = memo(function ResultRow({
  item,
  collectionName,
  queryWords,
}: ResultRowProps): ReactElement {
  return (
    <LocatedItemRow
      {...useItemViewProps(item)}
      pathText={formatPath(item.path, collectionName)}
      queryWords={queryWords}
    />
  );
});

interface SearchResultsProps {
  collectionId: string;
  collectionName: string;
  items: LocatedItem[];
  isTruncated: boolean;
  text: string;
  /** Changes with the search but not with its results; the list then returns to its top. */
  searchKey: string;
  /** Absent when selection mode is unavailable or already active. */
  onSelect?: () => void;
}

export const SearchResults = memo(function SearchResults({
  collectionId,
  collectionName,
  items,
  isTruncated,
  text,
  searchKey,
  onSelect,
}: SearchResultsProps): ReactElement {
  const { formatCount, formatNumber } = useFormatters();
  const paddingBottom = useBottomInset() + spacing.xl;
  const queryWords = useMemo(() => getQueryWords(text), [text]);
  const list = useRef<FlashListRef<LocatedItem>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [searchKey]);

  const selectButton = onSelect && (
    <Button variant="text" size="compact" label="Select" onPress={onSelect} style={styles.select} />
  );
  const header = (
    <View>
      <DownloadNotice collectionId={collectionId} />
      <SectionLabel trailing={selectButton} style={styles.label}>
        {isTruncated
          ? `${formatNumber(items.length)}+ results`
          : formatCount(items.length, 'result')}
      </SectionLabel>
      {isTruncated && <Notice message={TRUNCATION_NOTE} style={styles.note} />}
    </View>
  );

  return (
    <FlashList
      ref={list}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ResultRow item={item} collectionName={collectionName} queryWords={queryWords} />
      )}
      ListHeaderComponent={header}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
});

const styles = StyleSheet.create({
  label: { minHeight: MIN_TOUCH_SIZE },
  select: { marginRight: -spacing.md },
  note: { marginBottom: spacing.sm },
});
