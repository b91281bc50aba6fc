import type { ReactElement } from 'react';

import { CollectionList } from '@/components/home/collection_list';
import { HomeHeader } from '@/components/home/home_header';
import { EmptyState } from '@/components/ui/empty_state';
import { Screen } from '@/components/ui/screen';
import { useSession } from '@/hooks/use_session';

export function SharedWithMeScreen(): ReactElement {
  const { email } = useSession().user;
  return (
    <Screen header={<HomeHeader title="Shared with me" />}>
      <CollectionList
        isListed={({ role }) => role !== null && role !== 'OWNER'}
        emptyState={
          <EmptyState
            illustration="people"
            title="Nothing shared with you yet"
            message={`Ask a collector to invite ${email}, and their collection will appear here.`}
          />
        }
      />
    </Screen>
  );
}
