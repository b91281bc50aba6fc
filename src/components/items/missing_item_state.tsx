import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyListState } from './empty_list_state';

export function MissingItemState({ collectionId }: { collectionId: string }): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyListState
      collectionId={collectionId}
      illustration="trash"
      title="This item was deleted"
      message="It is no longer in this collection."
      action={{ label: 'Go back', variant: 'secondary', onPress: () => navigation.goBack() }}
    />
  );
}
