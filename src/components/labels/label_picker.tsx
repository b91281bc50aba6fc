import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress_bar';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section_label';
import { SegmentedControl } from '@/components/ui/segmented_control';
import { Text } from '@/components/ui/text';
import type { LabelContainer } from '@/database/queries/label_containers';
import { useFormatters } from '@/hooks/use_formatters';
import { LABEL_LAYOUTS, MAX_LABELS_PER_PRINT, type LabelSize } from '@/printing/label_sheet';
import { spacing } from '@/theme/tokens';
import type { Collection } from '@domain/model';

import { LabelPreview } from './label_preview';
import { LabelRow } from './label_row';
import { useLabelPrinting } from './use_label_printing';

const SIZE_OPTIONS = [
  { value: 'small', label: `Small · ${LABEL_LAYOUTS.small.labelsPerSheet} a sheet` },
  { value: 'large', label: `Large · ${LABEL_LAYOUTS.large.labelsPerSheet} a sheet` },
] as const;

interface LabelPickerProps {
  collection: Collection;
  containers: LabelContainer[];
}

export function LabelPicker({ collection, containers }: LabelPickerProps): ReactElement {
  const { formatCount } = useFormatters();
  const [size, setSize] = useState<LabelSize>('small');
  const [excludedIds, setExcludedIds] = useState<ReadonlySet<string>>(new Set());
  const selected = containers.filter(({ id }) => !excludedIds.has(id));
  const areAllSelected = selected.length === containers.length;
  const isOverLimit = selected.length > MAX_LABELS_PER_PRINT;
  const previewContainer = selected[0] ?? containers[0];
  const { progress, print, cancel } = useLabelPrinting(collection);

  function toggleContainer(id: string): void {
    const ids = new Set(excludedIds);
    if (!ids.delete(id)) ids.add(id);
    setExcludedIds(ids);
  }

  function toggleAll(): void {
    setExcludedIds(new Set(areAllSelected ? containers.map(({ id }) => id) : []));
  }

  const options = (
    <View style={styles.options}>
      {previewContainer && <LabelPreview collection={collection} container={previewContainer} />}
      <Text variant="caption" color="textSecondary">
        Stick a label on a box or a shelf. Scanning it opens that container.
      </Text>
      <SegmentedControl label="Label size" options={SIZE_OPTIONS} value={size} onChange={setSize} />
      {isOverLimit && (
        <Notice
          message={`You can print ${MAX_LABELS_PER_PRINT} labels at a time. Select fewer, or open Labels from a smaller container.`}
        />
      )}
      <SectionLabel
        trailing={
          <Button
            variant="text"
            size="compact"
            label={areAllSelected ? 'Select none' : 'Select all'}
            onPress={toggleAll}
          />
        }
      >
        Containers
      </SectionLabel>
    </View>
  );

  const footer =
    progress === null ? (
      <Button
        icon="printer-outline"
        label={`Print ${formatCount(selected.length, 'label')}`}
        disabled={selected.length === 0 || isOverLimit}
        onPress={() => print(selected, size)}
      />
    ) : (
      <>
        <ProgressBar label="Preparing labels" progress={progress} />
        <Button variant="secondary" label="Cancel" onPress={cancel} />
      </>
    );

  return (
    <Screen header={<Header title="Labels" />} footer={footer}>
      <FlashList
        data={containers}
        extraData={excludedIds}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={options}
        renderItem={({ item }) => (
          <LabelRow
            container={item}
            isSelected={!excludedIds.has(item.id)}
            onToggle={() => toggleContainer(item.id)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.md, paddingTop: spacing.sm },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
