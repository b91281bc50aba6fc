import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { ItemRow } from '@/components/items/item_row';
import type { CollectionAppearance } from '@/components/items/item_view_props';
import { useChangeActions } from '@/components/items/use_change_actions';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use_formatters';
import { useServices } from '@/hooks/use_services';
import { createStyles } from '@/theme/create_styles';
import { MIN_TOUCH_SIZE, radius } from '@/theme/tokens';
import type { Field, Item } from '@domain/model';
import { getShortfall } from '@domain/quantities';

function AddOneButton({ item }: { item: Item }): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const { saveChange } = useChangeActions(item.collectionId);
  const adjustQuantity = (delta: number): Promise<boolean> =>
    saveChange({ kind: 'item.adjustQuantity', id: item.id, delta });

  async function addOne(): Promise<void> {
    haptics.play('selection');
    // The last piece removes the row, so the toast is the only way back.
    if ((await adjustQuantity(1)) && getShortfall(item) === 1) {
      showToast(`“${item.name}” is restocked`, {
        action: { label: 'Undo', onPress: () => adjustQuantity(-1) },
      });
    }
  }

  return (
    <Touchable aria-label={`Add one ${item.name}`} onPress={addOne} style={styles.button}>
      <Text variant="label" maxFontSizeMultiplier={1.4}>
        +1
      </Text>
    </Touchable>
  );
}

interface RestockRowProps extends CollectionAppearance {
  item: Item;
  fields: Field[];
  canEdit: boolean;
}

export const RestockRow = memo(function RestockRow({
  item,
  fields,
  canEdit,
  ...appearance
}: RestockRowProps): ReactElement {
  const { navigate } = useNavigation();
  const { formatNumber } = useFormatters();

  return (
    <ItemRow
      item={item}
      collection={appearance}
      fields={fields}
      onPress={() => navigate('Item', { collectionId: item.collectionId, itemId: item.id })}
      trailing={canEdit && <AddOneButton item={item} />}
    >
      <Text variant="caption" color="textSecondary">
        Have{' '}
        <Text color="text" weight="medium">
          {formatNumber(item.qtyHeld)}
        </Text>{' '}
        of{' '}
        <Text color="text" weight="medium">
          {formatNumber(item.qtyWanted)}
        </Text>
      </Text>
    </ItemRow>
  );
});

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
