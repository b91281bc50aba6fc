import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemThumbnail } from '@/components/photos/item_thumbnail';
import { Text } from '@/components/ui/text';
import { getListValues } from '@/formatting/item_text';
import { useInputLocale } from '@/hooks/use_input_locale';
import { spacing } from '@/theme/tokens';
import type { Collection, Field, Item } from '@domain/model';

interface PreviewItemProps {
  collection: Collection;
  item: Item;
  publicFields: Field[];
}

/** Everything that a stranger can read about an item, including what lists omit. */
export function PreviewItem({ collection, item, publicFields }: PreviewItemProps): ReactElement {
  const { separators } = useInputLocale();
  const fields = publicFields.map((field) => ({ ...field, showInList: true }));
  return (
    <View style={styles.row}>
      <ItemThumbnail item={item} collection={collection} size={48} />
      <View style={styles.labels}>
        <Text variant="rowTitle" numberOfLines={2}>
          {item.name}
        </Text>
        <View style={styles.values}>
          {getListValues(item, fields, separators).map(({ fieldId, label, text }) => (
            <Text key={fieldId} variant="caption" color="textSecondary" style={styles.value}>
              {label}{' '}
              <Text color="text" weight="medium">
                {text}
              </Text>
            </Text>
          ))}
        </View>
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
  values: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  value: { flexShrink: 1 },
  labels: { flex: 1, justifyContent: 'center' },
});
