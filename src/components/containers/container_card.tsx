import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CollectionGlyph } from '@/components/ui/collection_glyph';
import { Text } from '@/components/ui/text';
import type { ChildContainer } from '@/database/queries/containers';
import { useFormatters } from '@/hooks/use_formatters';
import { spacing } from '@/theme/tokens';
import type { CollectionColor } from '@domain/model';

/** Below this window width the icon shrinks, which leaves room for the name. */
const NARROW_WINDOW_WIDTH = 360;

interface ContainerCardProps {
  container: ChildContainer;
  color: CollectionColor;
  onPress: () => void;
  onLongPress?: () => void;
}

export function ContainerCard({ container, color, ...handlers }: ContainerCardProps): ReactElement {
  const { formatCount } = useFormatters();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const countText = formatCount(container.itemCount, 'item');

  return (
    <Card
      {...handlers}
      testID="container-card"
      accessibilityLabel={`${container.name}, ${countText}`}
      style={styles.card}
    >
      <CollectionGlyph
        color={color}
        iconName={container.childCount > 0 ? 'folder-multiple-outline' : 'folder-outline'}
        size={isNarrow ? 28 : 40}
      />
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
  labels: { flex: 1, gap: spacing.xs / 2 },
  name: { fontSize: 15, lineHeight: 19 },
});
