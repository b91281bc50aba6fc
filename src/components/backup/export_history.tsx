import type { ReactElement } from 'react';

import { describeExportFailure } from '@/api/transfer_errors';
import { Section } from '@/components/transfer/section';
import { CardList } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list_row';
import { useBackupState } from '@/hooks/use_drive';
import { useFormatters } from '@/hooks/use_formatters';

export function ExportHistory({ collectionId }: { collectionId: string }): ReactElement | null {
  const { formatRelativeTime } = useFormatters();
  const logs = useBackupState(collectionId).data?.logs.filter((log) => log.status !== 'running');
  if (!logs?.length) return null;
  return (
    <Section title="Recent exports">
      <CardList>
        {logs.map((log) => {
          const isSaved = log.status === 'ok';
          return (
            <ListRow
              key={log.id}
              leading={
                <Icon
                  name={isSaved ? 'check-circle-outline' : 'alert-circle-outline'}
                  size={22}
                  color={isSaved ? 'success' : 'error'}
                />
              }
              title={`${log.isAutomatic ? 'Weekly backup' : 'Export'} ${isSaved ? 'saved' : 'failed'}`}
              subtitle={isSaved ? undefined : describeExportFailure(log)}
              value={formatRelativeTime(log.at)}
            />
          );
        })}
      </CardList>
    </Section>
  );
}
