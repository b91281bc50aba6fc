import type { ReactElement } from 'react';

import type { Collection } from '@domain/model';

import { Button } from '@/components/ui/button';
import { Card, CardList } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list_row';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress_bar';
import { Text } from '@/components/ui/text';
import { useFileExport } from '@/hooks/use_file_export';
import { useIsOnline } from '@/hooks/use_is_online';

const FORMATS = [
  {
    format: 'zip',
    icon: 'folder-zip-outline',
    title: 'Complete archive',
    subtitle: 'A full backup, with photos.',
  },
  {
    format: 'csv',
    icon: 'file-table-outline',
    title: 'Spreadsheet (CSV)',
    subtitle: 'For Excel, Numbers or Google Sheets.',
  },
] as const;

export function FileExportCard({ collection }: { collection: Collection }): ReactElement {
  const isOnline = useIsOnline();
  const { exportFile, cancel, runningFormat, hasFailed } = useFileExport(collection);
  if (runningFormat) {
    const label = runningFormat === 'zip' ? 'Preparing the archive' : 'Preparing the spreadsheet';
    return (
      <Card isPadded>
        <Text variant="label">{label}</Text>
        <ProgressBar label={label} />
        <Button variant="secondary" label="Cancel" onPress={cancel} />
      </Card>
    );
  }
  return (
    <>
      {hasFailed && (
        <Notice
          tone="warning"
          message="The file could not be saved. Check your connection and this phone’s free space, then try again."
        />
      )}
      <CardList>
        {FORMATS.map(({ format, ...row }) => (
          <ListRow
            key={format}
            {...row}
            disabled={!isOnline}
            trailing={<Icon name="export-variant" size={20} color="textSecondary" />}
            onPress={() => exportFile(format)}
          />
        ))}
      </CardList>
    </>
  );
}
