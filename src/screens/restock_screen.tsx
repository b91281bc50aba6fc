import type { ReactElement } from 'react';

import { RestockView } from '@/components/restock/restock_view';
import { ScopeLoader } from '@/components/scope/scope_loader';
import type { ScreenProps } from '@/navigation/screen_props';

export function RestockScreen({ route }: ScreenProps<'Restock'>): ReactElement {
  const { collectionId, containerId = collectionId } = route.params;
  return (
    <ScopeLoader collectionId={collectionId} containerId={containerId}>
      {(scope) => <RestockView {...scope} />}
    </ScopeLoader>
  );
}
