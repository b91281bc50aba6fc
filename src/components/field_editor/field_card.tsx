import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { FieldDefinition } from '@/templates/templates';
import { spacing } from '@/theme/tokens';

import { FIELD_TYPE_DETAILS } from './field_types';

function summarizeField({ type, format, mandatory, showInList }: FieldDefinition): string {
  return [
    FIELD_TYPE_DETAILS[type].label,
    format,
    mandatory && 'Mandatory',
    showInList && 'Shown in lists',
  ]
    .filter(Boolean)
    .join(' · ');
}

interface FieldCardProps {
  field: FieldDefinition;
  dragHandle?: ReactNode;
  onToggle: () => void;
  /** The form, while the card is open. */
  children?: ReactNode;
}

export function FieldCard({ field, dragHandle, onToggle, children }: FieldCardProps): ReactElement {
  const isOpen = Boolean(children);
  return (
    <Card>
      <View style={styles.header}>
        {dragHandle}
        <Touchable
          aria-expanded={isOpen}
          style={[styles.toggle, !dragHandle && styles.withoutHandle]}
          onPress={onToggle}
        >
          <View style={styles.labels}>
            <Text variant="rowTitle" numberOfLines={2}>
              {field.label || 'New field'}
            </Text>
            {!isOpen && (
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {summarizeField(field)}
              </Text>
            )}
          </View>
          <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
        </Touchable>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.md,
  },
  withoutHandle: { paddingLeft: spacing.md },
  labels: { flex: 1 },
});
