import type { ComponentProps, ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty_state';
import { useDownloadProgress } from '@/hooks/use_sync_status';

type EmptyListStateProps = ComponentProps<typeof EmptyState> & { collectionId: string };

/** An empty state that does not claim "nothing here" while the collection is still incomplete. */
export function EmptyListState({ collectionId, ...props }: EmptyListStateProps): ReactElement {
  const isDownloading = useDownloadProgress(collectionId) !== null;
  if (!isDownloading) return <EmptyState {...props} />;

  return (
    <EmptyState
      illustration="clock"
      title="Still downloading"
      message="Items appear here as they reach this phone."
    />
  );
}
