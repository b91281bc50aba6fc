import type { ReactElement } from 'react';

import { MAX_FIELDS_PER_COLLECTION } from '@domain/limits';

import { ManagedCollection } from '@/components/collections/managed_collection';
import type { CollectionProps } from '@/components/containers/collection_loader';
import { FieldList } from '@/components/field_editor/field_list';
import {
  type FieldDraft,
  getFieldDraftKey,
  useFieldEditor,
} from '@/components/field_editor/use_field_editor';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { showErrorToast } from '@/components/ui/toast';
import { type Draft, useDraft } from '@/hooks/use_draft';
import type { ScreenProps } from '@/navigation/screen_props';

export function FieldEditorScreen({ route }: ScreenProps<'FieldEditor'>): ReactElement {
  return (
    <ManagedCollection collectionId={route.params.collectionId}>
      {(props) => <DraftLoader {...props} />}
    </ManagedCollection>
  );
}

function DraftLoader(props: CollectionProps): ReactElement {
  const storedDraft = useDraft<FieldDraft>(getFieldDraftKey(props.collection.id));
  if (!storedDraft.isLoaded) return <Screen />;
  return <FieldEditorContent {...props} storedDraft={storedDraft} />;
}

interface FieldEditorContentProps extends CollectionProps {
  storedDraft: Draft<FieldDraft>;
}

function FieldEditorContent({
  collection,
  fields,
  storedDraft,
}: FieldEditorContentProps): ReactElement {
  const editor = useFieldEditor(collection.id, storedDraft);

  function addField(): void {
    if (fields.length < MAX_FIELDS_PER_COLLECTION) void editor.addField();
    else showErrorToast(`A collection can have at most ${MAX_FIELDS_PER_COLLECTION} fields.`);
  }

  const addButton = (
    <Button
      size="compact"
      variant={editor.openField || fields.length === 0 ? 'text' : 'primary'}
      label="Add field"
      onPress={addField}
    />
  );
  return (
    <Screen header={<Header title="Fields" actions={addButton} />}>
      <FieldList fields={fields} editor={editor} />
    </Screen>
  );
}
