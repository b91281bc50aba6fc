import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Secondary text at the end of the row. */
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  isDestructive?: boolean;
  isSelected?: boolean;
  hasChevron?: boolean;
  /** Omits the horizontal padding, for a parent that has its own. */
  isFlush?: boolean;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  accessibilityLabel,
  isDestructive,
  isSelected,
  hasChevron,
  isFlush,
  disabled,
}: ListRowProps): ReactElement {
  const titleColor = isDestructive ? 'error' : 'text';
  const rowStyle = [styles.row, !isFlush && styles.padded];
  const content = (
    <>
      {icon ? <Icon name={icon} size={22} color={titleColor} /> : leading}
      <View style={styles.labels}>
        <Text weight={isSelected ? 'bold' : 'medium'} color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {isSelected && <Icon name="check" size={22} color="accentText" />}
      {hasChevron && <Icon name="chevron-right" size={22} color="textSecondary" />}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      disabled={disabled}
      style={rowStyle}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  padded: { paddingHorizontal: spacing.lg },
  labels: { flex: 1 },
  value: { maxWidth: '50%' },
});
