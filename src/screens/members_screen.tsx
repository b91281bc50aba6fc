import type { ReactElement } from 'react';

import { InviteForm } from '@/components/members/invite_form';
import { InviteRow } from '@/components/members/invite_row';
import { MemberRow } from '@/components/members/member_row';
import { useLeavePrompt } from '@/components/members/use_leave_prompt';
import { Section } from '@/components/sharing/section';
import { ServerQueryState } from '@/components/sharing/server_query_state';
import { CardList } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty_state';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list_row';
import { QueryState } from '@/components/ui/query_state';
import { useRefreshControl } from '@/components/ui/use_refresh_control';
import { ScrollScreen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { LocalCollection } from '@/database/schema/catalogue';
import { useCollection } from '@/hooks/use_collections';
import { useFormatters } from '@/hooks/use_formatters';
import { useIsOnline } from '@/hooks/use_is_online';
import { useMemberList } from '@/hooks/use_members';
import type { ScreenProps } from '@/navigation/screen_props';
import { hasPermission } from '@domain/roles';

const HEADER = <Header title="Members" />;

function MemberListScreen({ collection }: { collection: LocalCollection }): ReactElement {
  const { id: collectionId, role } = collection;
  const { formatCount } = useFormatters();
  const isOnline = useIsOnline();
  const canManage = hasPermission(role, 'manageCollection');
  const query = useMemberList(collectionId, canManage);
  const promptToLeave = useLeavePrompt(collection);

  return (
    <ScrollScreen header={HEADER} refreshControl={useRefreshControl(query.refetch)}>
      <Text role="heading" variant="title" numberOfLines={2}>
        {collection.name}
      </Text>
      {canManage && <InviteForm collectionId={collectionId} />}
      <ServerQueryState query={query} offlineMessage="Connect to see who shares this collection.">
        {({ members, invites }) => (
          <>
            <Section
              title={formatCount(members.length, 'member')}
              caption={canManage ? undefined : 'Admins invite people and change their roles.'}
            >
              <CardList>
                {members.map((member) => (
                  <MemberRow
                    key={member.userId}
                    collectionId={collectionId}
                    member={member}
                    canManage={canManage}
                  />
                ))}
              </CardList>
            </Section>
            {invites.length > 0 && (
              <Section title="Pending invitations">
                <CardList>
                  {invites.map((invite) => (
                    <InviteRow key={invite.id} collectionId={collectionId} invite={invite} />
                  ))}
                </CardList>
              </Section>
            )}
            {role !== 'OWNER' && (
              <CardList>
                <ListRow
                  icon="exit-to-app"
                  title="Leave collection"
                  isDestructive
                  disabled={!isOnline}
                  onPress={promptToLeave}
                />
              </CardList>
            )}
          </>
        )}
      </ServerQueryState>
    </ScrollScreen>
  );
}

export function MembersScreen({ route }: ScreenProps<'Members'>): ReactElement {
  const query = useCollection(route.params.collectionId);
  const collection = query.data;
  if (collection && hasPermission(collection.role, 'viewMemberData')) {
    return <MemberListScreen collection={collection} />;
  }
  return (
    <ScrollScreen header={HEADER}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            illustration="lock"
            title="For members only"
            message="You are no longer a member of this collection."
          />
        )}
      </QueryState>
    </ScrollScreen>
  );
}
