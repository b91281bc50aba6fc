import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ItemThumbnail } from '@/components/photos/item_thumbnail';
import { Button } from '@/components/ui/button';
import { CollectionGlyph } from '@/components/ui/collection_glyph';
import { Text } from '@/components/ui/text';
import type { TrashEntry } from '@/database/queries/trash';
import { formatPath } from '@/formatting/item_text';
import { useFormatters } from '@/hooks/use_formatters';
import { createStyles } from '@/theme/create_styles';
import { spacing } from '@/theme/tokens';
import type { Collection } from '@domain/model';

const THUMBNAIL_SIZE = 48;
const EXPIRY_WARNING_DAYS = 3;

interface TrashRowProps {
  entry: TrashEntry;
  collection: Collection;
  /** Absent for a member who cannot edit. */
  onRestore?: (title: string) => void;
}

export function TrashRow({ entry, collection, onRestore }: TrashRowProps): ReactElement {
  const styles = useStyles();
  const { formatCount, formatRelativeTime } = useFormatters();
  const { containerName, containerCount, itemCount, sampleItem, remainingDays } = entry;
  const itemCountText = formatCount(itemCount, 'item');
  const origin = `From ${formatPath(entry.path, collection.name)}`;
  const remainingText = `${formatCount(remainingDays, 'day')} left`.replace(/ /g, '\u00a0');

  let title = sampleItem?.name ?? itemCountText;
  let detail = origin;
  if (containerName !== null) {
    const nested = containerCount > 0 ? `${formatCount(containerCount, 'container')}, ` : '';
    title = containerName;
    detail = `${nested}${itemCountText} · ${origin}`;
  } else if (itemCount > 1) {
    title = itemCountText;
    detail = `Including ${sampleItem?.name}`;
  }

  return (
    <View style={styles.row} testID="trash-row">
      {containerName === null && sampleItem ? (
        <ItemThumbnail item={sampleItem} collection={collection} size={THUMBNAIL_SIZE} />
      ) : (
        <CollectionGlyph color={collection.color} iconName="folder-outline" size={THUMBNAIL_SIZE} />
      )}
      <View style={styles.lines}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {detail}
        </Text>
        <Text
          variant="caption"
          color={remainingDays <= EXPIRY_WARNING_DAYS ? 'error' : 'textSecondary'}
        >
          {`Deleted ${formatRelativeTime(entry.deletedAt)} · ${remainingText}`}
        </Text>
      </View>
      {onRestore && (
        <Button
          variant="secondary"
          size="compact"
          label="Restore"
          accessibilityLabel={`Restore ${title}`}
          onPress={() => onRestore(title)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  lines: { flex: 1, gap: 1 },
}));
