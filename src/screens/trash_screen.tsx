import type { ReactElement } from 'react';

import { CollectionLoader } from '@/components/containers/collection_loader';
import { TrashList } from '@/components/trash/trash_list';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/navigation/screen_props';

export function TrashScreen({ route }: ScreenProps<'Trash'>): ReactElement {
  return (
    <CollectionLoader collectionId={route.params.collectionId}>
      {({ collection }) => (
        <Screen header={<Header title="Trash" />}>
          <TrashList collection={collection} />
        </Screen>
      )}
    </CollectionLoader>
  );
}
