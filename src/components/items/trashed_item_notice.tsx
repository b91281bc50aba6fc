import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import type { LocalCollection } from '@/database/schema/catalogue';
import { hasPermission } from '@domain/roles';

/** Links to the trash, because the item's deletion can include a container or other items. */
export function TrashedItemNotice({ collection }: { collection: LocalCollection }): ReactElement {
  const { navigate } = useNavigation();
  const action = {
    label: 'Open the trash',
    onPress: () => navigate('Trash', { collectionId: collection.id }),
  };
  return (
    <Notice
      tone="warning"
      icon="trash-can-outline"
      message="This item is in the trash."
      action={hasPermission(collection.role, 'editContent') ? action : undefined}
    />
  );
}
