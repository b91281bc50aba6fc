import type { ReactElement } from 'react';

import { describeError } from '@/api/error_messages';
import { confirm, type ConfirmOptions } from '@/components/ui/dialogs';
import { ListRow } from '@/components/ui/list_row';
import { showErrorToast } from '@/components/ui/toast';
import { useFormatters } from '@/hooks/use_formatters';
import { useAuth } from '@/hooks/use_session';

export function SignOutRow(): ReactElement {
  const { countUnsentChanges, signOut } = useAuth();
  const { formatCount } = useFormatters();

  function getPrompt(unsentCount: number): ConfirmOptions {
    if (unsentCount === 0) {
      return {
        title: 'Sign out?',
        message: 'Your collections stay in your account, and come back when you sign in.',
        confirmLabel: 'Sign out',
      };
    }
    return {
      title: `Sign out and lose ${formatCount(unsentCount, 'unsent change')}?`,
      message: 'What has not synced exists only on this phone, and signing out deletes it.',
      confirmLabel: 'Sign out anyway',
      cancelLabel: 'Stay signed in',
      isDestructive: true,
    };
  }

  async function confirmSignOut(): Promise<void> {
    try {
      if (await confirm(getPrompt(await countUnsentChanges()))) await signOut();
    } catch (error) {
      showErrorToast(describeError(error));
    }
  }

  return <ListRow icon="logout" title="Sign out" onPress={confirmSignOut} />;
}
