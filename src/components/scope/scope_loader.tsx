import type { ReactElement } from 'react';

import {
  CollectionLoader,
  type CollectionProps,
  StateScreen,
} from '@/components/containers/collection_loader';
import { EmptyState } from '@/components/ui/empty_state';
import { QueryState } from '@/components/ui/query_state';
import type { ContainerDetails } from '@/database/queries/containers';
import { useContainer } from '@/hooks/use_containers';

/** A whole collection or the subtree of one container. */
export interface LoadedScope extends CollectionProps {
  container: ContainerDetails;
  /** The container's name, or the collection's for the root container. */
  name: string;
}

interface ScopeLoaderProps {
  collectionId: string;
  containerId: string;
  children: (scope: LoadedScope) => ReactElement;
}

/** Renders a screen about one container, or the reason why the container cannot be shown. */
export function ScopeLoader({
  collectionId,
  containerId,
  children,
}: ScopeLoaderProps): ReactElement {
  const query = useContainer(collectionId, containerId);

  function renderScope({ collection, fields }: CollectionProps): ReactElement {
    const container = query.data;
    if (container?.deletedAt === null) {
      const name = container.parentId === null ? collection.name : container.name;
      return children({ collection, fields, container, name });
    }
    return (
      <StateScreen>
        <QueryState query={query}>
          {() => (
            <EmptyState
              illustration="trash"
              title="This container was deleted"
              message="A container in the trash can be restored from the collection’s menu."
            />
          )}
        </QueryState>
      </StateScreen>
    );
  }

  return <CollectionLoader collectionId={collectionId}>{renderScope}</CollectionLoader>;
}
