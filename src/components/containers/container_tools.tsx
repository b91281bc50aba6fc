import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/tokens';

interface ContainerToolsProps {
  collectionId: string;
  containerId: string;
  /** Called before a tool opens. */
  onSelect: () => void;
}

/** The row of tools that every viewer has, at the top of the menu. */
export function ContainerTools({ onSelect, ...params }: ContainerToolsProps): ReactElement {
  const { navigate } = useNavigation();
  const tools: { label: string; icon: IconName; open: () => void }[] = [
    { label: 'Restock', icon: 'cart-outline', open: () => navigate('Restock', params) },
    { label: 'Statistics', icon: 'chart-bar', open: () => navigate('Statistics', params) },
    { label: 'Report', icon: 'file-document-outline', open: () => navigate('Report', params) },
    { label: 'Labels', icon: 'qrcode', open: () => navigate('Labels', params) },
  ];

  return (
    <View style={styles.tools}>
      {tools.map(({ label, icon, open }) => (
        <Card
          key={label}
          accessibilityLabel={label}
          style={styles.tool}
          onPress={() => {
            onSelect();
            open();
          }}
        >
          <Icon name={icon} color="accentText" />
          <Text variant="caption" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: spacing.sm },
  tool: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});
