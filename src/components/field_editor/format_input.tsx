import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { formatFieldInput } from '@domain/field_input';
import { formatFieldValue } from '@domain/formats';

import { Chip, ChipRow } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form_text_field';
import { Text } from '@/components/ui/text';
import { useInputLocale } from '@/hooks/use_input_locale';
import { useServices } from '@/hooks/use_services';
import { getCurrencyFormat } from '@/templates/currency_format';
import type { FieldDefinition } from '@/templates/templates';
import { createStyles } from '@/theme/create_styles';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import { FIELD_TYPE_DETAILS } from './field_types';

/** The format pattern, with examples and a live preview. */
export function FormatInput({ control }: { control: Control<FieldDefinition> }): ReactElement {
  const styles = useStyles();
  const locale = useInputLocale();
  const currencyFormat = getCurrencyFormat(useServices().locale);
  const type = useWatch({ control, name: 'type' });
  const { value: format, onChange: setFormat } = useController({ control, name: 'format' }).field;
  const { sampleValue, formatExamples, formatHint } = FIELD_TYPE_DETAILS[type];
  const examples = type === 'number' ? [currencyFormat, ...formatExamples] : formatExamples;

  return (
    <View style={styles.section}>
      <FormTextField
        control={control}
        name="format"
        label="Format"
        placeholder="As entered"
        hint={formatHint}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ChipRow>
        {examples.map((example) => (
          <Chip
            key={example}
            label={example}
            isSelected={example === format}
            onPress={() => setFormat(example === format ? '' : example)}
          />
        ))}
      </ChipRow>
      <View accessible aria-live="polite" style={styles.preview}>
        <Text variant="label" weight="regular" color="onPanel">
          Preview of {formatFieldInput(type, sampleValue, locale)}
        </Text>
        <Text variant="subheading" weight="bold" color="panelAccent">
          {formatFieldValue({ type, format }, sampleValue, locale.separators)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: spacing.xs },
  preview: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    borderRadius: radius.control,
    backgroundColor: colors.panel,
  },
}));
