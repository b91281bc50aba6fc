import type { ReactElement } from 'react';

import { MAX_FIELDS_PER_COLLECTION } from '@domain/limits';

import { ManagedCollection } from '@/components/collections/managed_collection';
import { FieldList } from '@/components/field_editor/field_list';
import { useFieldEditor } from '@/components/field_editor/use_field_editor';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { QueryState } from '@/components/ui/query_state';
import { Screen } from '@/components/ui/screen';
import { showErrorToast } from '@/components/ui/toast';
import { useFields } from '@/hooks/use_fields';
import type { ScreenProps } from '@/navigation/screen_props';

export function FieldEditorScreen({ route }: ScreenProps<'FieldEditor'>): ReactElement {
  const { collectionId } = route.params;
  const fieldsQuery = useFields(collectionId);
  const editor = useFieldEditor(collectionId);
  const fieldCount = fieldsQuery.data?.length ?? 0;

  function addField(): void {
    if (fieldCount < MAX_FIELDS_PER_COLLECTION) void editor.addField();
    else showErrorToast(`A collection can have at most ${MAX_FIELDS_PER_COLLECTION} fields.`);
  }

  const addButton = (
    <Button
      size="compact"
      variant={editor.openField || fieldCount === 0 ? 'text' : 'primary'}
      label="Add field"
      onPress={addField}
    />
  );
  return (
    <ManagedCollection collectionId={collectionId} title="Fields">
      {() => (
        <Screen header={<Header title="Fields" actions={addButton} />}>
          <QueryState query={fieldsQuery}>
            {(fields) => <FieldList fields={fields} editor={editor} />}
          </QueryState>
        </Screen>
      )}
    </ManagedCollection>
  );
}
