import { type ReactElement, useEffect } from 'react';

import { ApiError } from '@/api/api_error';
import { ServerQueryState } from '@/components/sharing/server_query_state';
import { EmptyState } from '@/components/ui/empty_state';
import { Header } from '@/components/ui/header';
import { ScrollScreen } from '@/components/ui/screen';
import { useAcceptedInvite } from '@/hooks/use_members';
import { useSession } from '@/hooks/use_session';
import type { ScreenProps } from '@/navigation/screen_props';

/** Where an invitation link leads. On success it is replaced by the collection. */
export function InviteScreen({ navigation, route }: ScreenProps<'Invite'>): ReactElement {
  const { user } = useSession();
  const query = useAcceptedInvite(route.params.inviteId);
  const collectionId = query.data;

  useEffect(() => {
    if (collectionId) navigation.replace('Container', { collectionId });
  }, [collectionId, navigation]);

  function renderContent(): ReactElement {
    switch (query.error instanceof ApiError && query.error.code) {
      case 'invite_for_other_address':
        return (
          <EmptyState
            illustration="people"
            title="Sent to another address"
            message={`You are signed in as ${user.email}. Sign in with the address that received the invitation, or ask for one to this address.`}
            action={{
              label: 'Go to Settings',
              onPress: () => navigation.popTo('Home', { screen: 'Settings' }),
            }}
          />
        );
      case 'invite_revoked':
      case 'not_found':
        return (
          <EmptyState
            illustration="lock"
            title="This invitation has ended"
            message="It was revoked, or its collection was deleted. Ask the sender for a new one."
            action={{ label: 'Go to my collections', onPress: () => navigation.popTo('Home') }}
          />
        );
      default:
        return (
          <ServerQueryState query={query} offlineMessage="The invitation opens once you reconnect.">
            {() => null}
          </ServerQueryState>
        );
    }
  }

  return (
    <ScrollScreen header={<Header title="Invitation" leading="close" />}>
      {renderContent()}
    </ScrollScreen>
  );
}
