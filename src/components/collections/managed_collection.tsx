import type { ReactElement, ReactNode } from 'react';

import { hasPermission } from '@domain/roles';

import { EmptyState } from '@/components/ui/empty_state';
import { Header } from '@/components/ui/header';
import { QueryState } from '@/components/ui/query_state';
import { Screen } from '@/components/ui/screen';
import type { LocalCollection } from '@/database/schema/catalogue';
import { useCollection } from '@/hooks/use_collections';

interface ManagedCollectionProps {
  collectionId: string;
  title: string;
  children: (collection: LocalCollection) => ReactElement;
}

/** Renders a screen for the owner and admins of a collection, and the reason for anyone else. */
export function ManagedCollection({
  collectionId,
  title,
  children,
}: ManagedCollectionProps): ReactNode {
  const query = useCollection(collectionId);
  if (query.data && hasPermission(query.data.role, 'manageCollection')) return children(query.data);
  return (
    <Screen header={<Header title={title} />}>
      <QueryState query={query} skeleton="form">
        {(collection) =>
          collection ? (
            <EmptyState
              illustration="lock"
              title="For admins only"
              message="Ask the owner to make you an admin of this collection."
            />
          ) : (
            <EmptyState
              title="This collection is gone"
              message="It was deleted, or is no longer shared with you."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
