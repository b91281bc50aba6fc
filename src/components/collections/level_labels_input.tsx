import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MAX_LEVEL_LABELS } from '@domain/limits';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon_button';
import { SectionLabel } from '@/components/ui/section_label';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text_field';
import { spacing } from '@/theme/tokens';

import type { CollectionForm } from './collection_form';

const PLACEHOLDERS = ['Country', 'Year', 'Box'];

export function LevelLabelsInput({ control }: { control: Control<CollectionForm> }): ReactElement {
  const { field, formState } = useController({ control, name: 'levelLabels' });
  const labels = field.value;
  const [addedIndex, setAddedIndex] = useState<number>();

  return (
    <View style={styles.section}>
      <SectionLabel>Levels</SectionLabel>
      <Text variant="caption" color="textSecondary">
        Name the levels of containers that you file items in, such as Country, then Year.
      </Text>
      {labels.map((label, index) => (
        <TextField
          key={index}
          label={`Level ${index + 1}`}
          placeholder={PLACEHOLDERS[index]}
          autoFocus={index === addedIndex}
          value={label}
          error={formState.errors.levelLabels?.[index]?.message}
          onChangeText={(text) =>
            field.onChange(labels.map((other, otherIndex) => (otherIndex === index ? text : other)))
          }
          trailing={
            <IconButton
              icon="close"
              size={20}
              color="textSecondary"
              label={`Remove level ${index + 1}`}
              onPress={() => field.onChange(labels.filter((_, otherIndex) => otherIndex !== index))}
            />
          }
        />
      ))}
      {labels.length < MAX_LEVEL_LABELS && (
        <Button
          variant="text"
          size="compact"
          icon="plus"
          label="Add a level"
          style={styles.addButton}
          onPress={() => {
            setAddedIndex(labels.length);
            field.onChange([...labels, '']);
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  addButton: { alignSelf: 'flex-start', paddingLeft: 0 },
});
