import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { COLLECTION_COLORS } from '@domain/model';
import { truncateText } from '@domain/text';

/** The name's first letter, on a colour that stays the same for each `userId`. */
export function Avatar({ userId, name }: { userId: string; name: string }): ReactElement {
  const colorIndex = parseInt(userId.slice(0, 4), 16) % COLLECTION_COLORS.length;
  const palette = useTheme().collectionColors[COLLECTION_COLORS[colorIndex] ?? 'sage'];
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor: palette.tint }]}>
      <Text
        variant="rowTitle"
        weight="bold"
        maxFontSizeMultiplier={1}
        style={{ color: palette.text }}
      >
        {truncateText(name, 1).toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
