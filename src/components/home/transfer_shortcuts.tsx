import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list_row';

export function TransferShortcuts(): ReactElement {
  const navigation = useNavigation();
  return (
    <CardList>
      <ListRow
        icon="table-arrow-down"
        title="Import a spreadsheet"
        hasChevron
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow
        icon="backup-restore"
        title="Restore a backup"
        hasChevron
        onPress={() => navigation.navigate('Restore')}
      />
    </CardList>
  );
}
