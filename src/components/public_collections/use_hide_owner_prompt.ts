import { StackActions, useNavigation } from '@react-navigation/native';

import { showSharingError } from '@/components/sharing/sharing_errors';
import { confirm } from '@/components/ui/dialogs';
import { showToast } from '@/components/ui/toast';
import { useHideOwner } from '@/hooks/use_moderation';
import type { Collection } from '@domain/model';

/** Asks, hides the collection's owner, and returns to Home. */
export function useHideOwnerPrompt({
  ownerId,
  ownerName,
}: Pick<Collection, 'ownerId' | 'ownerName'>): () => Promise<void> {
  const navigation = useNavigation();
  const hiding = useHideOwner();

  return async () => {
    const isConfirmed = await confirm({
      title: `Hide ${ownerName}?`,
      message:
        'You won’t see their public collections or be added to their other ones. They are not told, and you can undo this in Settings.',
      confirmLabel: 'Hide',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.dispatch(StackActions.popToTop());
    await hiding
      .mutateAsync(ownerId)
      .then(() => showToast(`${ownerName} is hidden`), showSharingError);
  };
}
