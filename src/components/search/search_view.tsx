import { type ReactElement, useCallback, useDeferredValue, useState } from 'react';

import type { CollectionProps } from '@/components/containers/collection_loader';
import { listFilterConditions } from '@/components/filters/filter_text';
import { useItemFilter } from '@/components/filters/use_item_filter';
import { EmptyListState } from '@/components/items/empty_list_state';
import { ItemListProvider } from '@/components/items/item_list_context';
import { usePrint } from '@/components/items/use_print';
import { SelectionBar } from '@/components/selection/selection_bar';
import { SelectionHeader } from '@/components/selection/selection_header';
import { useSelection } from '@/components/selection/use_selection';
import { EmptyState } from '@/components/ui/empty_state';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon_button';
import { QueryState } from '@/components/ui/query_state';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search_field';
import { countFilterConditions, EMPTY_FILTER } from '@/database/queries/item_filter';
import { readSearchItemIds } from '@/database/queries/search';
import { useContainer } from '@/hooks/use_containers';
import { useReader } from '@/hooks/use_database_query';
import { useSearch } from '@/hooks/use_search';
import { usePrintContext } from '@/hooks/use_print_context';
import type { SearchPreset } from '@/navigation/route_params';
import { buildSearchSheet } from '@/printing/item_sheets';
import { MAX_SEARCH_QUERY_LENGTH } from '@domain/limits';
import { hasPermission } from '@domain/roles';

import { SearchChips } from './search_chips';
import { toItemFilter } from './search_preset';
import { SearchResults, TRUNCATION_NOTE } from './search_results';
import { SearchState } from './search_state';

interface SearchViewProps extends CollectionProps {
  preset?: SearchPreset;
}

export function SearchView({ collection, fields, preset }: SearchViewProps): ReactElement {
  const collectionId = collection.id;
  const reader = useReader();
  const printContext = usePrintContext(collection.name, fields);
  const canEdit = hasPermission(collection.role, 'editContent');
  const { selection, isSelecting } = useSelection(canEdit);
  const startSelection = useCallback(() => selection.getState().select([]), [selection]);

  const [typedText, setTypedText] = useState(preset?.text ?? '');
  const [filter, setFilter] = useItemFilter(fields, toItemFilter(preset ?? {}));
  const [scopeId, setScopeId] = useState(preset?.containerId ?? collectionId);
  const { data: container } = useContainer(collectionId, scopeId);
  const scope = scopeId === collectionId ? null : { id: scopeId, name: container?.name ?? '' };

  // The input renders first, and the list follows when the thread is free.
  const text = useDeferredValue(typedText.trim());
  const isNarrowed = scope !== null || countFilterConditions(filter) > 0;
  const isEnabled = text !== '' || isNarrowed || preset !== undefined;
  const search = { collectionId, text, containerId: scope?.id, filter };
  const { query, items, isTruncated } = useSearch(search, { isEnabled });

  const { print, isPrinting } = usePrint(() => {
    const conditions = listFilterConditions(filter, fields, printContext.separators);
    const criteria = [
      ...(text === '' ? [] : [`“${text}”`]),
      ...(scope ? [`In ${scope.name}`] : []),
      ...conditions.map(({ label }) => label),
    ];
    const note = isTruncated ? TRUNCATION_NOTE : undefined;
    return buildSearchSheet({ items, criteria, note }, printContext);
  });

  function clearFilters(): void {
    setFilter(EMPTY_FILTER);
    setScopeId(collectionId);
  }

  function renderResults(): ReactElement {
    if (items.length > 0) {
      return (
        <SearchResults
          collectionId={collectionId}
          collectionName={collection.name}
          items={items}
          isTruncated={isTruncated}
          text={text}
          searchKey={JSON.stringify(search)}
          onSelect={canEdit && !isSelecting ? startSelection : undefined}
        />
      );
    }
    return (
      <SearchState>
        <EmptyListState
          collectionId={collectionId}
          illustration="search"
          title="No results"
          message={isNarrowed ? 'Nothing matches these filters.' : 'Try fewer or shorter words.'}
          action={
            isNarrowed
              ? { label: 'Clear filters', variant: 'secondary', onPress: clearFilters }
              : undefined
          }
        />
      </SearchState>
    );
  }

  const header = isSelecting ? (
    <SelectionHeader selection={selection} readAllIds={() => readSearchItemIds(reader, search)} />
  ) : (
    <Header
      actions={
        <IconButton
          icon="printer-outline"
          label="Print"
          disabled={!isEnabled || items.length === 0 || isPrinting}
          onPress={print}
        />
      }
    >
      <SearchField
        label="Search"
        placeholder={`Search ${collection.name}`}
        value={typedText}
        onChangeText={setTypedText}
        maxLength={MAX_SEARCH_QUERY_LENGTH}
        autoFocus={!isEnabled}
      />
    </Header>
  );

  return (
    <Screen
      header={header}
      footer={
        isSelecting && (
          <SelectionBar collection={collection} fields={fields} selection={selection} />
        )
      }
    >
      <SearchChips
        collection={collection}
        fields={fields}
        filter={filter}
        onChange={setFilter}
        scope={scope}
        onScopeChange={setScopeId}
        disabled={isSelecting}
      />
      <ItemListProvider collection={collection} fields={fields} selection={selection}>
        {isEnabled ? (
          <QueryState query={query}>{renderResults}</QueryState>
        ) : (
          <SearchState>
            <EmptyState
              illustration="search"
              title="Find an item"
              message="By its name, description, tags or fields."
            />
          </SearchState>
        )}
      </ItemListProvider>
    </Screen>
  );
}
