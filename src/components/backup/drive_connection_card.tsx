import type { ReactElement, ReactNode } from 'react';

import { describeTransferError } from '@/api/transfer_errors';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CollectionGlyph } from '@/components/ui/collection_glyph';
import { confirm } from '@/components/ui/dialogs';
import { ListRow } from '@/components/ui/list_row';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress_bar';
import { showErrorToast } from '@/components/ui/toast';
import { useConnectDrive, useDisconnectDrive, useDriveConnection } from '@/hooks/use_drive';
import { useIsOnline } from '@/hooks/use_is_online';

const STATUS_TEXTS = {
  connected: { title: 'Connected', subtitle: 'Vitrine sees only its own files.' },
  disconnected: {
    title: 'Not connected',
    subtitle: 'Vitrine will see only the files that it creates.',
  },
  revoked: {
    title: 'Access has ended',
    subtitle: 'Google no longer lets Vitrine in. Connect again.',
  },
  disabled: { title: 'Not available', subtitle: 'Google Drive isn’t set up on this server.' },
};
const LOADING_TEXT = { title: 'Google Drive', subtitle: 'Checking the connection' };
const OFFLINE_TEXT = { title: 'You’re offline', subtitle: 'Google Drive needs a connection.' };

export const TOAST_ERRORS = {
  onError: (error: Error): void => showErrorToast(describeTransferError(error)),
};

/** The state of the user's Drive connection. `children` appear while it is connected. */
export function DriveConnectionCard({ children }: { children?: ReactNode }): ReactElement {
  const isOnline = useIsOnline();
  const { data, error, refetch } = useDriveConnection();
  const connection = useConnectDrive();
  const status = data?.status;
  if (!status && error && isOnline) {
    return (
      <Notice
        tone="warning"
        message={describeTransferError(error)}
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  const fallbackText = isOnline ? LOADING_TEXT : OFFLINE_TEXT;
  return (
    <Card isPadded>
      <ListRow
        isFlush
        leading={
          <CollectionGlyph
            iconName="google-drive"
            color={status === 'connected' ? 'sage' : 'ochre'}
            size={44}
          />
        }
        {...(status ? STATUS_TEXTS[status] : fallbackText)}
      />
      {!status && isOnline && <ProgressBar label={LOADING_TEXT.subtitle} />}
      {(status === 'disconnected' || status === 'revoked') && (
        <Button
          label="Connect Google Drive"
          disabled={!isOnline}
          isLoading={connection.isPending}
          onPress={() => connection.mutate(undefined, TOAST_ERRORS)}
        />
      )}
      {status === 'connected' && children}
    </Card>
  );
}

export function DisconnectDriveButton(): ReactElement | null {
  const isOnline = useIsOnline();
  const status = useDriveConnection().data?.status;
  const disconnection = useDisconnectDrive();
  if (status !== 'connected' && status !== 'revoked') return null;

  async function disconnect(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Disconnect Google Drive?',
      message: 'Weekly backups stop for all your collections. The files on your Drive stay.',
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed) disconnection.mutate(undefined, TOAST_ERRORS);
  }
  return (
    <Button
      variant="text"
      label="Disconnect Google Drive"
      disabled={!isOnline}
      isLoading={disconnection.isPending}
      onPress={disconnect}
    />
  );
}
