import type { ReactElement } from 'react';

import { UnsentPhotoList } from '@/components/photos/unsent_photo_list';
import { ProblemList } from '@/components/sync/problem_list';
import { QueueList } from '@/components/sync/queue_list';
import { SyncOverview } from '@/components/sync/sync_overview';
import { EmptyState } from '@/components/ui/empty_state';
import { Header } from '@/components/ui/header';
import { QueryState } from '@/components/ui/query_state';
import { ScrollScreen } from '@/components/ui/screen';
import { usePhotoStore } from '@/hooks/photo_store';
import { useSyncProblems } from '@/hooks/use_sync_queue';
import { useSyncStatus } from '@/hooks/use_sync_status';

export function SyncStatusScreen(): ReactElement {
  const { queuedCount, problemCount } = useSyncStatus();
  const unsentPhotoCount = usePhotoStore((state) => state.unsentPhotos.length);
  const problemsQuery = useSyncProblems();
  return (
    <ScrollScreen header={<Header title="Sync" />}>
      <SyncOverview />
      <QueryState query={problemsQuery}>
        {(problems) => <ProblemList problems={problems} />}
      </QueryState>
      <QueueList />
      <UnsentPhotoList />
      {queuedCount + problemCount + unsentPhotoCount === 0 && (
        <EmptyState
          illustration="done"
          title="Nothing is waiting"
          message="Changes that you make offline are listed here until they have synced."
        />
      )}
    </ScrollScreen>
  );
}
