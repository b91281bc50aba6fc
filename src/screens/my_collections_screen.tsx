import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CollectionList } from '@/components/home/collection_list';
import { FirstCollectionState } from '@/components/home/first_collection_state';
import { HomeHeader } from '@/components/home/home_header';
import { TransferShortcuts } from '@/components/home/transfer_shortcuts';
import { FloatingAction } from '@/components/ui/floating_action';
import { Screen } from '@/components/ui/screen';
import type { CollectionSummary } from '@/database/queries/collections';
import { useCollections } from '@/hooks/use_collections';

function isOwned({ role }: CollectionSummary): boolean {
  return role === 'OWNER';
}

export function MyCollectionsScreen(): ReactElement {
  const navigation = useNavigation();
  const hasCollections = useCollections().data?.some(isOwned);
  return (
    <Screen header={<HomeHeader title="My collections" />}>
      <CollectionList
        isListed={isOwned}
        emptyState={<FirstCollectionState />}
        footer={<TransferShortcuts />}
      />
      {hasCollections && (
        <FloatingAction
          label="New collection"
          onPress={() => navigation.navigate('CollectionEditor')}
        />
      )}
    </Screen>
  );
}
