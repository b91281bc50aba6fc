import type { ReactElement } from 'react';

import { CardList } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list_row';
import { SectionLabel } from '@/components/ui/section_label';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use_formatters';
import { useQueuedChanges } from '@/hooks/use_sync_queue';
import { useSyncStatus } from '@/hooks/use_sync_status';

import { getChangeTitle } from './change_descriptions';

export function QueueList(): ReactElement | null {
  const formatters = useFormatters();
  const changes = useQueuedChanges().data ?? [];
  const unlistedCount = useSyncStatus().queuedCount - changes.length;
  if (changes.length === 0) return null;
  return (
    <>
      <SectionLabel>Waiting to send</SectionLabel>
      <CardList>
        {changes.map((summary) => (
          <ListRow
            key={summary.id}
            leading={<Icon name="clock-outline" size={22} color="textSecondary" />}
            title={getChangeTitle(summary, formatters)}
            subtitle={`${summary.collectionName} · ${formatters.formatRelativeTime(summary.queuedAt)}`}
          />
        ))}
      </CardList>
      {unlistedCount > 0 && (
        <Text color="textSecondary" align="center">
          and {formatters.formatCount(unlistedCount, 'more change')}
        </Text>
      )}
    </>
  );
}
