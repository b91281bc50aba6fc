import { useState } from 'react';

import type { Change } from '@/database/change';
import type { Draft } from '@/hooks/use_draft';
import { usePhotoEdits } from '@/hooks/use_photo_edits';
import { useServices } from '@/hooks/use_services';
import type { RootStackParams } from '@/navigation/route_params';
import { mergeFieldValues } from '@domain/item_edits';
import type { Item } from '@domain/model';

import {
  buildDraftChanges,
  createEditDraft,
  createNewItemDraft,
  getDraftKey,
  getItemStatus,
  hasEdits,
  type ItemDraft,
  rebaseDraft,
} from './item_draft';
import type { FormContext } from './item_form_values';

export interface EditorSources {
  params: RootStackParams['ItemEditor'];
  item: Item | null;
  rejectedChange?: Change;
  storedDraft: Draft<ItemDraft>;
}

export interface EditorSession {
  /** Increments whenever the form starts again from a new `initialDraft`. */
  formKey: number;
  initialDraft: ItemDraft;
  isRestored: boolean;
  storeDraft: (draft: ItemDraft | null) => void;
  /** Rejects if nothing was saved. */
  submitDraft: (draft: ItemDraft, context: FormContext) => Promise<void>;
  discardDraft: (draft: ItemDraft) => Promise<void>;
  /** Starts again from the stored item, with the edits of `draft` entered. */
  loadLatestVersion: (draft: ItemDraft, context: FormContext) => void;
  /** Starts again as if no draft had been stored. */
  reset: () => void;
  startNextItem: (containerId: string) => void;
}

/** Decides what the form starts from, and where its input goes. */
export function useEditorSession(sources: EditorSources): EditorSession {
  const { params, item, rejectedChange, storedDraft } = sources;
  const { createId } = useServices();
  const { submitWithPhotos, discardPhotoEdits } = usePhotoEdits();

  function createDraft(): ItemDraft {
    if (rejectedChange?.kind === 'item.create') {
      return createNewItemDraft(rejectedChange.id, params.containerId, rejectedChange.properties);
    }
    const edits = rejectedChange?.kind === 'item.update' ? rejectedChange.properties : undefined;
    if (item) return createEditDraft(item, edits);
    const prefill = edits && {
      ...edits,
      fieldValues: mergeFieldValues({}, edits.fieldValues ?? {}),
    };
    return createNewItemDraft(createId(), params.containerId, prefill ?? params.prefill);
  }

  const [start, setStart] = useState(() => ({
    formKey: 0,
    initialDraft: storedDraft.draft ?? createDraft(),
    isRestored: storedDraft.draft !== null,
  }));

  function restartForm(initialDraft: ItemDraft): void {
    setStart(({ formKey }) => ({ formKey: formKey + 1, initialDraft, isRestored: false }));
  }

  function storeDraft(draft: ItemDraft | null): void {
    void (draft ? storedDraft.saveDraft(draft) : storedDraft.clearDraft());
  }

  return {
    ...start,
    storeDraft,

    async submitDraft(draft, context) {
      const isDeleted = getItemStatus(draft, item, context) === 'deleted';
      const savedDraft = isDeleted ? { ...draft, itemId: createId(), baseVersion: null } : draft;
      await submitWithPhotos({
        collectionId: params.collectionId,
        itemId: savedDraft.itemId,
        changes: buildDraftChanges(savedDraft, context),
        edits: savedDraft.photoEdits,
        draftKey: getDraftKey(params),
        previousTags: draft.base.tags,
        replacedProblemId: params.rejectedChangeId,
      });
    },

    async discardDraft({ photoEdits }) {
      await storedDraft.clearDraft();
      await discardPhotoEdits(photoEdits);
    },

    loadLatestVersion(draft, context) {
      if (!item) return;
      const rebasedDraft = rebaseDraft(draft, item, context);
      storeDraft(hasEdits(rebasedDraft, context) ? rebasedDraft : null);
      restartForm(rebasedDraft);
    },

    reset: () => restartForm(createDraft()),
    startNextItem: (containerId) => restartForm(createNewItemDraft(createId(), containerId)),
  };
}
