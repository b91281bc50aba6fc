import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  DisconnectDriveButton,
  DriveConnectionCard,
} from '@/components/backup/drive_connection_card';
import { DriveExportControls, LastExportLine } from '@/components/backup/drive_export_controls';
import { ExportHistory } from '@/components/backup/export_history';
import { FileExportCard } from '@/components/backup/file_export_card';
import { ManagedCollection } from '@/components/collections/managed_collection';
import { Section } from '@/components/transfer/section';
import { Header } from '@/components/ui/header';
import { ScrollScreen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/navigation/screen_props';

export function BackupScreen({ route }: ScreenProps<'Backup'>): ReactElement {
  const { collectionId } = route.params;
  return (
    <ManagedCollection collectionId={collectionId}>
      {({ collection }) => (
        <ScrollScreen header={<Header title="Backup" />}>
          <View>
            <Text role="heading" variant="title" numberOfLines={2}>
              {collection.name}
            </Text>
            <LastExportLine collectionId={collectionId} />
          </View>
          <Section title="Google Drive">
            <DriveConnectionCard>
              <DriveExportControls collectionId={collectionId} />
            </DriveConnectionCard>
          </Section>
          <Section title="Export to a file">
            <FileExportCard collection={collection} />
          </Section>
          <ExportHistory collectionId={collectionId} />
          <DisconnectDriveButton />
        </ScrollScreen>
      )}
    </ManagedCollection>
  );
}
