import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/theme/create_styles';
import { spacing } from '@/theme/tokens';

import { useBottomInset } from './use_bottom_inset';

/** Shown below the header of every screen, such as the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null);

interface ScreenProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of every screen. Its content has no padding and extends below the home bar. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header}
      {use(ScreenBannerContext)}
      <View style={styles.content}>{children}</View>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

type ScrollScreenProps = ScreenProps &
  Pick<ScrollViewProps, 'refreshControl' | 'contentContainerStyle'>;

/** Leaves room for the error text of the focused field. */
const KEYBOARD_CLEARANCE = 56;

/** A screen whose content scrolls, and keeps the focused input above the keyboard and the footer. */
export function ScrollScreen({
  header,
  footer,
  children,
  refreshControl,
  contentContainerStyle,
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const measuredFooter = footer ? (
    <View
      style={styles.footerContent}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      {footer}
    </View>
  ) : null;
  return (
    <Screen header={header} footer={measuredFooter}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE + (footer ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[
          styles.scrollContent,
          { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
          contentContainerStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  footerContent: { gap: spacing.md },
}));
