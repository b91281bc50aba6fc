import type { ReactElement } from 'react';

import { ManagedCollection } from '@/components/collections/managed_collection';
import { CollectionLoader } from '@/components/containers/collection_loader';
import { PublishForm } from '@/components/publishing/publish_form';
import type { ScreenProps } from '@/navigation/screen_props';

export function PublishScreen({ route }: ScreenProps<'Publish'>): ReactElement {
  const { collectionId } = route.params;
  return (
    <CollectionLoader collectionId={collectionId}>
      {({ fields }) => (
        <ManagedCollection collectionId={collectionId} title="Publish">
          {(collection) => <PublishForm collection={collection} fields={fields} />}
        </ManagedCollection>
      )}
    </CollectionLoader>
  );
}
