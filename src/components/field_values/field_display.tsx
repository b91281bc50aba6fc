import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useInputLocale } from '@/hooks/use_input_locale';
import { spacing } from '@/theme/tokens';
import { formatFieldValue } from '@domain/formats';
import type { Field, FieldType, FieldValue } from '@domain/model';

/** Longer text moves below its label, where it can wrap at full width. */
const MAX_INLINE_LENGTH = 32;

interface DisplayProps {
  label: string;
  text: string;
}

/** A label with its value at the end of the same line. */
export function InlineDisplay({ label, text }: DisplayProps): ReactElement {
  return (
    <View style={[styles.row, styles.inline]}>
      <Text color="textSecondary" style={styles.shrinkable}>
        {label}
      </Text>
      <Text weight="semibold" selectable style={[styles.shrinkable, styles.value]}>
        {text}
      </Text>
    </View>
  );
}

function StringDisplay({ label, text }: DisplayProps): ReactElement {
  if (text.length <= MAX_INLINE_LENGTH && !text.includes('\n')) {
    return <InlineDisplay label={label} text={text} />;
  }
  return (
    <View style={[styles.row, styles.stacked]}>
      <Text color="textSecondary">{label}</Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

const DISPLAYS: Record<FieldType, ComponentType<DisplayProps>> = {
  string: StringDisplay,
  number: InlineDisplay,
  date: InlineDisplay,
};

/** One row of a `CardList`: the label of `field` and `value` in the field's format. */
export function FieldDisplay({ field, value }: { field: Field; value: FieldValue }): ReactElement {
  const { separators } = useInputLocale();
  const Display = DISPLAYS[field.type];
  return <Display label={field.label} text={formatFieldValue(field, value, separators)} />;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md - 2 },
  inline: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.lg },
  stacked: { gap: 2 },
  shrinkable: { flexShrink: 1 },
  value: { textAlign: 'right' },
});
