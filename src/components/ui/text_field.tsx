import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { DISABLED_OPACITY, spacing } from '@/theme/tokens';

import { FieldFrame, type FieldFrameProps, useInputBoxStyle } from './field_frame';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text_input';

export interface TextFieldProps
  extends TextInputProps, Omit<FieldFrameProps, 'style' | 'children'> {
  prefix?: string;
  suffix?: string;
  /** A control at the end of the box, such as an `IconButton`. */
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isRequired,
  error,
  hint,
  prefix,
  suffix,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused, hasError: Boolean(error) });
  return (
    <FieldFrame
      label={label}
      isRequired={isRequired}
      error={error}
      hint={hint}
      style={containerStyle}
    >
      <View
        style={[
          boxStyle,
          trailing ? styles.withTrailing : null,
          inputProps.editable === false && styles.disabled,
        ]}
      >
        {prefix ? <Text color="textSecondary">{prefix}</Text> : null}
        <TextInput
          aria-label={inputProps.accessibilityLabel ?? label}
          accessibilityHint={error ?? (isRequired ? 'Required' : hint)}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {suffix ? <Text color="textSecondary">{suffix}</Text> : null}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch' },
  multiline: {
    minHeight: 76,
    maxHeight: 200,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
  withTrailing: { paddingRight: spacing.xs },
  disabled: { opacity: DISABLED_OPACITY },
});
