import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type AccountDeletionSummary,
  deleteAccount,
  getAccountDeletionSummary,
} from '@/api/account_deletion';

import { useIsOnline } from './use_is_online';
import { useAuth, useSession } from './use_session';

export function useAccountDeletionSummary(): UseQueryResult<AccountDeletionSummary> {
  const { api, engine } = useSession();
  return useQuery({
    queryKey: ['accountDeletionSummary'],
    queryFn: async () => {
      // A collection that exists only in the queue must be named too.
      await engine.syncAll();
      return getAccountDeletionSummary(api);
    },
    enabled: useIsOnline(),
    // A cached summary could omit a collection that the deletion removes.
    gcTime: 0,
  });
}

/** Signs out afterwards, which deletes the device's copy of the account's data. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api } = useSession();
  const { signOut } = useAuth();
  return useMutation({
    mutationFn: async () => {
      await deleteAccount(api);
      await signOut();
    },
  });
}
