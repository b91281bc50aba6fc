import type { ReactElement } from 'react';

import { ActivityList } from '@/components/activity/activity_list';
import { CollectionLoader } from '@/components/containers/collection_loader';
import { EmptyState } from '@/components/ui/empty_state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/navigation/screen_props';
import { hasPermission } from '@domain/roles';

export function ActivityScreen({ route }: ScreenProps<'Activity'>): ReactElement {
  const { collectionId, itemId } = route.params;
  return (
    <CollectionLoader collectionId={collectionId}>
      {({ collection, fields }) => (
        <Screen header={<Header title={itemId ? 'History' : 'Activity'} />}>
          {hasPermission(collection.role, 'viewMemberData') ? (
            <ActivityList collection={collection} fields={fields} itemId={itemId} />
          ) : (
            <EmptyState
              illustration="lock"
              title="For members only"
              message="Only the members of a collection can see who changed what."
            />
          )}
        </Screen>
      )}
    </CollectionLoader>
  );
}
