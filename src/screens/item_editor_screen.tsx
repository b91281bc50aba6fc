import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import {
  CollectionLoader,
  type CollectionProps,
  StateScreen,
} from '@/components/containers/collection_loader';
import { getDraftKey, type ItemDraft } from '@/components/item_editor/item_draft';
import { ItemEditor } from '@/components/item_editor/item_editor';
import { MissingItemState } from '@/components/items/missing_item_state';
import { QueryState } from '@/components/ui/query_state';
import { useDraft } from '@/hooks/use_draft';
import { useItem } from '@/hooks/use_items';
import { useSyncProblem } from '@/hooks/use_sync_queue';
import type { RootStackParams } from '@/navigation/route_params';
import type { ScreenProps } from '@/navigation/screen_props';

function EditorLoader({ params }: { params: RootStackParams['ItemEditor'] }): ReactElement {
  const { collectionId, itemId, rejectedChangeId } = params;
  const storedDraft = useDraft<ItemDraft>(getDraftKey(params));
  const itemQuery = useItem(collectionId, itemId ?? '');
  const problemQuery = useSyncProblem(rejectedChangeId);
  const { data: item } = itemQuery;
  const { data: problem } = problemQuery;

  const isLoaded = storedDraft.isLoaded && item !== undefined && problem !== undefined;
  const hasSource = itemId === undefined || Boolean(item ?? problem ?? storedDraft.draft);
  // Once open, the editor stays open even if its item disappears.
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && isLoaded && hasSource && !itemQuery.isFetching) setIsOpen(true);

  function renderEditor(props: CollectionProps): ReactElement {
    if (isOpen) {
      return (
        <ItemEditor
          {...props}
          params={params}
          item={item ?? null}
          storedDraft={storedDraft}
          rejectedChange={problem?.change}
          rejectionMessage={problem?.message}
        />
      );
    }
    const pendingQuery: UseQueryResult = item === undefined ? itemQuery : problemQuery;
    return (
      <StateScreen>
        <QueryState query={pendingQuery} skeleton="form">
          {() => isLoaded && !hasSource && <MissingItemState collectionId={collectionId} />}
        </QueryState>
      </StateScreen>
    );
  }

  return <CollectionLoader collectionId={collectionId}>{renderEditor}</CollectionLoader>;
}

export function ItemEditorScreen({ route }: ScreenProps<'ItemEditor'>): ReactElement {
  return <EditorLoader key={getDraftKey(route.params)} params={route.params} />;
}
