import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PendingInvite } from '@/api/members';
import { showSharingError } from '@/components/sharing/sharing_errors';
import { CollectionGlyph } from '@/components/ui/collection_glyph';
import { confirm } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon_button';
import { ListRow } from '@/components/ui/list_row';
import { useFormatters } from '@/hooks/use_formatters';
import { useIsOnline } from '@/hooks/use_is_online';
import { useRevokeInvite } from '@/hooks/use_members';
import { radius } from '@/theme/tokens';

interface InviteRowProps {
  collectionId: string;
  invite: PendingInvite;
}

export function InviteRow({ collectionId, invite }: InviteRowProps): ReactElement {
  const { formatRelativeTime } = useFormatters();
  const isOnline = useIsOnline();
  const revocation = useRevokeInvite(collectionId);

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Revoke this invitation?',
      message: `The link sent to ${invite.email} will stop working.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    // A refused revocation can unmount this row, after which `mutate` would drop its callbacks.
    if (isConfirmed) await revocation.mutateAsync(invite.id).catch(showSharingError);
  }

  return (
    <ListRow
      leading={<CollectionGlyph color="ochre" iconName="email-outline" style={styles.glyph} />}
      title={invite.email}
      subtitle={`Invited ${formatRelativeTime(invite.createdAt)}`}
      trailing={
        <IconButton
          icon="close"
          label={`Revoke the invitation to ${invite.email}`}
          disabled={!isOnline || revocation.isPending}
          onPress={confirmRevocation}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ glyph: { borderRadius: radius.pill } });
