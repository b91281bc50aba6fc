import { StackActions, useNavigation } from '@react-navigation/native';

import { showSharingError } from '@/components/sharing/sharing_errors';
import { confirm } from '@/components/ui/dialogs';
import { showToast } from '@/components/ui/toast';
import { useLeaveCollection } from '@/hooks/use_members';
import type { Collection } from '@domain/model';

/** Asks, leaves the collection, and returns to Home. */
export function useLeavePrompt({ id, name }: Pick<Collection, 'id' | 'name'>): () => Promise<void> {
  const navigation = useNavigation();
  const leaving = useLeaveCollection(id);

  return async () => {
    const isConfirmed = await confirm({
      title: `Leave “${name}”?`,
      message: 'Items you added stay in it. To come back, you’ll need a new invitation.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await leaving.mutateAsync();
      navigation.dispatch(StackActions.popToTop());
      showToast(`You left “${name}”`);
    } catch (error) {
      showSharingError(error);
    }
  };
}
