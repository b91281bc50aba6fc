import { type ReactElement, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form_text_field';
import { Header } from '@/components/ui/header';
import { ScrollScreen } from '@/components/ui/screen';
import type { LocalCollection } from '@/database/schema/catalogue';

import { AppearancePicker } from './appearance_picker';
import type { CollectionForm } from './collection_form';
import { ExistingCollectionOptions } from './existing_collection_options';
import { LevelLabelsInput } from './level_labels_input';
import { NewCollectionOptions } from './new_collection_options';
import { StructurePicker } from './structure_picker';
import { type CollectionEditorOptions, useCollectionEditor } from './use_collection_editor';

interface CollectionEditorProps extends CollectionEditorOptions {
  collection: LocalCollection | null;
}

export function CollectionEditor(props: CollectionEditorProps): ReactElement {
  const { collection } = props;
  const { form, saveCollection, deleteCollection } = useCollectionEditor(props);
  const { control } = form;
  const sourceId = useWatch({ control, name: 'sourceId' });
  const suggestedNameRef = useRef(props.initialDraft.initialForm.name);

  /** Replaces the structure and the look, and keeps what the user has typed. */
  function applyStructure(source: CollectionForm): void {
    const { name, description, shouldPublish } = form.getValues();
    const isNameTyped = name !== '' && name !== suggestedNameRef.current;
    suggestedNameRef.current = source.name;
    form.reset(
      { ...source, name: isNameTyped ? name : source.name, description, shouldPublish },
      { keepDefaultValues: true },
    );
  }

  return (
    <ScrollScreen
      header={
        <Header
          leading="close"
          title={collection ? 'Edit collection' : 'New collection'}
          actions={
            <Button
              size="compact"
              label="Save"
              isLoading={form.formState.isSubmitting}
              onPress={() => saveCollection()}
            />
          }
        />
      }
    >
      <FormTextField control={control} name="name" label="Name" isRequired placeholder="Coins" />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What it covers"
        multiline
      />
      {!collection && <StructurePicker sourceId={sourceId} onSelect={applyStructure} />}
      <AppearancePicker control={control} />
      <LevelLabelsInput control={control} />
      {collection ? (
        <ExistingCollectionOptions
          collection={collection}
          onDelete={() => deleteCollection(collection)}
        />
      ) : (
        <NewCollectionOptions control={control} />
      )}
    </ScrollScreen>
  );
}
