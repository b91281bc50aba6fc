import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ItemThumbnail } from '@/components/photos/item_thumbnail';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getListValues } from '@/formatting/item_text';
import { useInputLocale } from '@/hooks/use_input_locale';
import { createStyles } from '@/theme/create_styles';
import { radius, spacing } from '@/theme/tokens';

import type { ItemViewProps } from './item_view_props';
import { QuantityBadge } from './quantity_badge';
import { SelectionMark } from './selection_mark';

export function ItemTile({
  item,
  collection,
  fields,
  isSelected,
  onPress,
  onLongPress,
}: ItemViewProps): ReactElement {
  const styles = useStyles();
  const { separators } = useInputLocale();
  const values = getListValues(item, fields, separators);
  const isSelecting = isSelected !== undefined;

  return (
    <Touchable
      testID="item-tile"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <ItemThumbnail item={item} collection={collection} />
      <View style={styles.lines}>
        <Text variant="label" weight="semibold" numberOfLines={2} testID="item-name">
          {item.name}
        </Text>
        {values.length > 0 && (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {values.map(({ text }) => text).join(' · ')}
          </Text>
        )}
      </View>
      <View style={styles.overlay}>
        <QuantityBadge item={item} />
        {isSelecting && (
          <View style={styles.mark}>
            <SelectionMark isSelected={isSelected} />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  lines: { gap: 2, paddingHorizontal: spacing.md, paddingVertical: spacing.sm + 2 },
  overlay: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row-reverse',
    alignItems: 'flex-start',
  },
  mark: { marginRight: 'auto' },
}));
