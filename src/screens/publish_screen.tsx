import type { ReactElement } from 'react';

import { ManagedCollection } from '@/components/collections/managed_collection';
import { PublishForm } from '@/components/publishing/publish_form';
import type { ScreenProps } from '@/navigation/screen_props';

export function PublishScreen({ route }: ScreenProps<'Publish'>): ReactElement {
  return (
    <ManagedCollection collectionId={route.params.collectionId}>
      {({ collection, fields }) => <PublishForm collection={collection} fields={fields} />}
    </ManagedCollection>
  );
}
