import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';

import type { ItemStatus } from './item_draft';

interface EditorNoticesProps {
  canEdit: boolean;
  itemStatus: ItemStatus;
  /** Why the server refused the change that is being fixed. */
  rejectionMessage?: string;
  isRestoredDraft: boolean;
  onLoadChanges: () => void;
  onDiscardDraft: () => void;
}

export function EditorNotices(props: EditorNoticesProps): ReactElement {
  const { canEdit, itemStatus, rejectionMessage, isRestoredDraft } = props;
  if (!canEdit) {
    return (
      <Notice
        tone="warning"
        icon="lock-outline"
        title="You can only view this collection"
        message="Ask an admin for write access to save this item."
      />
    );
  }

  return (
    <>
      {rejectionMessage && (
        <Notice tone="warning" title="This change could not be sent" message={rejectionMessage} />
      )}
      {itemStatus === 'deleted' && (
        <Notice
          tone="warning"
          title="This item was deleted"
          message="What you entered is still here. Saving adds it as a new item."
        />
      )}
      {itemStatus === 'changed' && (
        <Notice
          tone="warning"
          title="This item changed after you opened it"
          message="Load the latest version to combine it with what you entered."
          action={{ label: 'Load latest version', onPress: props.onLoadChanges }}
        />
      )}
      {isRestoredDraft && (
        <Notice
          icon="history"
          message="Your unsaved changes were restored."
          action={{ label: 'Discard them', onPress: props.onDiscardDraft }}
        />
      )}
    </>
  );
}
