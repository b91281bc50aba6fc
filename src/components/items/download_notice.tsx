import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress_bar';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use_formatters';
import { useDownloadProgress } from '@/hooks/use_sync_status';
import { spacing } from '@/theme/tokens';

/** Shown during a collection's first download, while its lists are incomplete. */
export function DownloadNotice({ collectionId }: { collectionId: string }): ReactElement | null {
  const progress = useDownloadProgress(collectionId);
  const { formatCount, formatNumber } = useFormatters();
  if (!progress) return null;

  const { downloadedCount, totalCount } = progress;
  return (
    <View style={styles.notice}>
      <Text variant="caption" color="textSecondary">
        {`Downloaded ${formatNumber(downloadedCount)} of ${formatCount(totalCount, 'item')}`}
      </Text>
      <ProgressBar
        label="Download progress"
        progress={totalCount > 0 ? downloadedCount / totalCount : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: spacing.xs, paddingVertical: spacing.xs } });
