import { type ReactElement, useEffect, useState } from 'react';

import type { DriveBackup } from '@/api/backups';
import { describeTransferError } from '@/api/transfer_errors';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { confirm } from '@/components/ui/dialogs';
import { ListRow } from '@/components/ui/list_row';
import { Notice } from '@/components/ui/notice';
import { Skeleton } from '@/components/ui/skeleton';
import { useDriveBackups, useDriveConnection } from '@/hooks/use_drive';
import { useFormatters } from '@/hooks/use_formatters';
import { useIsOnline } from '@/hooks/use_is_online';

const PAGE_SIZE = 10;

/** The date, the time and the extension that an export appends to the collection's name. */
const NAME_SUFFIX = /( \d{4}-\d\d-\d\d .*)?\.json$/;

interface DriveBackupListProps {
  onRestore: (fileId: string) => void;
  disabled: boolean;
}

export function DriveBackupList({
  onRestore,
  disabled,
}: DriveBackupListProps): ReactElement | null {
  const isOnline = useIsOnline();
  const { formatRelativeTime } = useFormatters();
  const { data: backups, error, refetch } = useDriveBackups();
  const { refetch: refetchConnection } = useDriveConnection();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  // The failure may be a revoked grant, which changes the connection's state.
  useEffect(() => {
    if (error) void refetchConnection();
  }, [error, refetchConnection]);

  if (!backups && error) {
    return (
      <Notice
        tone="warning"
        message={describeTransferError(error)}
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  if (!backups) return isOnline ? <Skeleton /> : null;
  if (backups.length === 0) {
    return (
      <Notice message="No backups on this Drive yet. Make one with Backup, in a collection’s menu." />
    );
  }

  async function confirmRestore(backup: DriveBackup): Promise<void> {
    const isConfirmed = await confirm({
      title: `Restore “${backup.name.replace(NAME_SUFFIX, '')}”?`,
      message: 'It becomes a new, private collection. Your other collections stay as they are.',
      confirmLabel: 'Restore',
    });
    if (isConfirmed) onRestore(backup.id);
  }
  return (
    <>
      <CardList>
        {backups.slice(0, shownCount).map((backup) => (
          <ListRow
            key={backup.id}
            icon="backup-restore"
            title={backup.name.replace(NAME_SUFFIX, '')}
            subtitle={`Saved ${formatRelativeTime(backup.createdAt)}`}
            hasChevron
            disabled={disabled || !isOnline}
            onPress={() => confirmRestore(backup)}
          />
        ))}
      </CardList>
      {shownCount < backups.length && (
        <Button
          variant="text"
          label="Show older backups"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
