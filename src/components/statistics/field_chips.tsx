import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { spacing } from '@/theme/tokens';
import type { Field } from '@domain/model';

interface FieldChipsProps {
  fields: Field[];
  selectedId: string | undefined;
  /** Precedes the field's label for screen readers, such as `Total of`. */
  purpose: string;
  onSelect: (fieldId: string) => void;
}

/** Chooses one field. The row scrolls past the screen's margin. */
export function FieldChips({
  fields,
  selectedId,
  purpose,
  onSelect,
}: FieldChipsProps): ReactElement {
  return (
    <View style={styles.row}>
      <ChipRow isScrollable>
        {fields.map(({ id, label }) => (
          <Chip
            key={id}
            label={label}
            accessibilityLabel={`${purpose} ${label}`}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
});
