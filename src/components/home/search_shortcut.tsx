import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon_button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { createStyles } from '@/theme/create_styles';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

/** Answers "do I already own this?" in one step, by text or by barcode. */
export function SearchShortcut(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.pill}>
      <Touchable style={styles.search} onPress={() => navigation.navigate('GlobalSearch')}>
        <Icon name="magnify" size={20} color="textSecondary" />
        <Text color="textSecondary" numberOfLines={1} style={styles.label}>
          Search all collections
        </Text>
      </Touchable>
      <IconButton
        icon="barcode-scan"
        size={20}
        label="Scan a barcode"
        onPress={() => navigation.navigate('Scan')}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceVariant,
  },
  search: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
  },
  label: { flex: 1 },
}));
