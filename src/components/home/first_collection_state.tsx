import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty_state';
import { useIsShortWindow } from '@/components/ui/use_is_short_window';
import { TEMPLATES } from '@/templates/templates';
import { spacing } from '@/theme/tokens';
import { COLLECTION_ICON_NAMES } from '@domain/collection_icons';

export function FirstCollectionState(): ReactElement {
  const navigation = useNavigation();
  // On a short screen, wrapped chips would push the primary button out of view.
  const isShortWindow = useIsShortWindow();
  return (
    <EmptyState
      title="Create your first collection"
      message="Start from a template, or design your own."
    >
      <View style={isShortWindow && styles.edgeToEdge}>
        <ChipRow isScrollable={isShortWindow} style={!isShortWindow && styles.templates}>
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
      </View>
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

const styles = StyleSheet.create({
  templates: { justifyContent: 'center' },
  edgeToEdge: { marginHorizontal: -spacing.lg },
});
