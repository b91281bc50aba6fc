import type { ReactElement } from 'react';

import { hasPermission } from '@domain/roles';

import {
  CollectionLoader,
  type CollectionProps,
  StateScreen,
} from '@/components/containers/collection_loader';
import { EmptyState } from '@/components/ui/empty_state';

interface ManagedCollectionProps {
  collectionId: string;
  children: (props: CollectionProps) => ReactElement;
}

/** Renders a screen for the owner and admins of a collection, and the reason for anyone else. */
export function ManagedCollection({
  collectionId,
  children,
}: ManagedCollectionProps): ReactElement {
  return (
    <CollectionLoader collectionId={collectionId}>
      {(props) =>
        hasPermission(props.collection.role, 'manageCollection') ? (
          children(props)
        ) : (
          <StateScreen>
            <EmptyState
              illustration="lock"
              title="For admins only"
              message="Ask the owner to make you an admin of this collection."
            />
          </StateScreen>
        )
      }
    </CollectionLoader>
  );
}
