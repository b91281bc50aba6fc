import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemThumbnail } from '@/components/photos/item_thumbnail';
import { Text } from '@/components/ui/text';
import { formatPath } from '@/formatting/item_text';
import { spacing } from '@/theme/tokens';
import type { Collection } from '@domain/model';

import { getEntryName } from './scan_batch';
import { describeMatches, NO_DETAILS_FOUND } from './scan_text';
import type { ResolvedEntry } from './use_scan_batch';

interface ScanEntrySummaryProps {
  collection: Collection;
  entry: ResolvedEntry;
}

function describeEntry({ collection, entry }: ScanEntrySummaryProps): string {
  const { match, status, product } = entry;
  if (match) return `${describeMatches([match])} · ${formatPath(match.path, collection.name)}`;
  if (product) return product.description || 'New item';
  if (status === 'lookingUp') return 'Looking up details…';
  return status === 'notFound' ? NO_DETAILS_FOUND : 'Details unavailable for now';
}

/** The picture, name and lookup status of a scanned product. */
export function ScanEntrySummary(props: ScanEntrySummaryProps): ReactElement {
  const { code, match, product } = props.entry;
  const sourceUrl = product?.imageUrl;
  const photos = sourceUrl
    ? [{ id: code, url: null, thumbnailUrl: null, sourceUrl, position: 0 }]
    : [];
  return (
    <View style={styles.summary}>
      <ItemThumbnail item={match ?? { id: code, photos }} collection={props.collection} size={52} />
      <View style={styles.lines}>
        <Text variant="rowTitle" numberOfLines={2}>
          {match?.name ?? getEntryName(props.entry)}
        </Text>
        <Text variant="caption" color={match ? 'accentText' : 'textSecondary'} numberOfLines={2}>
          {describeEntry(props)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1 },
});
