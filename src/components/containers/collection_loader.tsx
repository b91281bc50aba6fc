import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { describeError } from '@/api/error_messages';
import { EmptyState } from '@/components/ui/empty_state';
import { ErrorState } from '@/components/ui/error_state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import type { LocalCollection } from '@/database/schema/catalogue';
import { useCollection } from '@/hooks/use_collections';
import { useFields } from '@/hooks/use_fields';
import { useOpenCollection } from '@/hooks/use_open_collection';
import type { Field } from '@domain/model';

export interface CollectionProps {
  collection: LocalCollection;
  fields: Field[];
}

interface CollectionLoaderProps {
  collectionId: string;
  children: (props: CollectionProps) => ReactElement;
}

/** A screen that holds only a loading, error or empty state. */
export function StateScreen({ children }: { children: ReactNode }): ReactElement {
  return <Screen header={<Header />}>{children}</Screen>;
}

/** Renders a screen of a collection, or the reason why the collection cannot be shown. */
export function CollectionLoader({ collectionId, children }: CollectionLoaderProps): ReactElement {
  const navigation = useNavigation();
  const { status, retry } = useOpenCollection(collectionId);
  const collectionQuery = useCollection(collectionId);
  const fieldsQuery = useFields(collectionId);
  const collection = collectionQuery.data;
  const fields = fieldsQuery.data;
  if (collection && fields) return children({ collection, fields });

  function renderState(): ReactElement {
    const failedQuery = [collectionQuery, fieldsQuery].find((query) => query.isError);
    if (failedQuery) {
      return (
        <ErrorState message={describeError(failedQuery.error)} onRetry={failedQuery.refetch} />
      );
    }
    if (collection !== null || status === 'loading') return <Skeleton />;
    return status === 'offline' ? (
      <EmptyState
        illustration="offline"
        title="Not on this phone yet"
        message="Connect to the internet to open this collection."
        action={{ label: 'Try again', icon: 'refresh', onPress: retry }}
      />
    ) : (
      <EmptyState
        illustration="lock"
        title="Collection not available"
        message="It was deleted, or is not shared with you."
        action={{
          label: 'Go to my collections',
          variant: 'secondary',
          onPress: () => navigation.dispatch(StackActions.popTo('Home')),
        }}
      />
    );
  }

  return <StateScreen>{renderState()}</StateScreen>;
}
