import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Section } from '@/components/transfer/section';
import { Badge } from '@/components/ui/badge';
import { CardList } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use_formatters';
import type { ImportDraftEditor } from '@/hooks/use_import_draft';
import { spacing } from '@/theme/tokens';

import { describeTarget } from './column_text';

interface ColumnListProps {
  editor: ImportDraftEditor;
  onEditColumn: (columnIndex: number) => void;
}

export function ColumnList({ editor, onEditColumn }: ColumnListProps): ReactElement {
  const { formatCount } = useFormatters();
  const { columns, preview } = editor.draft;
  const emptyCount = columns.filter(({ filledCount }) => filledCount === 0).length;
  return (
    <Section title="Columns">
      <CardList>
        {columns.map(({ title, examples, filledCount }, index) => {
          const rule = editor.mapping[index];
          if (!rule || filledCount === 0) return null;
          const hasProblem = preview.problems.some(({ column }) => column === title);
          const isItemProperty = rule.target !== 'field' && rule.target !== 'skip';
          return (
            <Touchable
              key={index}
              aria-label={`${title}, ${describeTarget(rule)}`}
              disabled={editor.isProposing}
              style={styles.row}
              onPress={() => onEditColumn(index)}
            >
              <View style={styles.labels}>
                <Text
                  weight="medium"
                  color={rule.target === 'skip' ? 'textSecondary' : 'text'}
                  numberOfLines={2}
                >
                  {title}
                </Text>
                <Text variant="caption" color="textSecondary" numberOfLines={1}>
                  {examples.join(' · ')}
                </Text>
              </View>
              <View>
                <Badge
                  label={describeTarget(rule)}
                  tone={hasProblem ? 'warning' : isItemProperty ? 'success' : 'neutral'}
                />
              </View>
              <Icon name="chevron-right" size={20} color="textSecondary" />
            </Touchable>
          );
        })}
      </CardList>
      {emptyCount > 0 && (
        <Text variant="caption" color="textSecondary">
          Skipped: {formatCount(emptyCount, 'empty column')}.
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  labels: { flex: 1 },
});
