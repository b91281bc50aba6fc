import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CollectionCover, COVER_HEIGHT } from '@/components/collections/collection_cover';
import { ROLE_LABELS } from '@/components/collections/role_labels';
import { ItemThumbnail } from '@/components/photos/item_thumbnail';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress_bar';
import { Text } from '@/components/ui/text';
import type { CollectionSummary } from '@/database/queries/collections';
import { useCurrentMinute } from '@/hooks/use_current_minute';
import { useFormatters } from '@/hooks/use_formatters';
import { useDownloadProgress } from '@/hooks/use_sync_status';
import { spacing } from '@/theme/tokens';

export const CollectionCard = memo(function CollectionCard({
  collection,
}: {
  collection: CollectionSummary;
}): ReactElement {
  const navigation = useNavigation();
  const { formatCount, formatNumber, formatRelativeTime } = useFormatters();
  const download = useDownloadProgress(collection.id);
  const now = useCurrentMinute();
  const { role } = collection;

  const summary = download
    ? `Downloading ${formatNumber(download.downloadedCount)} of ${formatCount(download.totalCount, 'item')}`
    : `${formatCount(collection.itemCount, 'item')} · Updated ${formatRelativeTime(collection.updatedAt, now)}`;

  return (
    <Card onPress={() => navigation.navigate('Container', { collectionId: collection.id })}>
      <CollectionCover
        color={collection.color}
        icon={collection.icon}
        pictures={collection.coverItems.map((item) => (
          <ItemThumbnail
            key={item.id}
            item={item}
            collection={collection}
            size={COVER_HEIGHT}
            style={styles.picture}
          />
        ))}
      />
      <View style={styles.body}>
        <View style={styles.row}>
          <View style={styles.labels}>
            <Text variant="subheading" weight="bold" numberOfLines={2}>
              {collection.name}
            </Text>
            {role !== 'OWNER' && (
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                By {collection.ownerName}
              </Text>
            )}
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
          </View>
          {collection.isPublic && (
            <View role="img" aria-label="Public">
              <Icon name="earth" size={18} color="textSecondary" />
            </View>
          )}
          {role && <Badge label={ROLE_LABELS[role]} />}
        </View>
        {download && (
          <ProgressBar
            label={`Downloading ${collection.name}`}
            progress={download.downloadedCount / Math.max(1, download.totalCount)}
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: 11 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  picture: { width: '100%', height: '100%', borderRadius: 0 },
  labels: { flex: 1 },
});
