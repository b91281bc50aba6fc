import { useState } from 'react';
import { useStore } from 'zustand';

import { useChangeActions } from '@/components/items/use_change_actions';
import { confirm } from '@/components/ui/dialogs';
import type { Change } from '@/database/change';
import type { SelectionStore } from '@/hooks/selection_store';
import { useFormatters } from '@/hooks/use_formatters';
import { TRASH_RETENTION_DAYS } from '@domain/limits';
import type { BulkAction } from '@domain/model';

export interface BulkEdit {
  /** The size of the selection, as in "3 items". */
  countText: string;
  isSaving: boolean;
  applyAction: (action: BulkAction, successMessage: string) => Promise<void>;
  deleteItems: () => Promise<void>;
}

/** Each action is one queued change. The selection ends when it is saved, and stays on failure. */
export function useBulkEdit(collectionId: string, selection: SelectionStore): BulkEdit {
  const { saveChange, deleteWithUndo } = useChangeActions(collectionId);
  const { formatCount } = useFormatters();
  const { itemIds, exit } = useStore(selection);
  const countText = formatCount(itemIds.size, 'item');
  const [isSaving, setIsSaving] = useState(false);

  async function finishSave(isSaved: Promise<boolean>): Promise<void> {
    setIsSaving(true);
    if (await isSaved) exit();
    else setIsSaving(false);
  }

  function createChange(action: BulkAction): Change {
    return { kind: 'items.edit', itemIds: Array.from(itemIds), action };
  }

  return {
    countText,
    isSaving,
    applyAction: (action, successMessage) =>
      finishSave(saveChange(createChange(action), successMessage)),
    async deleteItems() {
      const isConfirmed = await confirm({
        title: `Delete ${countText}?`,
        message: `Deleted items stay in the trash for ${TRASH_RETENTION_DAYS} days.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await finishSave(
        deleteWithUndo(
          (deletionId) => createChange({ type: 'delete', deletionId }),
          `Deleted ${countText}`,
        ),
      );
    },
  };
}
