import { describeError } from '@/api/error_messages';
import { showErrorToast, showToast } from '@/components/ui/toast';
import type { Change } from '@/database/change';
import { useServices } from '@/hooks/use_services';
import { useSubmitChange } from '@/hooks/use_submit_change';
import type { SubmitOptions } from '@/sync/queue/enqueue';

interface ChangeActions {
  /** Resolves to whether `change` was saved. A failure is shown as a toast. */
  saveChange: (
    change: Change,
    successMessage?: string,
    options?: SubmitOptions,
  ) => Promise<boolean>;
  /** Saves the deletion that `createChange` returns, then shows `message` with Undo. */
  deleteWithUndo: (
    createChange: (deletionId: string) => Change,
    message: string,
  ) => Promise<boolean>;
}

/** Submits changes that have no form in which to show an error. */
export function useChangeActions(collectionId: string): ChangeActions {
  const submit = useSubmitChange();
  const { createId } = useServices();

  const saveChange: ChangeActions['saveChange'] = async (change, successMessage, options) => {
    try {
      await submit(collectionId, change, options);
    } catch (error) {
      showErrorToast(describeError(error));
      return false;
    }
    if (successMessage) showToast(successMessage);
    return true;
  };

  const deleteWithUndo: ChangeActions['deleteWithUndo'] = async (createChange, message) => {
    const deletionId = createId();
    if (!(await saveChange(createChange(deletionId)))) return false;
    showToast(message, {
      action: { label: 'Undo', onPress: () => saveChange({ kind: 'trash.restore', deletionId }) },
    });
    return true;
  };

  return { saveChange, deleteWithUndo };
}
