import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { promptText } from '@/components/ui/dialogs';
import { IconButton } from '@/components/ui/icon_button';
import { Stepper } from '@/components/ui/stepper';
import { spacing } from '@/theme/tokens';
import { MAX_QUANTITY } from '@domain/limits';
import type { Collection } from '@domain/model';
import { validateItem } from '@domain/validation';
import { describeIssue } from '@domain/validation_issue';

import { getEntryName } from './scan_batch';
import { ScanEntrySummary } from './scan_entry_summary';
import type { ResolvedEntry, ScanBatch } from './use_scan_batch';

interface ScanReviewCardProps {
  collection: Collection;
  entry: ResolvedEntry;
  batch: ScanBatch;
}

export function ScanReviewCard({ collection, entry, batch }: ScanReviewCardProps): ReactElement {
  const name = entry.match?.name ?? getEntryName(entry);

  async function renameEntry(): Promise<void> {
    const newName = await promptText({
      title: 'Name this item',
      label: 'Name',
      initialValue: name,
      confirmLabel: 'Rename',
      validate: (text) => validateItem({ name: text }, []).map(describeIssue)[0],
    });
    if (newName !== null) batch.updateEntry(entry.code, { name: newName });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ScanEntrySummary collection={collection} entry={entry} />
      </View>
      <View style={styles.row}>
        <Stepper
          label={`Quantity of ${name}`}
          value={entry.quantity}
          minimum={1}
          maximum={MAX_QUANTITY}
          style={styles.stepper}
          onChange={(quantity) => batch.updateEntry(entry.code, { quantity })}
        />
        {!entry.match && (
          <IconButton icon="pencil-outline" label={`Rename ${name}`} onPress={renameEntry} />
        )}
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${name}`}
          onPress={() => batch.removeEntry(entry.code)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  stepper: { minHeight: 44, marginRight: 'auto' },
});
