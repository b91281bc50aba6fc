import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkTheme, ThemeContext } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

interface DarkScreenProps {
  /** A screen that another one covers must give the status bar back. */
  isFocused?: boolean;
  /** Fills the window, behind the header and the footer. */
  backdrop?: ReactNode;
  header: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of the camera and the photo viewer, which are dark in both themes. */
export function DarkScreen(props: DarkScreenProps): ReactElement {
  const { isFocused = true, backdrop, header, footer, children } = props;
  const insets = useSafeAreaInsets();
  return (
    <ThemeContext value={darkTheme}>
      <View style={styles.screen}>
        {isFocused && <StatusBar style="light" />}
        <View style={StyleSheet.absoluteFill}>{backdrop}</View>
        <View style={[styles.bar, { paddingTop: insets.top }]}>{header}</View>
        <View style={styles.content}>{children}</View>
        {footer ? (
          <View style={[styles.bar, styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}>
            {footer}
          </View>
        ) : null}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.background },
  // Opaque enough for the text to keep its contrast over a white scene.
  bar: { backgroundColor: `${darkTheme.colors.background}CC` },
  content: { flex: 1, pointerEvents: 'box-none' },
  footer: { gap: spacing.md, padding: spacing.lg },
});
