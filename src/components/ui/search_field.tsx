import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radius } from '@/theme/tokens';

import { useInputBoxStyle } from './field_frame';
import { Icon } from './icon';
import { IconButton } from './icon_button';
import { TextInput, type TextInputProps } from './text_input';

interface SearchFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused });
  return (
    <View style={[boxStyle, styles.box, style]}>
      <Icon name="magnify" size={20} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
        style={styles.input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          size={20}
          color="textSecondary"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: MIN_TOUCH_SIZE, paddingRight: 0, borderRadius: radius.pill },
  input: { flex: 1 },
});
