import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { SectionLabel } from '@/components/ui/section_label';
import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/tokens';

import type { CollectionForm } from './collection_form';
import { PublicSwitch } from './public_switch';

/** The fields that the collection will start with, and its visibility. */
export function NewCollectionOptions({
  control,
}: {
  control: Control<CollectionForm>;
}): ReactElement {
  const { value: fields, onChange: setFields } = useController({ control, name: 'fields' }).field;
  const publishField = useController({ control, name: 'shouldPublish' }).field;
  return (
    <>
      <View style={styles.section}>
        <SectionLabel>Fields</SectionLabel>
        <Text variant="caption" color="textSecondary">
          Every item has a name, a description, tags and photos. Add fields of your own at any time,
          under Fields in the collection’s menu.
        </Text>
        <ChipRow>
          {fields.map((field, index) => (
            <Chip
              key={index}
              label={field.label}
              onRemove={() => setFields(fields.filter((other) => other !== field))}
            />
          ))}
        </ChipRow>
      </View>
      <PublicSwitch value={publishField.value} onValueChange={publishField.onChange} />
    </>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
