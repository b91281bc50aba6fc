import type { ReactElement } from 'react';

import { DeletionSummary } from '@/components/account/deletion_summary';
import { ServerQueryState } from '@/components/sharing/server_query_state';
import { showSharingError } from '@/components/sharing/sharing_errors';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/dialogs';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { ScrollScreen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useAccountDeletionSummary, useDeleteAccount } from '@/hooks/use_account_deletion';
import { useFormatters } from '@/hooks/use_formatters';
import { useIsOnline } from '@/hooks/use_is_online';
import { useSession } from '@/hooks/use_session';

export function DeleteAccountScreen(): ReactElement {
  const { user } = useSession();
  const { formatCount } = useFormatters();
  const isOnline = useIsOnline();
  const query = useAccountDeletionSummary();
  const deletion = useDeleteAccount();
  const ownedCount = query.data?.ownedCollections.length;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: ownedCount
        ? `Delete your account and ${formatCount(ownedCount, 'collection')}?`
        : 'Delete your account?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletion
      .mutateAsync()
      .then(() => showToast('Your account was deleted'), showSharingError);
  }

  const footer = query.data && (
    <Button
      variant="destructive"
      label="Delete my account"
      disabled={!isOnline}
      isLoading={deletion.isPending}
      onPress={confirmDeletion}
    />
  );

  return (
    <ScrollScreen header={<Header title="Delete account" />} footer={footer}>
      <ServerQueryState query={query} offlineMessage="Connect to delete your account.">
        {(summary) => (
          <>
            <Notice
              tone="warning"
              title="This cannot be undone"
              message={`It deletes the account ${user.email} and every collection it owns, with their items and photos.`}
            />
            <DeletionSummary summary={summary} />
          </>
        )}
      </ServerQueryState>
    </ScrollScreen>
  );
}
