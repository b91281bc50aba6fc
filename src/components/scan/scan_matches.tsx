import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeError } from '@/api/error_messages';
import { LocatedItemRow } from '@/components/items/located_item_row';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { showErrorToast, showToast } from '@/components/ui/toast';
import type { LocatedItem } from '@/database/queries/container_paths';
import { formatPath } from '@/formatting/item_text';
import { useFormatters } from '@/hooks/use_formatters';
import { useSubmitChange } from '@/hooks/use_submit_change';
import type { Collection } from '@domain/model';

interface ScanMatchesProps {
  collection: Collection;
  matches: LocatedItem[];
  onAddAsNew(): void;
  onClose(): void;
}

/** The items that carry the scanned code. With several, each row has its own "+1". */
export function ScanMatches(props: ScanMatchesProps): ReactElement {
  const { collection, matches, onAddAsNew, onClose } = props;
  const navigation = useNavigation();
  const submit = useSubmitChange();
  const { formatNumber } = useFormatters();
  const onlyMatch = matches.length === 1 ? matches[0] : undefined;

  async function addOneMore({ id, name, qtyHeld }: LocatedItem): Promise<void> {
    onClose();
    try {
      await submit(collection.id, { kind: 'item.adjustQuantity', id, delta: 1 });
      showToast(`${name}: ${formatNumber(qtyHeld + 1)} held`);
    } catch (error) {
      showErrorToast(describeError(error));
    }
  }

  function openItem(itemId: string): void {
    onClose();
    navigation.navigate('Item', { collectionId: collection.id, itemId });
  }

  function renderTrailing(item: LocatedItem): ReactElement {
    if (onlyMatch) return <Icon name="chevron-right" color="textSecondary" />;
    return (
      <Button
        variant="secondary"
        size="compact"
        label="+1"
        accessibilityLabel={`Add one more ${item.name}`}
        onPress={() => addOneMore(item)}
      />
    );
  }

  return (
    <>
      <View>
        {matches.map((item) => (
          <LocatedItemRow
            key={item.id}
            item={item}
            collection={collection}
            fields={[]}
            pathText={formatPath(item.path, collection.name)}
            trailing={renderTrailing(item)}
            onPress={() => openItem(item.id)}
          />
        ))}
      </View>
      {onlyMatch && <Button label="Add one more" onPress={() => addOneMore(onlyMatch)} />}
      <Button variant="secondary" label="Add as a new item" onPress={onAddAsNew} />
    </>
  );
}
