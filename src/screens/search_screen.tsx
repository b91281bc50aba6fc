import type { ReactElement } from 'react';

import { CollectionLoader } from '@/components/containers/collection_loader';
import { SearchView } from '@/components/search/search_view';
import type { ScreenProps } from '@/navigation/screen_props';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const { collectionId, preset } = route.params;
  return (
    <CollectionLoader collectionId={collectionId}>
      {(props) => <SearchView {...props} key={JSON.stringify(preset)} preset={preset} />}
    </CollectionLoader>
  );
}
