import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use_formatters';
import { spacing } from '@/theme/tokens';
import { MAX_QUANTITY } from '@domain/limits';
import type { Item } from '@domain/model';
import { getShortfall } from '@domain/quantities';

import { useChangeActions } from './use_change_actions';

/** A step is queued as a delta, so that steps made on two devices add up. */
export function ItemQuantity({ item, canEdit }: { item: Item; canEdit: boolean }): ReactElement {
  const { saveChange } = useChangeActions(item.collectionId);
  const { formatNumber } = useFormatters();
  const shortfall = getShortfall(item);

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <Text variant="rowTitle">Quantity held</Text>
        {item.qtyWanted > 0 && (
          <Text variant="caption" color="textSecondary">
            {`Wanted: ${formatNumber(item.qtyWanted)}`}
            {shortfall > 0 && (
              <Text color="error" weight="semibold">{` · Need ${formatNumber(shortfall)}`}</Text>
            )}
          </Text>
        )}
      </View>
      {canEdit ? (
        <Stepper
          label="Quantity held"
          value={item.qtyHeld}
          maximum={MAX_QUANTITY}
          onChange={(quantity) =>
            saveChange({ kind: 'item.adjustQuantity', id: item.id, delta: quantity - item.qtyHeld })
          }
        />
      ) : (
        <Text variant="heading">{formatNumber(item.qtyHeld)}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
