import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';

import { describeError } from '@/api/error_messages';
import type { CollectionProps } from '@/components/containers/collection_loader';
import { useItemDeletion } from '@/components/items/use_item_deletion';
import { PhotoStrip } from '@/components/photos/photo_strip';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list_row';
import { Notice } from '@/components/ui/notice';
import { ScrollScreen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { confirmDiscard, useUnsavedChangesGuard } from '@/components/ui/use_unsaved_changes_guard';
import { useInputLocale } from '@/hooks/use_input_locale';
import { useServices } from '@/hooks/use_services';
import type { RootStackParams } from '@/navigation/route_params';
import type { Item } from '@domain/model';
import { hasPermission } from '@domain/roles';

import { EditorNotices } from './editor_notices';
import { getItemStatus } from './item_draft';
import { ItemInputs } from './item_inputs';
import type { EditorSession } from './use_editor_session';
import { useItemForm } from './use_item_form';

interface ItemFormProps extends CollectionProps {
  session: EditorSession;
  /** The stored item, which can change while the form is open. */
  item: Item | null;
  rejectionMessage?: string;
}

export function ItemForm(props: ItemFormProps): ReactElement {
  const { collection, fields, session, item, rejectionMessage } = props;
  const { initialDraft } = session;
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParams>>();
  const { haptics } = useServices();
  const deleteItem = useItemDeletion(collection.id);
  const context = { fields, locale: useInputLocale() };
  const { form, isEdited, getDraft } = useItemForm(initialDraft, context, session.storeDraft);
  const { leave } = useUnsavedChangesGuard(isEdited, () => session.discardDraft(getDraft()));
  const { isSubmitting, isSubmitSuccessful, errors } = form.formState;

  const isNew = initialDraft.baseVersion === null;
  const canEdit = hasPermission(collection.role, 'editContent');
  const isSaving = isSubmitting || isSubmitSuccessful;
  // The form's own save also changes the stored item.
  const itemStatus = isSaving ? 'current' : getItemStatus(initialDraft, item, context);

  function saveItem(onSaved: (containerId: string) => void): void {
    async function submitDraft(): Promise<void> {
      const draft = getDraft();
      try {
        await session.submitDraft(draft, context);
      } catch (error) {
        form.setError('root', { message: describeError(error) });
        return;
      }
      if (isNew) showToast(`Added “${draft.content.name}”`);
      onSaved(draft.content.containerId);
    }
    void form.handleSubmit(submitDraft, () => haptics.play('error'))();
  }

  async function discardRestoredDraft(): Promise<void> {
    if (!(await confirmDiscard())) return;
    await session.discardDraft(getDraft());
    session.reset();
  }

  /** Also closes the deleted item's own screen. */
  function leaveDeletedItem(): void {
    const isOpenedFromItem = navigation.getState().routes.at(-2)?.name === 'Item';
    leave(() => navigation.pop(isOpenedFromItem ? 2 : 1));
  }

  async function deleteAndLeave(storedItem: Item): Promise<void> {
    if (!(await deleteItem(storedItem))) return;
    await session.discardDraft(getDraft());
    leaveDeletedItem();
  }

  const header = (
    <Header
      leading="close"
      title={isNew ? 'New item' : 'Edit item'}
      actions={
        <Button
          label="Save"
          size="compact"
          disabled={!canEdit}
          isLoading={isSaving}
          onPress={() => saveItem(itemStatus === 'deleted' ? leaveDeletedItem : () => leave())}
        />
      }
    />
  );
  const saveError = errors.root?.message && (
    <Notice tone="warning" title="Not saved" message={errors.root.message} />
  );

  return (
    <ScrollScreen header={header} footer={saveError}>
      <EditorNotices
        canEdit={canEdit}
        itemStatus={itemStatus}
        rejectionMessage={rejectionMessage}
        isRestoredDraft={session.isRestored}
        onLoadChanges={() => session.loadLatestVersion(getDraft(), context)}
        onDiscardDraft={discardRestoredDraft}
      />
      <Controller
        control={form.control}
        name="photoEdits"
        render={({ field: { value, onChange } }) => (
          <PhotoStrip
            itemId={initialDraft.itemId}
            photos={item?.photos ?? []}
            imageUrl={initialDraft.imageUrl}
            edits={value}
            onChange={onChange}
          />
        )}
      />
      {initialDraft.attribution && (
        <Text variant="caption" color="textSecondary">
          {initialDraft.attribution}
        </Text>
      )}
      <ItemInputs
        control={form.control}
        collection={collection}
        fields={fields}
        shouldFocusName={initialDraft.content.name === ''}
      />
      {canEdit && isNew && !rejectionMessage && (
        <Button
          variant="secondary"
          label="Save and add another"
          isLoading={isSaving}
          onPress={() => saveItem(session.startNextItem)}
        />
      )}
      {canEdit && item && !item.deletedAt && (
        <Card>
          <ListRow
            icon="trash-can-outline"
            title="Delete item"
            isDestructive
            onPress={() => deleteAndLeave(item)}
          />
        </Card>
      )}
    </ScrollScreen>
  );
}
