import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/tokens';

import type { EnteredValue } from './change_descriptions';

const EMPTY_TEXT = 'Empty';

interface ValueTableProps {
  values: EnteredValue[];
  /** Adds a column with the server's value of each row. */
  currentValues?: EnteredValue[];
}

/** The entered values are whole and selectable, since this may be their only copy. */
export function ValueTable({ values, currentValues }: ValueTableProps): ReactElement | null {
  if (values.length === 0) return null;
  return (
    <CardList>
      {currentValues && (
        <View aria-hidden style={styles.row}>
          <View style={styles.label} />
          {['Now', 'Your change'].map((heading) => (
            <Text key={heading} variant="caption" color="textSecondary" style={styles.value}>
              {heading}
            </Text>
          ))}
        </View>
      )}
      {values.map(({ key, label, text }) => {
        const currentText = currentValues?.find((value) => value.key === key)?.text || EMPTY_TEXT;
        const enteredText = text || EMPTY_TEXT;
        return (
          <View
            key={key}
            accessible
            aria-label={
              currentValues && `${label}. Now: ${currentText}. Your change: ${enteredText}`
            }
            style={styles.row}
          >
            <Text variant="label" weight="regular" color="textSecondary" style={styles.label}>
              {label}
            </Text>
            {currentValues && (
              <Text variant="label" weight="regular" selectable style={styles.value}>
                {currentText}
              </Text>
            )}
            <Text variant="label" weight="bold" selectable style={styles.value}>
              {enteredText}
            </Text>
          </View>
        );
      })}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: 14, paddingVertical: 10 },
  label: { width: 80 },
  value: { flex: 1 },
});
