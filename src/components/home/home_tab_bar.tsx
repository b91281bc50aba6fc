import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { HomeTabParams } from '@/navigation/route_params';
import { createStyles } from '@/theme/create_styles';
import type { IconName } from '@/theme/icons';
import { radius, spacing } from '@/theme/tokens';

const TABS: Record<keyof HomeTabParams, { label: string; icon: IconName; activeIcon: IconName }> = {
  MyCollections: { label: 'My collections', icon: 'archive-outline', activeIcon: 'archive' },
  SharedWithMe: {
    label: 'Shared with me',
    icon: 'account-multiple-outline',
    activeIcon: 'account-multiple',
  },
  Public: { label: 'Public', icon: 'earth', activeIcon: 'earth' },
  Settings: { label: 'Settings', icon: 'cog-outline', activeIcon: 'cog' },
};

export function HomeTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { label, icon, activeIcon } = TABS[route.name as keyof HomeTabParams];
        const isActive = index === state.index;
        const color = isActive ? 'text' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon name={isActive ? activeIcon : icon} size={22} color={color} />
            </View>
            <Text
              weight={isActive ? 'semibold' : 'regular'}
              color={color}
              align="center"
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  // Each tab grows from its label's width, so that the long labels fit a narrow phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 64,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
  },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  activePill: { backgroundColor: colors.highlight },
  label: { fontSize: 12, lineHeight: 16 },
}));
