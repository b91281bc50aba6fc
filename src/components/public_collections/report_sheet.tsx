import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { describeSharingError } from '@/components/sharing/sharing_errors';
import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list_row';
import { Notice } from '@/components/ui/notice';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text_field';
import { showToast } from '@/components/ui/toast';
import { useReportCollection } from '@/hooks/use_moderation';
import type { IconName } from '@/theme/icons';
import type { Collection } from '@domain/model';
import {
  MAX_REPORT_COMMENT_LENGTH,
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  type ReportReason,
} from '@domain/sharing';

const REASON_ICONS: Record<ReportReason, IconName> = {
  offensive: 'emoticon-angry-outline',
  spam: 'bullhorn-outline',
  privacy: 'eye-lock-outline',
  illegal: 'gavel',
  other: 'dots-horizontal-circle-outline',
};

interface ReportSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  collection: Pick<Collection, 'id' | 'name'>;
}

/** Keeps what was entered when it is closed, until the report is sent. */
export function ReportSheet({ collection, isOpen, onClose }: ReportSheetProps): ReactElement {
  const report = useReportCollection(collection.id);
  const [reason, setReason] = useState<ReportReason>();
  const [comment, setComment] = useState('');

  function finishReport(): void {
    onClose();
    setReason(undefined);
    setComment('');
    showToast('Report sent. Thank you.');
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={`Report “${collection.name}”`}
      onClose={onClose}
      footer={
        <Button
          label="Send report"
          disabled={!reason}
          isLoading={report.isPending}
          onPress={() => reason && report.mutate({ reason, comment }, { onSuccess: finishReport })}
        />
      }
    >
      <Text color="textSecondary">The owner won’t see your report.</Text>
      <View>
        {REPORT_REASONS.map((option) => (
          <ListRow
            key={option}
            isFlush
            icon={REASON_ICONS[option]}
            title={REPORT_REASON_LABELS[option]}
            isSelected={option === reason}
            onPress={() => setReason(option)}
          />
        ))}
      </View>
      <TextField
        label="Details (optional)"
        multiline
        maxLength={MAX_REPORT_COMMENT_LENGTH}
        value={comment}
        onChangeText={setComment}
      />
      {report.error && <Notice tone="warning" message={describeSharingError(report.error)} />}
    </Sheet>
  );
}
