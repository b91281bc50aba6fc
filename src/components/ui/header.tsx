import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { IconButton } from './icon_button';
import { Text } from './text';

interface HeaderProps {
  title?: string;
  leading?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onLeadingPress?: () => void;
  actions?: ReactNode;
  /** Replaces the title. */
  children?: ReactNode;
}

export function Header({
  title,
  leading = 'back',
  onLeadingPress,
  actions,
  children,
}: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, leading === 'none' && styles.withoutLeading]}>
      {leading !== 'none' && (
        <IconButton
          icon={leading === 'back' ? 'chevron-left' : 'close'}
          label={leading === 'back' ? 'Back' : 'Close'}
          size={leading === 'back' ? 28 : 24}
          onPress={onLeadingPress ?? (() => navigation.goBack())}
        />
      )}
      <View style={styles.center}>
        {children ??
          (title ? (
            <Text role="heading" variant="subheading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
          ) : null)}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  withoutLeading: { paddingLeft: spacing.lg },
  center: { flex: 1, marginRight: spacing.xs },
});
