import type { ReactElement } from 'react';

import { Avatar } from '@/components/sharing/avatar';
import { ServerQueryState } from '@/components/sharing/server_query_state';
import { showSharingError } from '@/components/sharing/sharing_errors';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty_state';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list_row';
import { ScrollScreen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use_is_online';
import { useHiddenOwners, useUnhideOwner } from '@/hooks/use_moderation';

export function HiddenOwnersScreen(): ReactElement {
  const isOnline = useIsOnline();
  const query = useHiddenOwners();
  const unhiding = useUnhideOwner();

  return (
    <ScrollScreen header={<Header title="Hidden collectors" />}>
      <ServerQueryState query={query} offlineMessage="Connect to see whom you have hidden.">
        {(owners) =>
          owners.length === 0 ? (
            <EmptyState
              illustration="people"
              title="Nobody is hidden"
              message="To stop seeing someone’s public collections, open one and choose “Hide this collector” from its menu."
            />
          ) : (
            <>
              <Text color="textSecondary">You don’t see these people’s public collections.</Text>
              <CardList>
                {owners.map(({ id, displayName }) => (
                  <ListRow
                    key={id}
                    leading={<Avatar userId={id} name={displayName} />}
                    title={displayName}
                    trailing={
                      <Button
                        variant="secondary"
                        size="compact"
                        label="Unhide"
                        disabled={!isOnline}
                        isLoading={unhiding.isPending && unhiding.variables === id}
                        onPress={() => unhiding.mutateAsync(id).catch(showSharingError)}
                      />
                    }
                  />
                ))}
              </CardList>
            </>
          )
        }
      </ServerQueryState>
    </ScrollScreen>
  );
}
