import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Button, type ButtonProps } from './button';
import { Illustration, type IllustrationName } from './illustration';
import { Text } from './text';
import { useIsShortWindow } from './use_is_short_window';

interface EmptyStateProps {
  illustration?: IllustrationName;
  title: string;
  message?: string;
  action?: ButtonProps;
  /** Further content below the action. */
  children?: ReactNode;
}

export function EmptyState({
  illustration = 'jar',
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.state}>
      <View style={styles.explanation}>
        <Illustration name={illustration} size={isShortWindow ? 104 : 160} />
        <Text role="heading" variant="heading" align="center" style={styles.title}>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
  explanation: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.sm },
});
