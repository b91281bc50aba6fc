import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useBottomInset } from '@/components/ui/use_bottom_inset';
import { spacing } from '@/theme/tokens';

interface SignInFrameProps {
  header?: ReactNode;
  title: string;
  message: string;
  children: ReactNode;
}

/** The logo above a form that sits at the bottom, or on the keyboard. */
export function SignInFrame({ header, title, message, children }: SignInFrameProps): ReactElement {
  const logoSize = Math.min(104, useWindowDimensions().height / 8);
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <Screen header={header}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.frame}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <View style={styles.introduction}>
            <Logo size={logoSize} />
            <Text role="heading" variant="title" align="center" style={styles.title}>
              {title}
            </Text>
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          </View>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
  },
  title: { marginTop: spacing.sm, fontSize: 38, lineHeight: 46 },
});
