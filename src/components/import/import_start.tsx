import type { ReactElement } from 'react';

import { hasPermission } from '@domain/roles';

import { describeTransferError } from '@/api/transfer_errors';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty_state';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list_row';
import { Notice } from '@/components/ui/notice';
import { Screen, ScrollScreen } from '@/components/ui/screen';
import { useCollection } from '@/hooks/use_collections';
import type { FileUpload } from '@/hooks/use_file_upload';
import { useIsOnline } from '@/hooks/use_is_online';

interface ImportStartProps {
  collectionId: string | undefined;
  upload: FileUpload;
}

export function ImportStart({ collectionId, upload }: ImportStartProps): ReactElement {
  const isOnline = useIsOnline();
  const { data: collection } = useCollection(collectionId ?? '');
  const header = <Header title="Import" />;
  if (collection && !hasPermission(collection.role, 'editContent')) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="lock"
          title="This collection is read-only"
          message="Ask an admin for permission to edit it."
        />
      </Screen>
    );
  }
  return (
    <ScrollScreen
      header={header}
      footer={
        <Button
          label="Choose a file"
          icon="file-table-outline"
          disabled={!isOnline}
          onPress={upload.pickAndUpload}
        />
      }
    >
      {upload.error && (
        <Notice
          tone="warning"
          title="Nothing was imported"
          message={describeTransferError(upload.error)}
        />
      )}
      <EmptyState
        illustration={isOnline ? 'box' : 'offline'}
        title={collection ? `Add to ${collection.name}` : 'Bring your collection along'}
        message={
          isOnline
            ? 'From a spreadsheet, or the export of another collecting app.'
            : 'Importing needs a connection.'
        }
      />
      <CardList>
        <ListRow icon="table-large" title="CSV, TSV or Excel" subtitle="One row for each item." />
        <ListRow
          icon="auto-fix"
          title="Columns are recognised"
          subtitle="Names, quantities, locations, dates and prices."
        />
        <ListRow
          icon="eye-check-outline"
          title="You check it first"
          subtitle="Nothing changes until you confirm."
        />
      </CardList>
    </ScrollScreen>
  );
}
