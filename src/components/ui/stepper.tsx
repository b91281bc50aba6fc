import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useServices } from '@/hooks/use_services';
import { fonts } from '@/theme/tokens';

import { useInputBoxStyle } from './field_frame';
import { IconButton } from './icon_button';
import { Text } from './text';
import { TextInput } from './text_input';

interface StepperProps {
  /** Names the value, and the buttons "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  minimum?: number;
  maximum?: number;
  disabled?: boolean;
  /** Lets the value be typed as well. */
  isEditable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  label,
  value,
  onChange,
  minimum = 0,
  maximum = Number.MAX_SAFE_INTEGER,
  disabled,
  isEditable,
  style,
}: StepperProps): ReactElement {
  const { haptics } = useServices();
  const boxStyle = useInputBoxStyle();
  // An emptied input stays empty while it has the focus, although its value is `minimum`.
  const [isInputEmpty, setIsInputEmpty] = useState(false);

  function applyStep(delta: number): void {
    haptics.play('selection');
    setIsInputEmpty(false);
    onChange(value + delta);
  }

  function applyText(text: string): void {
    if (!/^\d*$/.test(text)) return;
    setIsInputEmpty(text === '');
    onChange(Math.min(maximum, Math.max(minimum, Number(text))));
  }

  return (
    <View style={[boxStyle, styles.box, style]}>
      <IconButton
        icon="minus"
        size={20}
        label={`Decrease ${label.toLowerCase()}`}
        disabled={disabled || value <= minimum}
        onPress={() => applyStep(-1)}
      />
      {isEditable ? (
        <TextInput
          aria-label={label}
          inputMode="numeric"
          selectTextOnFocus
          editable={!disabled}
          value={isInputEmpty ? '' : String(value)}
          onChangeText={applyText}
          onBlur={() => setIsInputEmpty(false)}
          style={[styles.value, styles.input]}
        />
      ) : (
        <Text aria-label={`${label}: ${value}`} aria-live="polite" style={styles.value}>
          {value}
        </Text>
      )}
      <IconButton
        icon="plus"
        size={20}
        label={`Increase ${label.toLowerCase()}`}
        disabled={disabled || value >= maximum}
        onPress={() => applyStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0, paddingHorizontal: 2 },
  value: { flexGrow: 1, minWidth: 36, textAlign: 'center', fontFamily: fonts.bold },
  input: { width: 36 },
});
