import { type ReactElement, useState } from 'react';

import { useItemFilter } from '@/components/filters/use_item_filter';
import { EmptyListState } from '@/components/items/empty_list_state';
import { ItemListProvider } from '@/components/items/item_list_context';
import { SelectionBar } from '@/components/selection/selection_bar';
import { SelectionHeader } from '@/components/selection/selection_header';
import { useSelection } from '@/components/selection/use_selection';
import { QueryState } from '@/components/ui/query_state';
import { Screen } from '@/components/ui/screen';
import { readContainerItemIds } from '@/database/queries/container_items';
import type { ChildContainer, ContainerDetails } from '@/database/queries/containers';
import { countFilterConditions, EMPTY_FILTER } from '@/database/queries/item_filter';
import { useChildContainers } from '@/hooks/use_containers';
import { useReader } from '@/hooks/use_database_query';
import { useContainerItems } from '@/hooks/use_items';
import { type ListPreferences, resolveSort } from '@/hooks/use_list_preferences';
import { hasPermission } from '@domain/roles';

import { AddMenu } from './add_menu';
import type { CollectionProps } from './collection_loader';
import { ContainerHeader } from './container_header';
import { ContainerList } from './container_list';
import { ContainerMenu } from './container_menu';
import { ContainerPlaceholder } from './container_placeholder';
import { ItemsToolbar } from './items_toolbar';
import { NestedItemsButton } from './nested_items_button';

interface ContainerViewProps extends CollectionProps {
  container: ContainerDetails;
  preferences: ListPreferences;
  onPreferencesChange: (changes: Partial<ListPreferences>) => void;
}

export function ContainerView({
  collection,
  fields,
  container,
  preferences: { layout, sort: storedSort },
  onPreferencesChange,
}: ContainerViewProps): ReactElement {
  const reader = useReader();
  const canEdit = hasPermission(collection.role, 'editContent');
  const { selection, isSelecting } = useSelection(canEdit);
  const [filter, setFilter] = useItemFilter(fields, EMPTY_FILTER);
  const [childMenu, setChildMenu] = useState<{ child: ChildContainer; isOpen: boolean }>();
  const [isHeadingVisible, setIsHeadingVisible] = useState(true);

  const sort = resolveSort(storedSort, fields);
  const scope = { collectionId: collection.id, containerId: container.id, filter };
  const itemList = useContainerItems({ ...scope, sort });
  const childrenQuery = useChildContainers(collection.id, container.id);

  function renderPlaceholder(): ReactElement | null {
    if (container.directItemCount === 0) {
      if (container.itemCount > 0) return <NestedItemsButton container={container} />;
      if (container.containerCount > 0) return null;
      return <ContainerPlaceholder collection={collection} container={container} />;
    }
    if (itemList.items.length > 0) return null;
    return (
      <QueryState query={itemList.query}>
        {() =>
          countFilterConditions(filter) > 0 && (
            <EmptyListState
              collectionId={collection.id}
              illustration="search"
              title="No matching items"
              message="Nothing in this container matches these filters."
              action={{
                label: 'Clear filters',
                variant: 'secondary',
                onPress: () => setFilter(EMPTY_FILTER),
              }}
            />
          )
        }
      </QueryState>
    );
  }

  const header = isSelecting ? (
    <SelectionHeader selection={selection} readAllIds={() => readContainerItemIds(reader, scope)} />
  ) : (
    <ContainerHeader
      collection={collection}
      container={container}
      isHeadingVisible={isHeadingVisible}
      onSelectItems={() => selection.getState().select([])}
    />
  );
  const selectionBar = isSelecting && (
    <SelectionBar
      collection={collection}
      fields={fields}
      selection={selection}
      containerId={container.id}
    />
  );

  return (
    <Screen header={header} footer={selectionBar}>
      <ItemListProvider collection={collection} fields={fields} selection={selection}>
        <QueryState query={childrenQuery}>
          {(childContainers) => (
            <ContainerList
              collection={collection}
              container={container}
              childContainers={childContainers}
              itemList={itemList}
              layout={layout}
              isReorderable={canEdit && sort.key === 'position' && layout === 'list'}
              isSelecting={isSelecting}
              footer={renderPlaceholder()}
              onHeadingVisibilityChange={setIsHeadingVisible}
              onContainerLongPress={
                canEdit ? (child) => setChildMenu({ child, isOpen: true }) : undefined
              }
              toolbar={
                <ItemsToolbar
                  scope={scope}
                  fields={fields}
                  preferences={{ sort, layout }}
                  onPreferencesChange={onPreferencesChange}
                  onFilterChange={setFilter}
                  disabled={isSelecting}
                />
              }
            />
          )}
        </QueryState>
      </ItemListProvider>
      {canEdit && !isSelecting && <AddMenu collection={collection} container={container} />}
      {childMenu && (
        <ContainerMenu
          isOpen={childMenu.isOpen}
          onClose={() => setChildMenu({ ...childMenu, isOpen: false })}
          collection={collection}
          container={{ ...childMenu.child, parentId: container.id }}
        />
      )}
    </Screen>
  );
}
