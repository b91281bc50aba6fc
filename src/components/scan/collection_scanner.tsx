import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CollectionProps } from '@/components/containers/collection_loader';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented_control';
import { showToast } from '@/components/ui/toast';
import { useAnnouncement } from '@/components/ui/use_announcement';
import { useUnsavedChangesGuard } from '@/components/ui/use_unsaved_changes_guard';
import type { Change } from '@/database/change';
import { useDraft, type Draft } from '@/hooks/use_draft';
import { useFormatters } from '@/hooks/use_formatters';
import { spacing } from '@/theme/tokens';

import { getEntryName, type ScanEntry } from './scan_batch';
import { ScanEntrySummary } from './scan_entry_summary';
import { ScanResultSheet } from './scan_result_sheet';
import { ScanReview } from './scan_review';
import { Scanner } from './scanner';
import { useOpenLabel } from './use_open_label';
import { getScanDraftKey, useScanBatch } from './use_scan_batch';
import { useSingleScan } from './use_single_scan';

const MODES = [
  { value: 'single', label: 'One item' },
  { value: 'continuous', label: 'Continuous' },
] as const;

interface CollectionScannerProps extends CollectionProps {
  containerId: string;
}

function LoadedScanner(
  props: CollectionScannerProps & { draft: Draft<ScanEntry[]> },
): ReactElement {
  const { collection, fields, containerId, draft } = props;
  const target = { collectionId: collection.id, containerId };
  const { formatCount } = useFormatters();
  const openLabel = useOpenLabel();
  const singleScan = useSingleScan(target);
  const batch = useScanBatch(target, draft);
  const [latestEntry] = batch.entries;
  const { leave } = useUnsavedChangesGuard(latestEntry !== undefined, draft.clearDraft);
  const [mode, setMode] = useState<'single' | 'continuous'>(latestEntry ? 'continuous' : 'single');
  const [isReviewing, setIsReviewing] = useState(false);
  if (isReviewing && !latestEntry) setIsReviewing(false);
  useAnnouncement(
    latestEntry && !isReviewing
      ? (latestEntry.match?.name ?? getEntryName(latestEntry))
      : undefined,
  );

  async function saveBatch(changes: Change[]): Promise<void> {
    await batch.save(changes);
    showToast(`${formatCount(changes.length, 'item')} saved`);
    leave();
  }

  if (isReviewing) {
    return (
      <ScanReview
        collection={collection}
        fields={fields}
        containerId={containerId}
        batch={batch}
        onSave={saveBatch}
        onBack={() => setIsReviewing(false)}
      />
    );
  }

  const footer = latestEntry ? (
    <>
      <View aria-live="polite" style={styles.latestEntry}>
        <ScanEntrySummary collection={collection} entry={latestEntry} />
        {latestEntry.quantity > 1 && (
          <View>
            <Badge label={`×${latestEntry.quantity}`} />
          </View>
        )}
      </View>
      <Button
        label={`Review ${formatCount(batch.entries.length, 'item')}`}
        onPress={() => setIsReviewing(true)}
      />
    </>
  ) : (
    <SegmentedControl label="Scan mode" options={MODES} value={mode} onChange={setMode} />
  );

  return (
    <>
      <Scanner
        usesLookup
        isPaused={singleScan.isOpen}
        footer={footer}
        onProductCode={mode === 'single' ? singleScan.checkCode : batch.addCode}
        onLabel={mode === 'single' ? openLabel : undefined}
      />
      <ScanResultSheet collection={collection} scan={singleScan} />
    </>
  );
}

/** Scans products into a container, one at a time or into a review list. */
export function CollectionScanner(props: CollectionScannerProps): ReactElement | null {
  const draft = useDraft<ScanEntry[]>(getScanDraftKey(props.containerId));
  return draft.isLoaded ? <LoadedScanner {...props} draft={draft} /> : null;
}

const styles = StyleSheet.create({
  latestEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
