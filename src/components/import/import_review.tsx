import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_COLLECTION_NAME_LENGTH } from '@domain/limits';

import type { ColumnRule } from '@/api/imports';
import { describeTransferError } from '@/api/transfer_errors';
import { NoticeList } from '@/components/transfer/notice_list';
import { ReportTotals } from '@/components/transfer/report_totals';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text_field';
import { useFields } from '@/hooks/use_fields';
import type { ImportDraftEditor } from '@/hooks/use_import_draft';
import { spacing } from '@/theme/tokens';

import { ColumnList } from './column_list';
import { ColumnSheet } from './column_sheet';
import { replaceRule } from './mapping_edits';
import { ProblemList } from './problem_list';
import { SampleItems } from './sample_items';
import { SourceCard } from './source_card';

interface ImportReviewProps {
  editor: ImportDraftEditor;
  collectionName: string;
  onChangeCollectionName: (name: string) => void;
}

export function ImportReview({
  editor,
  collectionName,
  onChangeCollectionName,
}: ImportReviewProps): ReactElement {
  const { draft, mapping, collectionId } = editor;
  const { items, report } = draft.preview;
  const { data: fields = [] } = useFields(collectionId ?? '');
  // `openCount` keys the sheet, so that each opening starts from the column's current rule.
  const [sheet, setSheet] = useState({ columnIndex: -1, isOpen: false, openCount: 0 });
  const editedColumn = draft.columns[sheet.columnIndex];
  const editedRule = mapping[sheet.columnIndex];
  const editColumn = (columnIndex: number): void =>
    setSheet({ columnIndex, isOpen: true, openCount: sheet.openCount + 1 });

  function closeColumn(rule: ColumnRule): void {
    setSheet({ ...sheet, isOpen: false });
    if (rule !== editedRule) editor.setMapping(replaceRule(mapping, sheet.columnIndex, rule));
  }
  return (
    <>
      {editor.error && (
        <Notice
          tone="warning"
          message={describeTransferError(editor.error)}
          action={{ label: 'Try again', onPress: editor.retry }}
        />
      )}
      <SourceCard editor={editor} />
      {!collectionId && (
        <TextField
          label="Collection name"
          isRequired
          value={collectionName}
          maxLength={MAX_COLLECTION_NAME_LENGTH}
          error={collectionName.trim() === '' ? 'Required' : undefined}
          onChangeText={onChangeCollectionName}
        />
      )}
      <ProblemList editor={editor} onEditColumn={editColumn} />
      <View style={styles.totals}>
        <ReportTotals report={report} isMerge={collectionId !== undefined} />
      </View>
      {mapping.some(({ target }) => target === 'name') && <SampleItems items={items} />}
      <NoticeList notices={report.notices} />
      <ColumnList editor={editor} onEditColumn={editColumn} />
      {editedColumn && editedRule && (
        <ColumnSheet
          key={sheet.openCount}
          column={editedColumn}
          initialRule={editedRule}
          fields={collectionId ? fields : undefined}
          isOpen={sheet.isOpen}
          onClose={closeColumn}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ totals: { gap: spacing.sm } });
