import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { createStyles } from '@/theme/create_styles';
import { radius, spacing } from '@/theme/tokens';

import { Button } from './button';
import { type DialogRequest, useDialogQueue } from './dialogs';
import { useModalLayer } from './modal_layer';
import { Text } from './text';
import { TextField } from './text_field';

/** Shows the dialogs that `confirm` and `promptText` request. Mounted once, above the sheets. */
export function DialogHost(): ReactElement | null {
  const request = useDialogQueue(({ requests }) => requests[0]);
  return request ? <Dialog key={request.id} {...request} /> : null;
}

function Dialog({ options, answer }: DialogRequest): ReactElement {
  const styles = useStyles();
  const prompt = 'label' in options ? options : undefined;
  const [text, setText] = useState(prompt?.initialValue ?? '');
  const [error, setError] = useState<string>();

  function cancelDialog(): void {
    answer(null);
  }

  function submitDialog(): void {
    const validationError = prompt?.validate?.(text.trim());
    if (validationError) setError(validationError);
    else answer(text.trim());
  }

  useModalLayer(true, cancelDialog);

  return (
    <Animated.View
      entering={FadeIn.duration(120)}
      role="dialog"
      aria-modal
      aria-label={options.title}
      onAccessibilityEscape={cancelDialog}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.frame}>
          <View style={styles.dialog}>
            <Text role="heading" variant="heading" numberOfLines={4}>
              {options.title}
            </Text>
            {options.message ? <Text color="textSecondary">{options.message}</Text> : null}
            {prompt && (
              <TextField
                autoFocus
                selectTextOnFocus
                label={prompt.label}
                placeholder={prompt.placeholder}
                value={text}
                error={error}
                returnKeyType="done"
                submitBehavior="submit"
                onSubmitEditing={submitDialog}
                onChangeText={(newText) => {
                  setText(newText);
                  setError(undefined);
                }}
              />
            )}
            <View style={styles.actions}>
              <Button
                variant="secondary"
                label={options.cancelLabel ?? 'Cancel'}
                style={styles.action}
                onPress={cancelDialog}
              />
              <Button
                variant={options.isDestructive ? 'destructive' : 'primary'}
                label={options.confirmLabel}
                style={styles.action}
                onPress={submitDialog}
              />
            </View>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: `${colors.scrim}8C` },
  frame: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.md,
    padding: 20,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));
