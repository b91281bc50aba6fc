import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncIndicator } from '@/components/sync/sync_indicator';
import { Text } from '@/components/ui/text';
import { useSession } from '@/hooks/use_session';
import { spacing } from '@/theme/tokens';

/** The header of each tab: a greeting, the sync status and the tab's title. */
export function HomeHeader({ title }: { title: string }): ReactElement {
  const [firstName] = useSession().user.displayName.split(' ');
  return (
    <View style={styles.header}>
      <View style={styles.greetingRow}>
        <Text color="textSecondary" numberOfLines={1} style={styles.greeting}>
          Hello, {firstName}
        </Text>
        <SyncIndicator />
      </View>
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.sm },
  greetingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  greeting: { flex: 1 },
  // Overlaps the lower part of the sync indicator's touch target.
  title: { marginTop: -spacing.md, pointerEvents: 'none' },
});
