import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLLECTION_ICON_NAMES } from '@domain/collection_icons';
import type { Collection } from '@domain/model';

import { describeError } from '@/api/error_messages';
import { ActionSheet } from '@/components/ui/action_sheet';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SectionLabel } from '@/components/ui/section_label';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import { readFields } from '@/database/queries/fields';
import { useCollections } from '@/hooks/use_collections';
import { useReader } from '@/hooks/use_database_query';
import { useServices } from '@/hooks/use_services';
import { getCurrencyFormat } from '@/templates/currency_format';
import { TEMPLATES } from '@/templates/templates';
import { spacing } from '@/theme/tokens';

import {
  BLANK_FORM,
  type CollectionForm,
  getCollectionForm,
  getTemplateForm,
} from './collection_form';

interface StructurePickerProps {
  sourceId: string;
  onSelect: (form: CollectionForm) => void;
}

/** Chooses the levels and fields of a new collection: none, a template's or another collection's. */
export function StructurePicker({ sourceId, onSelect }: StructurePickerProps): ReactElement {
  const { locale } = useServices();
  const reader = useReader();
  const collections = useCollections().data ?? [];
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
  const copiedCollection = collections.find(({ id }) => id === sourceId);

  async function copyStructure(collection: Collection): Promise<void> {
    try {
      const fields = await readFields(reader, collection.id);
      onSelect({ ...getCollectionForm(collection), sourceId: collection.id, name: '', fields });
    } catch (error) {
      showErrorToast(describeError(error));
    }
  }

  return (
    <View style={styles.section}>
      <SectionLabel>Start from</SectionLabel>
      <ChipRow>
        <Chip label="Blank" isSelected={sourceId === ''} onPress={() => onSelect(BLANK_FORM)} />
        {TEMPLATES.map((template) => (
          <Chip
            key={template.id}
            label={template.name}
            icon={COLLECTION_ICON_NAMES[template.icon]}
            isSelected={sourceId === template.id}
            onPress={() => onSelect(getTemplateForm(template, getCurrencyFormat(locale)))}
          />
        ))}
        {collections.length > 0 && (
          <Chip
            label={copiedCollection ? `Copy of ${copiedCollection.name}` : 'Copy structure'}
            icon="content-copy"
            trailingIcon="chevron-down"
            isSelected={copiedCollection !== undefined}
            onPress={() => setIsCopySheetOpen(true)}
          />
        )}
      </ChipRow>
      <ActionSheet
        title="Copy structure"
        isOpen={isCopySheetOpen}
        onClose={() => setIsCopySheetOpen(false)}
        actions={collections.map((collection) => ({
          label: collection.name,
          icon: COLLECTION_ICON_NAMES[collection.icon],
          isSelected: collection.id === sourceId,
          onPress: () => copyStructure(collection),
        }))}
      >
        <Text color="textSecondary">Copies the levels and fields, without any items.</Text>
      </ActionSheet>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs } });
