import { useNavigation } from '@react-navigation/native';

import type { SheetAction } from '@/components/ui/action_sheet';
import type { LocalCollection } from '@/database/schema/catalogue';
import { hasPermission, type Permission } from '@domain/roles';

type GuardedAction = SheetAction & { permission: Permission };

/** The groups of menu entries that concern the whole collection, for the user's current role. */
export function useCollectionMenuGroups(collection: LocalCollection): SheetAction[][] {
  const { navigate } = useNavigation();
  const params = { collectionId: collection.id };

  const groups: GuardedAction[][] = [
    [
      {
        label: 'Edit collection',
        icon: 'cog-outline',
        permission: 'manageCollection',
        onPress: () => navigate('CollectionEditor', params),
      },
      {
        label: 'Fields',
        icon: 'form-textbox',
        permission: 'manageCollection',
        onPress: () => navigate('FieldEditor', params),
      },
      {
        label: 'Tags',
        icon: 'tag-multiple-outline',
        permission: 'view',
        onPress: () => navigate('Tags', params),
      },
    ],
    [
      {
        label: 'Activity',
        icon: 'history',
        permission: 'viewMemberData',
        onPress: () => navigate('Activity', params),
      },
      {
        label: 'Trash',
        icon: 'delete-restore',
        permission: 'viewMemberData',
        onPress: () => navigate('Trash', params),
      },
    ],
    [
      {
        label: 'Import a spreadsheet',
        icon: 'table-arrow-down',
        permission: 'editContent',
        onPress: () => navigate('Import', params),
      },
      {
        label: 'Backup',
        icon: 'cloud-upload-outline',
        permission: 'manageCollection',
        onPress: () => navigate('Backup', params),
      },
    ],
  ];

  return groups.map((group) =>
    group
      .filter(({ permission }) => hasPermission(collection.role, permission))
      .map(({ permission, ...action }) => action),
  );
}
