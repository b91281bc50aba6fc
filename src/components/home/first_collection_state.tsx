import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty_state';
import { TEMPLATES } from '@/templates/templates';
import { COLLECTION_ICON_NAMES } from '@/theme/icons';

export function FirstCollectionState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      title="Create your first collection"
      message="Start from a template, or design your own."
    >
      <ChipRow style={styles.templates}>
        {TEMPLATES.map(({ id, name, icon }) => (
          <Chip
            key={id}
            label={name}
            accessibilityLabel={`Start from the ${name} template`}
            icon={COLLECTION_ICON_NAMES[icon]}
            onPress={() => navigation.navigate('CollectionEditor', { templateId: id })}
          />
        ))}
      </ChipRow>
      <Button
        label="New collection"
        icon="plus"
        onPress={() => navigation.navigate('CollectionEditor')}
      />
      <Button
        variant="secondary"
        label="Import a spreadsheet"
        icon="table-arrow-down"
        onPress={() => navigation.navigate('Import')}
      />
      <Button
        variant="text"
        size="compact"
        label="Restore a backup"
        onPress={() => navigation.navigate('Restore')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ templates: { justifyContent: 'center' } });
