import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportReport } from '@/api/imports';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty_state';
import { Header } from '@/components/ui/header';
import { ScrollScreen } from '@/components/ui/screen';
import { useSession } from '@/hooks/use_session';
import { spacing } from '@/theme/tokens';

import { NoticeList } from './notice_list';
import { ReportTotals } from './report_totals';

interface ReportViewProps {
  screenTitle: string;
  title: string;
  collectionId: string;
  report: ImportReport;
  isMerge: boolean;
}

/** The outcome of an import or a restore. The collection downloads while the user reads it. */
export function ReportView({
  screenTitle,
  title,
  collectionId,
  report,
  isMerge,
}: ReportViewProps): ReactElement {
  const navigation = useNavigation();
  const { engine } = useSession();
  useEffect(() => {
    void engine.syncAll();
  }, [engine]);

  function openCollection(): void {
    navigation.dispatch(StackActions.popToTop());
    navigation.navigate('Container', { collectionId });
  }
  return (
    <ScrollScreen
      header={<Header title={screenTitle} leading="close" />}
      footer={<Button label="Open collection" onPress={openCollection} />}
      contentContainerStyle={styles.content}
    >
      <View style={styles.summary}>
        <EmptyState illustration="done" title={title} />
        <ReportTotals report={report} isMerge={isMerge} />
      </View>
      <NoticeList notices={report.notices} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  summary: { gap: spacing.sm },
});
