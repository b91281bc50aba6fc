import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Breadcrumb } from '@/components/containers/breadcrumb';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { CollectionGlyph } from '@/components/ui/collection_glyph';
import { ListRow } from '@/components/ui/list_row';
import { Text } from '@/components/ui/text';
import { EMPTY_FILTER } from '@/database/queries/item_filter';
import { useChildContainers, useContainer } from '@/hooks/use_containers';
import { useFormatters } from '@/hooks/use_formatters';
import { useContainerItems } from '@/hooks/use_items';
import { spacing } from '@/theme/tokens';
import type { Collection, Field, ItemSort } from '@domain/model';

import { PreviewItem } from './preview_item';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 20;
const SORT: ItemSort = { key: 'name', direction: 'ascending' };

interface StrangerPreviewProps {
  collection: Collection;
  publicFields: Field[];
}

/** A browsable miniature of the collection, with only what a non-member would get. */
export function StrangerPreview({ collection, publicFields }: StrangerPreviewProps): ReactElement {
  const collectionId = collection.id;
  const { formatCount } = useFormatters();
  const [containerId, setContainerId] = useState(collectionId);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const container = useContainer(collectionId, containerId).data;
  const children = useChildContainers(collectionId, containerId).data ?? [];
  const itemList = useContainerItems({
    collectionId,
    containerId,
    sort: SORT,
    filter: EMPTY_FILTER,
  });
  // The list keeps the previous container's rows while it loads.
  const items = itemList.items.filter((item) => item.containerId === containerId);
  const hasMore = children.length > rowCount || items.length > rowCount || itemList.hasMore;

  function openContainer(id: string): void {
    setContainerId(id);
    setRowCount(INITIAL_ROW_COUNT);
  }

  function showMore(): void {
    setRowCount(rowCount + ROW_COUNT_STEP);
    if (items.length < rowCount + ROW_COUNT_STEP) itemList.loadMore();
  }

  return (
    <CardList>
      <View style={styles.header}>
        <View style={styles.identity}>
          <CollectionGlyph color={collection.color} icon={collection.icon} size={48} />
          <View style={styles.labels}>
            <Text variant="subheading" weight="bold">
              {collection.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              By {collection.ownerName}
            </Text>
          </View>
        </View>
        {collection.description ? <Text>{collection.description}</Text> : null}
      </View>
      {containerId !== collectionId && (
        <View style={styles.breadcrumb}>
          <Breadcrumb
            collection={collection}
            path={container?.path ?? []}
            onSelect={openContainer}
          />
        </View>
      )}
      {children.slice(0, rowCount).map(({ id, name, itemCount }) => (
        <ListRow
          key={id}
          icon="folder-outline"
          title={name}
          value={formatCount(itemCount, 'item')}
          hasChevron
          onPress={() => openContainer(id)}
        />
      ))}
      {items.slice(0, rowCount).map((item) => (
        <PreviewItem
          key={item.id}
          collection={collection}
          item={item}
          publicFields={publicFields}
        />
      ))}
      {hasMore && <Button variant="text" label="Show more" onPress={showMore} />}
    </CardList>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  breadcrumb: { paddingHorizontal: spacing.lg },
});
