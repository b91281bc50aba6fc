import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListValuesLine } from '@/components/items/list_values_line';
import { ItemThumbnail } from '@/components/photos/item_thumbnail';
import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/tokens';
import type { Collection, Field, Item } from '@domain/model';

interface PreviewItemProps {
  collection: Collection;
  item: Item;
  publicFields: Field[];
}

/** Everything that a stranger can read about an item, including what lists omit. */
export function PreviewItem({ collection, item, publicFields }: PreviewItemProps): ReactElement {
  const fields = publicFields.map((field) => ({ ...field, showInList: true }));
  return (
    <View style={styles.row}>
      <ItemThumbnail item={item} collection={collection} size={48} />
      <View style={styles.labels}>
        <Text variant="rowTitle" numberOfLines={2}>
          {item.name}
        </Text>
        <ListValuesLine item={item} fields={fields} />
        {item.description ? (
          <Text variant="caption" color="textSecondary">
            {item.description}
          </Text>
        ) : null}
        {item.tags.length > 0 && (
          <Text variant="caption" color="accentText">
            {item.tags.join(' · ')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  labels: { flex: 1, justifyContent: 'center' },
});
