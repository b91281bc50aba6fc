import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SectionLabel } from '@/components/ui/section_label';
import { SwitchRow } from '@/components/ui/switch_row';
import { Text } from '@/components/ui/text';
import type { ReportOptions } from '@/printing/report_sheet';
import { spacing } from '@/theme/tokens';
import { isCurrencyFormat } from '@domain/formats';
import type { Field } from '@domain/model';

/** The list's fields and every amount of money, totalled as an insurer asks for it. */
export function getDefaultReportOptions(fields: Field[]): ReportOptions {
  return {
    fieldIds: fields
      .filter((field) => field.showInList || isCurrencyFormat(field))
      .map(({ id }) => id),
    totalledFieldIds: fields.filter(isCurrencyFormat).map(({ id }) => id),
    isMultiplied: true,
    hasThumbnails: false,
    hasDescriptions: false,
    hasBarcodes: false,
  };
}

interface ReportFormProps {
  fields: Field[];
  options: ReportOptions;
  onChange: (changes: Partial<ReportOptions>) => void;
}

export function ReportForm({ fields, options, onChange }: ReportFormProps): ReactElement {
  const numberFields = fields.filter(
    ({ id, type }) => type === 'number' && options.fieldIds.includes(id),
  );

  function renderChips(
    choices: Field[],
    option: 'fieldIds' | 'totalledFieldIds',
    purpose: string,
  ): ReactElement {
    const selectedIds = options[option];
    return (
      <ChipRow>
        {choices.map(({ id, label }) => {
          const isSelected = selectedIds.includes(id);
          const toggledIds = isSelected
            ? selectedIds.filter((selectedId) => selectedId !== id)
            : [...selectedIds, id];
          return (
            <Chip
              key={id}
              label={label}
              accessibilityLabel={`${purpose} ${label}`}
              icon={isSelected ? 'check' : 'plus'}
              isSelected={isSelected}
              onPress={() => onChange({ [option]: toggledIds })}
            />
          );
        })}
      </ChipRow>
    );
  }

  function renderSwitch(
    label: string,
    option: 'isMultiplied' | 'hasThumbnails' | 'hasDescriptions' | 'hasBarcodes',
  ): ReactElement {
    return (
      <SwitchRow
        label={label}
        value={options[option]}
        onValueChange={(value) => onChange({ [option]: value })}
      />
    );
  }

  return (
    <>
      {fields.length > 0 && (
        <View style={styles.section}>
          <SectionLabel>Columns</SectionLabel>
          <Text variant="caption" color="textSecondary">
            The name and the quantity held are always included.
          </Text>
          {renderChips(fields, 'fieldIds', 'Column')}
        </View>
      )}
      {numberFields.length > 0 && (
        <View style={styles.section}>
          <SectionLabel>Totals</SectionLabel>
          {renderChips(numberFields, 'totalledFieldIds', 'Total of')}
          {numberFields.some(({ id }) => options.totalledFieldIds.includes(id)) && (
            <Card style={styles.switches}>
              {renderSwitch('Multiply by quantity held', 'isMultiplied')}
            </Card>
          )}
        </View>
      )}
      <SectionLabel style={styles.cardLabel}>Also include</SectionLabel>
      <Card style={styles.switches}>
        {renderSwitch('Thumbnails', 'hasThumbnails')}
        {renderSwitch('Descriptions', 'hasDescriptions')}
        {renderSwitch('Barcodes', 'hasBarcodes')}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  cardLabel: { marginBottom: -spacing.sm },
  switches: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
