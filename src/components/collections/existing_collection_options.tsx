import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { hasPermission } from '@domain/roles';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list_row';
import type { LocalCollection } from '@/database/schema/catalogue';
import { useFields } from '@/hooks/use_fields';

import { PublicSwitch } from './public_switch';

interface ExistingCollectionOptionsProps {
  collection: LocalCollection;
  onDelete: () => void;
}

export function ExistingCollectionOptions({
  collection,
  onDelete,
}: ExistingCollectionOptionsProps): ReactElement {
  const navigation = useNavigation();
  const collectionId = collection.id;
  const fieldCount = useFields(collectionId).data?.length;
  return (
    <>
      <Card>
        <ListRow
          icon="form-textbox"
          title="Fields"
          value={fieldCount?.toString()}
          hasChevron
          onPress={() => navigation.navigate('FieldEditor', { collectionId })}
        />
      </Card>
      <PublicSwitch
        value={collection.isPublic}
        onValueChange={() => navigation.navigate('Publish', { collectionId })}
      />
      {hasPermission(collection.role, 'deleteCollection') && (
        <Card>
          <ListRow
            icon="trash-can-outline"
            title="Delete collection"
            isDestructive
            onPress={onDelete}
          />
        </Card>
      )}
    </>
  );
}
