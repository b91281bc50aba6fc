import type { ReactElement } from 'react';

import type { Passkey } from '@/api/passkeys';
import { CollectionGlyph } from '@/components/ui/collection_glyph';
import { confirm } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon_button';
import { ListRow } from '@/components/ui/list_row';
import { useFormatters } from '@/hooks/use_formatters';
import { useIsOnline } from '@/hooks/use_is_online';
import { useRemovePasskey } from '@/hooks/use_passkeys';

import { showPasskeyError } from './passkey_errors';

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const { formatRelativeTime } = useFormatters();
  const isOnline = useIsOnline();
  const removal = useRemovePasskey();
  const usage = passkey.lastUsedAt
    ? `Used ${formatRelativeTime(passkey.lastUsedAt)}`
    : 'Not used yet';

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove the passkey “${passkey.name}”?`,
      message: 'It will no longer sign you in. You can always sign in with a code.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(passkey.id, { onError: showPasskeyError });
  }

  return (
    <ListRow
      leading={<CollectionGlyph color="ochre" iconName="key-outline" />}
      title={passkey.name}
      subtitle={`Added ${formatRelativeTime(passkey.createdAt)} · ${usage}`}
      trailing={
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${passkey.name}`}
          disabled={!isOnline || removal.isPending}
          onPress={confirmRemoval}
        />
      }
    />
  );
}
