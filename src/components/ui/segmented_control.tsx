import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create_styles';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'onPrimary' : 'text'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  face: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: 10 },
  selectedFace: { backgroundColor: colors.primary },
}));
