import type { ReactElement } from 'react';

import { CollectionLoader } from '@/components/containers/collection_loader';
import { RestockView } from '@/components/restock/restock_view';
import type { ScreenProps } from '@/navigation/screen_props';

export function RestockScreen({ route }: ScreenProps<'Restock'>): ReactElement {
  return (
    <CollectionLoader collectionId={route.params.collectionId}>
      {(props) => <RestockView {...props} />}
    </CollectionLoader>
  );
}
