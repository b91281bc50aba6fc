import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  acceptInvite,
  createInvite,
  listInvites,
  listMembers,
  type Member,
  type PendingInvite,
  removeMember,
  revokeInvite,
  setMemberRole,
} from '@/api/members';
import type { AssignableRole } from '@domain/sharing';

import { useIsOnline } from './use_is_online';
import { useSession } from './use_session';

/** Memberships are not in the change feed, so an open list polls for other admins' changes. */
const POLL_INTERVAL_MS = 10_000;

export interface MemberList {
  members: Member[];
  /** Empty for a user who may not manage members. */
  invites: PendingInvite[];
}

export function useMemberList(
  collectionId: string,
  canManage: boolean,
): UseQueryResult<MemberList> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['memberList', collectionId, canManage],
    queryFn: async () => {
      const [members, invites] = await Promise.all([
        listMembers(api, collectionId),
        canManage ? listInvites(api, collectionId) : [],
      ]);
      return { members, invites };
    },
    enabled: useIsOnline(),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Syncs afterwards, because the request may have changed the user's own role. */
function useMemberMutation<Variables>(
  collectionId: string,
  request: (variables: Variables) => Promise<void>,
): UseMutationResult<void, Error, Variables> {
  const { engine } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: request,
    onSettled: async () => {
      await engine.syncCollection(collectionId);
      await queryClient.invalidateQueries({ queryKey: ['memberList', collectionId] });
    },
  });
}

export function useCreateInvite(collectionId: string): UseMutationResult<void, Error, string> {
  const { api } = useSession();
  return useMemberMutation(collectionId, (email) => createInvite(api, collectionId, email));
}

export function useRevokeInvite(collectionId: string): UseMutationResult<void, Error, string> {
  const { api } = useSession();
  return useMemberMutation(collectionId, (inviteId) => revokeInvite(api, collectionId, inviteId));
}

export function useSetMemberRole(
  collectionId: string,
): UseMutationResult<void, Error, { userId: string; role: AssignableRole }> {
  const { api } = useSession();
  return useMemberMutation(collectionId, ({ userId, role }) =>
    setMemberRole(api, collectionId, userId, role),
  );
}

export function useRemoveMember(collectionId: string): UseMutationResult<void, Error, string> {
  const { api } = useSession();
  return useMemberMutation(collectionId, (userId) => removeMember(api, collectionId, userId));
}

export function useLeaveCollection(collectionId: string): UseMutationResult<void, Error, void> {
  const { api, engine, user } = useSession();
  return useMutation({
    mutationFn: async () => {
      // Queued changes would be refused after leaving.
      await engine.syncCollection(collectionId);
      await removeMember(api, collectionId, user.id);
      void engine.syncAll();
    },
  });
}

/** Accepting is idempotent, so it is a query. Its data is the id of the collection to open. */
export function useAcceptedInvite(inviteId: string): UseQueryResult<string> {
  const { api, engine } = useSession();
  return useQuery({
    queryKey: ['acceptedInvite', inviteId],
    queryFn: async () => {
      const { collectionId } = await acceptInvite(api, inviteId);
      void engine.syncAll();
      return collectionId;
    },
    enabled: useIsOnline(),
    gcTime: 0,
  });
}
