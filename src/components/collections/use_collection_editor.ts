import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { Collection } from '@domain/model';

import { describeError } from '@/api/error_messages';
import { confirm } from '@/components/ui/dialogs';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useUnsavedChangesGuard } from '@/components/ui/use_unsaved_changes_guard';
import { readContainerDetails } from '@/database/queries/containers';
import { createIssueResolver } from '@/hooks/issue_resolver';
import { useReader } from '@/hooks/use_database_query';
import { useFormatters } from '@/hooks/use_formatters';
import { useServices } from '@/hooks/use_services';
import { useSubmitChange } from '@/hooks/use_submit_change';

import {
  type CollectionForm,
  getCreationChanges,
  getUpdateChanges,
  validateCollectionForm,
} from './collection_form';

/** `initialForm` is what the editor opened on, so that a restored draft changes nothing else. */
export interface CollectionDraft {
  initialForm: CollectionForm;
  values: CollectionForm;
}

export interface CollectionEditorOptions {
  /** `null` for a new collection. */
  collection: Collection | null;
  initialDraft: CollectionDraft;
  draftKey: string;
  saveDraft: (draft: CollectionDraft) => unknown;
  clearDraft: () => unknown;
}

interface CollectionEditor {
  form: UseFormReturn<CollectionForm>;
  saveCollection: () => Promise<void>;
  deleteCollection: (collection: Collection) => Promise<void>;
}

const resolver = createIssueResolver(validateCollectionForm);

export function useCollectionEditor({
  collection,
  initialDraft,
  draftKey,
  saveDraft,
  clearDraft,
}: CollectionEditorOptions): CollectionEditor {
  const navigation = useNavigation();
  const { createId } = useServices();
  const { formatCount } = useFormatters();
  const reader = useReader();
  const submit = useSubmitChange();
  const { initialForm } = initialDraft;
  const form = useForm({
    defaultValues: initialForm,
    values: initialDraft.values,
    resetOptions: { keepDefaultValues: true },
    resolver,
  });
  const { leave } = useUnsavedChangesGuard(form.formState.isDirty, clearDraft);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true, isDirty: true },
        callback: ({ values, isDirty }) =>
          isDirty ? saveDraft({ initialForm, values }) : clearDraft(),
      }),
    [form, initialForm, saveDraft, clearDraft],
  );

  async function createCollection(values: CollectionForm): Promise<void> {
    const collectionId = createId();
    await submit(collectionId, getCreationChanges(collectionId, values, createId), { draftKey });
    leave(() => {
      navigation.dispatch(StackActions.replace('Container', { collectionId }));
      if (values.shouldPublish) navigation.navigate('Publish', { collectionId });
    });
  }

  async function updateCollection(collectionId: string, values: CollectionForm): Promise<void> {
    await submit(collectionId, getUpdateChanges(collectionId, initialForm, values), { draftKey });
    leave();
  }

  const saveCollection = form.handleSubmit(async (values) => {
    try {
      await (collection ? updateCollection(collection.id, values) : createCollection(values));
    } catch (error) {
      showErrorToast(describeError(error));
    }
  });

  async function deleteCollection({ id, name }: Collection): Promise<void> {
    try {
      const itemCount = (await readContainerDetails(reader, id))?.itemCount ?? 0;
      const isConfirmed = await confirm({
        title: `Delete “${name}”?`,
        message: `This deletes the collection and its ${formatCount(itemCount, 'item')}, with all photos, for every member. It cannot be undone.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await submit(id, { kind: 'collection.delete', id }, { draftKey });
      leave(() => navigation.dispatch(StackActions.popToTop()));
      showToast(`Deleted “${name}”`);
    } catch (error) {
      showErrorToast(describeError(error));
    }
  }

  return { form, saveCollection, deleteCollection };
}
