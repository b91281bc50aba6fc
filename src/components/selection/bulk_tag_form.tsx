import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { listEnteredTags, type TagEntry } from '@/components/field_values/tag_entry';
import { TagInput } from '@/components/field_values/tag_input';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented_control';
import { validateBulkAction } from '@domain/validation';
import { describeIssue } from '@domain/validation_issue';

import type { BulkEdit } from './use_bulk_edit';

interface BulkTagValues {
  type: 'addTags' | 'removeTags';
  entry: TagEntry;
}

function validateEntry(entry: TagEntry, { type }: BulkTagValues): string | undefined {
  const tags = listEnteredTags(entry);
  if (tags.length === 0) return 'Enter at least one tag';
  return validateBulkAction({ type, tags }, []).map(describeIssue)[0];
}

interface BulkTagFormProps {
  collectionId: string;
  bulkEdit: BulkEdit;
}

export function BulkTagForm({ collectionId, bulkEdit }: BulkTagFormProps): ReactElement {
  const { control, handleSubmit, setValue, formState } = useForm<BulkTagValues>({
    defaultValues: { type: 'addTags', entry: { tags: [], text: '' } },
  });
  const type = useWatch({ control, name: 'type' });
  const isAdding = type === 'addTags';

  const applyTags = handleSubmit(({ entry }) =>
    bulkEdit.applyAction(
      { type, tags: listEnteredTags(entry) },
      `${isAdding ? 'Tagged' : 'Removed tags from'} ${bulkEdit.countText}`,
    ),
  );

  return (
    <>
      <SegmentedControl
        label="Action"
        options={[
          { value: 'addTags', label: 'Add' },
          { value: 'removeTags', label: 'Remove' },
        ]}
        value={type}
        onChange={(value) => setValue('type', value)}
      />
      <Controller
        control={control}
        name="entry"
        rules={{ validate: validateEntry }}
        render={({ field: { value, onChange }, fieldState }) => (
          <TagInput
            collectionId={collectionId}
            value={value}
            onChange={onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Button
        label={isAdding ? 'Add tags' : 'Remove tags'}
        isLoading={formState.isSubmitting}
        onPress={applyTags}
      />
    </>
  );
}
