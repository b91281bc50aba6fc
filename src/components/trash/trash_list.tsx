import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { useChangeActions } from '@/components/items/use_change_actions';
import { EmptyState } from '@/components/ui/empty_state';
import { Notice } from '@/components/ui/notice';
import { QueryState } from '@/components/ui/query_state';
import { useListPadding } from '@/components/ui/use_list_padding';
import type { TrashEntry } from '@/database/queries/trash';
import type { LocalCollection } from '@/database/schema/catalogue';
import { useTrash } from '@/hooks/use_trash';
import { TRASH_RETENTION_DAYS } from '@domain/limits';
import { hasPermission } from '@domain/roles';

import { TrashRow } from './trash_row';

const RETENTION_TEXT = `Deleted items and containers stay here for ${TRASH_RETENTION_DAYS} days.`;

export function TrashList({ collection }: { collection: LocalCollection }): ReactElement {
  const { query, loadMore } = useTrash(collection.id);
  const { saveChange } = useChangeActions(collection.id);
  const listPadding = useListPadding();
  const canRestore = hasPermission(collection.role, 'editContent');
  const message = canRestore
    ? RETENTION_TEXT
    : `${RETENTION_TEXT} Members who can edit can restore them.`;

  function renderEntry({ item: entry }: { item: TrashEntry }): ReactElement {
    const restore = (title: string): void => {
      void saveChange({ kind: 'trash.restore', deletionId: entry.deletionId }, `Restored ${title}`);
    };
    return (
      <TrashRow
        entry={entry}
        collection={collection}
        onRestore={canRestore ? restore : undefined}
      />
    );
  }

  return (
    <QueryState query={query}>
      {(entries) =>
        entries.length === 0 ? (
          <EmptyState illustration="trash" title="The trash is empty" message={RETENTION_TEXT} />
        ) : (
          <FlashList
            data={entries}
            keyExtractor={(entry) => entry.deletionId}
            renderItem={renderEntry}
            onEndReached={loadMore}
            ListHeaderComponent={<Notice icon="clock-outline" message={message} />}
            contentContainerStyle={listPadding}
          />
        )
      }
    </QueryState>
  );
}
