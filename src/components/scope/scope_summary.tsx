import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { SummaryStrip } from '@/components/ui/summary_strip';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use_formatters';
import { useDownloadProgress } from '@/hooks/use_sync_status';

import type { LoadedScope } from './scope_loader';

/** The name and the counts of the collection or container that a screen covers. */
export function ScopeSummary({
  name,
  container,
}: Pick<LoadedScope, 'name' | 'container'>): ReactElement {
  const { formatNumber } = useFormatters();
  const isDownloading = useDownloadProgress(container.collectionId) !== null;
  const counts = [
    { count: container.itemCount, noun: 'item' },
    { count: container.pieceCount, noun: 'piece' },
    { count: container.containerCount, noun: 'container' },
  ];
  return (
    <>
      <Text role="heading" variant="title" numberOfLines={2}>
        {name}
      </Text>
      <SummaryStrip
        entries={counts.map(({ count, noun }) => ({
          value: formatNumber(count),
          label: count === 1 ? noun : `${noun}s`,
        }))}
      />
      {isDownloading && (
        <Notice
          tone="warning"
          message="This collection is still downloading, so some items are missing."
        />
      )}
    </>
  );
}
