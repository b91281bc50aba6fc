import type { ReactElement } from 'react';

import {
  CollectionLoader,
  type CollectionProps,
  StateScreen,
} from '@/components/containers/collection_loader';
import { ContainerView } from '@/components/containers/container_view';
import { useOpenContainer } from '@/components/containers/use_open_container';
import { EmptyListState } from '@/components/items/empty_list_state';
import { QueryState } from '@/components/ui/query_state';
import { useContainer } from '@/hooks/use_containers';
import { useListPreferences } from '@/hooks/use_list_preferences';
import type { ScreenProps } from '@/navigation/screen_props';

export function ContainerScreen({ route }: ScreenProps<'Container'>): ReactElement {
  const { collectionId, containerId = collectionId } = route.params;
  const containerQuery = useContainer(collectionId, containerId);
  const { preferences, updatePreferences } = useListPreferences(collectionId);
  const openContainer = useOpenContainer(collectionId);

  function renderContainer(props: CollectionProps): ReactElement {
    const container = containerQuery.data;
    const isAvailable = container && !container.deletedAt;
    if (isAvailable && preferences) {
      return (
        <ContainerView
          {...props}
          key={containerId}
          container={container}
          preferences={preferences}
          onPreferencesChange={updatePreferences}
        />
      );
    }
    return (
      <StateScreen>
        <QueryState query={containerQuery}>
          {() =>
            !isAvailable && (
              <EmptyListState
                collectionId={collectionId}
                illustration="trash"
                title="This container was deleted"
                message={`It is no longer in ${props.collection.name}.`}
                action={{ label: 'Open collection', onPress: () => openContainer(collectionId) }}
              />
            )
          }
        </QueryState>
      </StateScreen>
    );
  }

  return <CollectionLoader collectionId={collectionId}>{renderContainer}</CollectionLoader>;
}
