import { FlashList } from '@shopify/flash-list';
import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListItemRow, ListItemTile } from '@/components/items/list_items';
import { useChangeActions } from '@/components/items/use_change_actions';
import { useSyncRefreshControl } from '@/components/ui/refresh_control';
import { Button } from '@/components/ui/button';
import { useListBottomPadding } from '@/components/ui/floating_action';
import { ReorderableList } from '@/components/ui/reorderable_list';
import { SectionLabel } from '@/components/ui/section_label';
import type { ChildContainer, ContainerDetails } from '@/database/queries/containers';
import type { LocalCollection } from '@/database/schema/catalogue';
import { useFormatters } from '@/hooks/use_formatters';
import type { ItemList } from '@/hooks/use_item_list';
import type { ListLayout } from '@/hooks/use_list_preferences';
import { spacing } from '@/theme/tokens';
import type { Item } from '@domain/model';
import { getLevelLabel } from '@domain/tree';

import { ContainerCard } from './container_card';
import { ContainerOverview } from './container_overview';
import { buildItemRows, buildLeadingRows, type ContainerRow } from './container_rows';
import { GridRow, useColumnCount } from './grid_row';
import { useOpenContainer } from './use_open_container';

/** A container with items shows this many rows of child containers until "Show all". */
const COLLAPSED_ROW_COUNT = 3;

/** The scroll offset at which the container's heading has left the screen. */
const HEADING_END_OFFSET = 72;

interface ContainerListProps {
  collection: LocalCollection;
  container: ContainerDetails;
  childContainers: ChildContainer[];
  itemList: ItemList<Item>;
  layout: ListLayout;
  isReorderable: boolean;
  isSelecting: boolean;
  toolbar: ReactElement;
  /** Follows the last row: an empty state or a skeleton. */
  footer: ReactElement | null;
  onHeadingVisibilityChange: (isVisible: boolean) => void;
  onContainerLongPress?: (container: ChildContainer) => void;
}

export function ContainerList(props: ContainerListProps): ReactElement {
  const { collection, container, childContainers, itemList, isSelecting } = props;
  const { onContainerLongPress } = props;
  const openContainer = useOpenContainer(collection.id);
  const { saveChange } = useChangeActions(collection.id);
  const { formatNumber } = useFormatters();
  const refreshControl = useSyncRefreshControl(collection.id);
  const paddingBottom = useListBottomPadding();
  const columnCount = useColumnCount();
  const [isExpanded, setIsExpanded] = useState(false);

  const hasItems = container.directItemCount > 0;
  const collapsedCount = COLLAPSED_ROW_COUNT * columnCount;
  const isCollapsible = hasItems && childContainers.length > collapsedCount;
  const visibleContainers =
    isCollapsible && !isExpanded ? childContainers.slice(0, collapsedCount) : childContainers;
  const leadingRows = buildLeadingRows(visibleContainers, hasItems, columnCount);

  const expandButton = isCollapsible && (
    <Button
      variant="text"
      size="compact"
      label={isExpanded ? 'Show fewer' : `Show all ${formatNumber(childContainers.length)}`}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.expandButton}
    />
  );

  function renderCard(child: ChildContainer): ReactElement {
    return (
      <ContainerCard
        container={child}
        color={collection.color}
        onPress={() => openContainer(child.id)}
        onLongPress={onContainerLongPress && (() => onContainerLongPress(child))}
      />
    );
  }

  function renderRow(row: ContainerRow): ReactElement {
    switch (row.type) {
      case 'containersLabel':
        return (
          <SectionLabel style={[styles.margins, styles.label]} trailing={expandButton}>
            {getLevelLabel(collection.levelLabels, container.path.length + 1) ?? 'Containers'}
          </SectionLabel>
        );
      case 'containers':
        return <GridRow columnCount={columnCount} cells={row.containers.map(renderCard)} />;
      case 'itemsToolbar':
        return props.toolbar;
      case 'item':
        return (
          <View style={styles.margins}>
            <ListItemRow item={row.item} />
          </View>
        );
      case 'tiles':
        return (
          <GridRow
            columnCount={columnCount}
            cells={row.items.map((item, index) => (
              <ListItemTile key={index} item={item} />
            ))}
          />
        );
    }
  }

  function reportScrollOffset(offset: number): void {
    props.onHeadingVisibilityChange(offset < HEADING_END_OFFSET);
  }

  const overview = <ContainerOverview collection={collection} container={container} />;
  const listProps = {
    testID: 'container-list',
    ListFooterComponent: props.footer,
    contentContainerStyle: { paddingBottom },
    onEndReached: itemList.loadMore,
    onEndReachedThreshold: 2,
  };

  if (props.isReorderable && hasItems) {
    return (
      <ReorderableList
        {...listProps}
        data={itemList.items}
        getKey={({ id }) => id}
        getLabel={({ name }) => name}
        disabled={isSelecting}
        windowSize={5}
        onScrollOffsetChange={reportScrollOffset}
        onReorder={(id, afterId) => saveChange({ kind: 'item.reorder', id, afterId })}
        ListHeaderComponent={
          <>
            {overview}
            {leadingRows.map((row) => (
              <Fragment key={row.key}>{renderRow(row)}</Fragment>
            ))}
          </>
        }
        renderItem={(item, dragHandle) => (
          <View style={styles.margins}>
            <ListItemRow item={item} dragHandle={dragHandle} />
          </View>
        )}
      />
    );
  }

  return (
    <FlashList
      {...listProps}
      data={[...leadingRows, ...buildItemRows(itemList.items, props.layout, columnCount)]}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={overview}
      refreshControl={refreshControl}
      onScroll={({ nativeEvent }) => reportScrollOffset(nativeEvent.contentOffset.y)}
      // Anchoring would follow a row to its new index after a change of sort.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: spacing.lg },
  label: { minHeight: 30 },
  expandButton: { marginRight: -spacing.md },
});
