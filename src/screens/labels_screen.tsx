import type { ReactElement } from 'react';

import { CollectionLoader } from '@/components/containers/collection_loader';
import { LabelPicker } from '@/components/labels/label_picker';
import { EmptyState } from '@/components/ui/empty_state';
import { Header } from '@/components/ui/header';
import { QueryState } from '@/components/ui/query_state';
import { Screen } from '@/components/ui/screen';
import { useLabelContainers } from '@/hooks/use_labels';
import type { ScreenProps } from '@/navigation/screen_props';

export function LabelsScreen({ route, navigation }: ScreenProps<'Labels'>): ReactElement {
  const { collectionId, containerId } = route.params;
  const query = useLabelContainers(collectionId, containerId);
  const containers = query.data;

  if (containers?.length) {
    return (
      <CollectionLoader collectionId={collectionId}>
        {({ collection }) => <LabelPicker collection={collection} containers={containers} />}
      </CollectionLoader>
    );
  }
  return (
    <Screen header={<Header title="Labels" />}>
      <QueryState query={query} skeleton="rows">
        {() => (
          <EmptyState
            illustration="box"
            title="No containers to label"
            message="Each box, shelf or album that you add as a container gets a QR label here."
            action={{ label: 'Back to the collection', onPress: () => navigation.goBack() }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
