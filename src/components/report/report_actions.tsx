import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LoadedScope } from '@/components/scope/scope_loader';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress_bar';
import { Text } from '@/components/ui/text';
import type { ReportOptions } from '@/printing/report_sheet';
import { spacing } from '@/theme/tokens';

import { useReportOutput } from './use_report_output';

export function ReportActions({
  scope,
  options,
}: {
  scope: LoadedScope;
  options: ReportOptions;
}): ReactElement {
  const { progress, createReport, cancel } = useReportOutput(scope);
  if (progress !== null) {
    return (
      <View style={styles.row}>
        <View style={styles.progress}>
          <Text variant="caption" color="textSecondary">
            Preparing the report…
          </Text>
          <ProgressBar label="Preparing the report" progress={progress} />
        </View>
        <Button variant="secondary" label="Cancel" onPress={cancel} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon="printer-outline"
        label="Print"
        onPress={() => createReport(options, 'printer')}
      />
      <Button
        icon="tray-arrow-down"
        label="Save as PDF"
        style={styles.grow}
        onPress={() => createReport(options, 'pdf')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grow: { flex: 1 },
  progress: { flex: 1, gap: spacing.sm },
});
