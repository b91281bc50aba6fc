import { confirm } from '@/components/ui/dialogs';
import { TRASH_RETENTION_DAYS } from '@domain/limits';
import type { Item } from '@domain/model';

import { useChangeActions } from './use_change_actions';

/** Returns a function that asks for confirmation and resolves to whether the item was deleted. */
export function useItemDeletion(collectionId: string): (item: Item) => Promise<boolean> {
  const { deleteWithUndo } = useChangeActions(collectionId);

  return async ({ id, name }) => {
    const isConfirmed = await confirm({
      title: `Delete “${name}”?`,
      message: `You can restore it from the trash for ${TRASH_RETENTION_DAYS} days.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return deleteWithUndo(
      (deletionId) => ({ kind: 'item.delete', id, deletionId }),
      `Deleted “${name}”`,
    );
  };
}
