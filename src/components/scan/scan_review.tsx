import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from '@/api/error_messages';
import type { CollectionProps } from '@/components/containers/collection_loader';
import { FieldInput } from '@/components/field_values/field_input';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { ScrollScreen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section_label';
import { SummaryStrip } from '@/components/ui/summary_strip';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import { useBackAction } from '@/components/ui/use_back_action';
import type { Change } from '@/database/change';
import { useFormatters } from '@/hooks/use_formatters';
import { useInputLocale } from '@/hooks/use_input_locale';
import { useServices } from '@/hooks/use_services';
import { spacing } from '@/theme/tokens';
import { parseFieldInput } from '@domain/field_input';
import type { FieldValues } from '@domain/model';
import { validateFieldValue } from '@domain/validation';
import { describeIssue } from '@domain/validation_issue';

import { buildCreation } from './scan_batch';
import { ScanReviewCard } from './scan_review_card';
import type { ScanBatch } from './use_scan_batch';

interface ScanReviewProps extends CollectionProps {
  containerId: string;
  batch: ScanBatch;
  onSave(changes: Change[]): Promise<void>;
  /** Returns to the camera. */
  onBack(): void;
}

/** The list of a continuous scan, saved in one step. */
export function ScanReview(props: ScanReviewProps): ReactElement {
  const { collection, fields, containerId, batch, onSave, onBack } = props;
  const { createId } = useServices();
  const { formatCount, formatNumber } = useFormatters();
  const inputLocale = useInputLocale();
  const [fieldTexts, setFieldTexts] = useState<Record<string, string>>({});
  const [fieldErrors, setFieldErrors] = useState<Record<string, string | undefined>>({});
  const save = useMutation({
    mutationFn: onSave,
    networkMode: 'always',
    onError: (error) => showErrorToast(describeError(error)),
  });

  useBackAction(useIsFocused(), onBack);

  const { entries } = batch;
  const newEntries = entries.filter((entry) => !entry.match);
  const requiredFields = newEntries.length > 0 ? fields.filter((field) => field.mandatory) : [];
  const attributions = new Set(newEntries.flatMap((entry) => entry.product?.attribution ?? []));

  /** Shows each error beside its field, and returns `null` if there is one. */
  function readRequiredValues(): FieldValues | null {
    const values: FieldValues = {};
    const errors: Record<string, string> = {};
    for (const field of requiredFields) {
      const value = parseFieldInput(field.type, fieldTexts[field.id] ?? '', inputLocale);
      const [issue] = validateFieldValue(field, value);
      if (issue) errors[field.id] = describeIssue(issue);
      else if (value !== null) values[field.id] = value;
    }
    setFieldErrors(errors);
    return Object.keys(errors).length === 0 ? values : null;
  }

  function saveEntries(): void {
    const fieldValues = readRequiredValues();
    if (!fieldValues) return showErrorToast('Fill in the required fields at the top.');
    const entriesInScanOrder = [...entries].reverse();
    save.mutate(
      entriesInScanOrder.map((entry) =>
        entry.match
          ? { kind: 'item.adjustQuantity', id: entry.match.id, delta: entry.quantity }
          : buildCreation(entry, { id: createId(), containerId, fieldValues }),
      ),
    );
  }

  return (
    <ScrollScreen
      header={<Header title="Review scans" onLeadingPress={onBack} />}
      footer={
        <Button
          label={`Save ${formatCount(entries.length, 'item')}`}
          disabled={!batch.areMatchesLoaded}
          isLoading={save.isPending || save.isSuccess}
          onPress={saveEntries}
        />
      }
    >
      <SummaryStrip
        entries={[
          { value: formatNumber(newEntries.length), label: 'new' },
          { value: formatNumber(entries.length - newEntries.length), label: 'already catalogued' },
        ]}
      />
      {requiredFields.length > 0 && <SectionLabel>For every new item</SectionLabel>}
      {requiredFields.map((field) => (
        <FieldInput
          key={field.id}
          isRequired
          field={field}
          value={fieldTexts[field.id] ?? ''}
          error={fieldErrors[field.id]}
          onChangeText={(text) => {
            setFieldTexts({ ...fieldTexts, [field.id]: text });
            setFieldErrors({ ...fieldErrors, [field.id]: undefined });
          }}
        />
      ))}
      <View style={styles.entries}>
        {entries.map((entry) => (
          <ScanReviewCard key={entry.code} collection={collection} entry={entry} batch={batch} />
        ))}
      </View>
      {attributions.size > 0 && (
        <Text variant="caption" color="textSecondary">
          {[...attributions].join('\n')}
        </Text>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ entries: { gap: spacing.sm } });
