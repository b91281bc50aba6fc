import type { ReactElement } from 'react';

import { CollectionLoader } from '@/components/containers/collection_loader';
import { TagManager } from '@/components/tags/tag_manager';
import { EmptyState } from '@/components/ui/empty_state';
import { Header } from '@/components/ui/header';
import { QueryState } from '@/components/ui/query_state';
import { Screen } from '@/components/ui/screen';
import { useTags } from '@/hooks/use_tags';
import type { ScreenProps } from '@/navigation/screen_props';

export function TagsScreen({ route }: ScreenProps<'Tags'>): ReactElement {
  const tagsQuery = useTags(route.params.collectionId);
  return (
    <CollectionLoader collectionId={route.params.collectionId}>
      {({ collection }) => (
        <Screen header={<Header title="Tags" />}>
          <QueryState query={tagsQuery}>
            {(tags) =>
              tags.length > 0 ? (
                <TagManager collection={collection} tags={tags} />
              ) : (
                <EmptyState
                  illustration="tag"
                  title="No tags yet"
                  message="Tags that are added to an item, such as “rare” or “for trade”, are listed here."
                />
              )
            }
          </QueryState>
        </Screen>
      )}
    </CollectionLoader>
  );
}
