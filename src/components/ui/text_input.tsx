import {
  createContext,
  type ReactElement,
  type Ref,
  startTransition,
  use,
  useOptimistic,
} from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useServices } from '@/hooks/use_services';
import { createStyles } from '@/theme/create_styles';
import { useTheme } from '@/theme/theme';
import { fonts, MIN_TOUCH_SIZE, typography } from '@/theme/tokens';

export const IsInSheetContext = createContext(false);

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/**
 * A sheet's portal delivers `value` one commit late. A phone's input would restore the old text in
 * between, which moves the caret and breaks composition, so the typed text bridges that commit.
 */
function SheetInput({ value, onChangeText, ...inputProps }: TextInputProps): ReactElement {
  const { SheetTextInput } = useServices();
  const [displayedText, setDisplayedText] = useOptimistic(value);
  return (
    <SheetTextInput
      {...inputProps}
      value={displayedText}
      onChangeText={(text) => {
        startTransition(() => setDisplayedText(text));
        onChangeText?.(text);
      }}
    />
  );
}

/** A themed input without a frame. Inside a sheet, it keeps the sheet above the keyboard. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const Input = use(IsInSheetContext) ? SheetInput : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.text}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    // The frame around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
