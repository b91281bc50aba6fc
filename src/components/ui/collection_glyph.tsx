import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { COLLECTION_ICON_NAMES } from '@domain/collection_icons';
import type { CollectionColor, CollectionIcon } from '@domain/model';

import type { IconName } from '@/theme/icons';
import { useTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';

import { Icon } from './icon';

interface CollectionGlyphProps {
  color: CollectionColor;
  icon?: CollectionIcon;
  /** Any other icon, such as a container's. Overrides `icon`. */
  iconName?: IconName;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** An icon on a collection's tint. */
export function CollectionGlyph({
  color,
  icon = 'archive',
  iconName = COLLECTION_ICON_NAMES[icon],
  size = 40,
  style,
}: CollectionGlyphProps): ReactElement {
  const palette = useTheme().collectionColors[color];
  return (
    <View
      style={[styles.glyph, { width: size, height: size, backgroundColor: palette.tint }, style]}
    >
      <Icon name={iconName} size={Math.round(size / 2)} tintColor={palette.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { borderRadius: radius.control, alignItems: 'center', justifyContent: 'center' },
});
