import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { ItemThumbnail } from '@/components/photos/item_thumbnail';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { createStyles } from '@/theme/create_styles';
import { spacing } from '@/theme/tokens';
import { getShortfall } from '@domain/quantities';

import { HighlightedText } from './highlighted_text';
import type { ItemViewProps } from './item_view_props';
import { ListValuesLine } from './list_values_line';
import { QuantityBadge } from './quantity_badge';
import { SelectionMark } from './selection_mark';
import { useIsNarrowLayout } from './use_is_narrow_layout';

const THUMBNAIL_SIZE = 56;

export interface ItemRowProps extends ItemViewProps {
  queryWords?: readonly string[];
  /** Set when `children` state the quantity held, so that the badge only shows a shortfall. */
  isQuantityInline?: boolean;
  /** Further lines below the field values. */
  children?: ReactNode;
  /** A control at the end of the row, outside its touch target. */
  trailing?: ReactNode;
}

/** The row has no horizontal margin of its own. */
export function ItemRow({
  item,
  collection,
  fields,
  queryWords,
  isQuantityInline = false,
  isSelected,
  onPress,
  onLongPress,
  children,
  trailing,
}: ItemRowProps): ReactElement {
  const styles = useStyles();
  const isSelecting = isSelected !== undefined;
  const hasBadge = getShortfall(item) > 0 || (!isQuantityInline && item.qtyHeld !== 1);
  const isNarrow = useIsNarrowLayout();
  const badge = hasBadge && (
    <View style={isNarrow && styles.stackedBadge}>
      <QuantityBadge item={item} />
    </View>
  );

  return (
    <View style={styles.row} testID="item-row">
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={onPress}
        onLongPress={onLongPress}
        style={styles.target}
      >
        {isSelecting && <SelectionMark isSelected={isSelected} />}
        <ItemThumbnail item={item} collection={collection} size={THUMBNAIL_SIZE} />
        <View style={styles.lines}>
          <Text variant="rowTitle" numberOfLines={2} testID="item-name">
            <HighlightedText text={item.name} queryWords={queryWords} />
          </Text>
          <ListValuesLine item={item} fields={fields} queryWords={queryWords} />
          {children}
          {isNarrow && badge}
        </View>
        {!isNarrow && badge}
      </Touchable>
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  stackedBadge: { alignSelf: 'flex-start', marginTop: 2 },
  lines: { flex: 1, gap: 1 },
}));
