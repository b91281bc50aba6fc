import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { spacing } from '@/theme/tokens';

interface SuggestionChipsProps {
  suggestions: string[];
  onSelect: (suggestion: string) => void;
}

export function SuggestionChips({
  suggestions,
  onSelect,
}: SuggestionChipsProps): ReactElement | null {
  if (suggestions.length === 0) return null;

  return (
    <View style={styles.row}>
      <ChipRow isScrollable>
        {suggestions.map((suggestion) => (
          <Chip
            key={suggestion}
            label={suggestion}
            accessibilityLabel={`Use ${suggestion}`}
            onPress={() => onSelect(suggestion)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips scroll through the form's margin.
  row: { marginHorizontal: -spacing.lg, marginTop: spacing.xs, marginBottom: -6 },
});
