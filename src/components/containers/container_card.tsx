import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowLayout } from '@/components/items/use_is_narrow_layout';
import { Card } from '@/components/ui/card';
import { CollectionGlyph } from '@/components/ui/collection_glyph';
import { Text } from '@/components/ui/text';
import type { ChildContainer } from '@/database/queries/containers';
import { useFormatters } from '@/hooks/use_formatters';
import { spacing } from '@/theme/tokens';
import type { CollectionColor } from '@domain/model';

interface ContainerCardProps {
  container: ChildContainer;
  color: CollectionColor;
  onPress: () => void;
  onLongPress?: () => void;
}

export function ContainerCard({ container, color, ...handlers }: ContainerCardProps): ReactElement {
  const { formatCount } = useFormatters();
  const isNarrow = useIsNarrowLayout();
  const countText = formatCount(container.itemCount, 'item');

  return (
    <Card
      {...handlers}
      testID="container-card"
      accessibilityLabel={`${container.name}, ${countText}`}
      style={[styles.card, isNarrow && styles.narrowCard]}
    >
      {!isNarrow && (
        <CollectionGlyph
          color={color}
          iconName={container.childCount > 0 ? 'folder-multiple-outline' : 'folder-outline'}
          size={40}
        />
      )}
      <View style={styles.labels}>
        <Text variant="rowTitle" numberOfLines={2} style={styles.name} testID="container-name">
          {container.name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {countText}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
  narrowCard: { paddingHorizontal: spacing.md },
  labels: { flex: 1, gap: spacing.xs / 2 },
  name: { fontSize: 15, lineHeight: 19 },
});
