import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  authenticateWithPasskey,
  listPasskeys,
  type Passkey,
  registerPasskey,
  removePasskey,
} from '@/api/passkeys';

import { useIsOnline } from './use_is_online';
import { useServices } from './use_services';
import { useAuth, useSession } from './use_session';

const PASSKEYS_KEY = ['passkeys'];

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: PASSKEYS_KEY,
    queryFn: () => listPasskeys(api),
    enabled: useIsOnline(),
  });
}

export function useRegisterPasskey(): UseMutationResult<Passkey, Error, void> {
  const { api } = useSession();
  const { passkeys } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => registerPasskey(api, passkeys),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY }),
  });
}

export function useRemovePasskey(): UseMutationResult<void, Error, string> {
  const { api } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (passkeyId) => removePasskey(api, passkeyId),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_KEY }),
  });
}

export function usePasskeySignIn(): UseMutationResult<void, Error, void> {
  const { api, completeSignIn } = useAuth();
  const { passkeys } = useServices();
  return useMutation({
    mutationFn: async () => completeSignIn(await authenticateWithPasskey(api, passkeys)),
  });
}
