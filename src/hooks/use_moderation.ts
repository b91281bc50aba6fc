import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type CollectionReport,
  type HiddenOwner,
  hideOwner,
  listHiddenOwners,
  reportCollection,
  unhideOwner,
} from '@/api/public_collections';
import { readCollectionSummaries } from '@/database/queries/collections';

import { useIsOnline } from './use_is_online';
import { PUBLIC_COLLECTIONS_KEY } from './use_public_collections';
import { useSession } from './use_session';

const HIDDEN_OWNERS_KEY = ['hiddenOwners'];

export function useReportCollection(
  collectionId: string,
): UseMutationResult<void, Error, CollectionReport> {
  const { api } = useSession();
  return useMutation({ mutationFn: (report) => reportCollection(api, collectionId, report) });
}

export function useHiddenOwners(): UseQueryResult<HiddenOwner[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: HIDDEN_OWNERS_KEY,
    queryFn: () => listHiddenOwners(api),
    enabled: useIsOnline(),
  });
}

function useOwnerMutation(
  request: (ownerId: string) => Promise<void>,
): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: request,
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: HIDDEN_OWNERS_KEY }),
        queryClient.invalidateQueries({ queryKey: PUBLIC_COLLECTIONS_KEY }),
      ]),
  });
}

/** Also deletes this device's copies of the owner's public collections. */
export function useHideOwner(): UseMutationResult<void, Error, string> {
  const { api, database, engine } = useSession();
  return useOwnerMutation(async (ownerId) => {
    await hideOwner(api, ownerId);
    for (const collection of await readCollectionSummaries(database.reader)) {
      if (collection.ownerId === ownerId && collection.role === null) {
        await engine.removePublicCollection(collection.id);
      }
    }
  });
}

export function useUnhideOwner(): UseMutationResult<void, Error, string> {
  const { api } = useSession();
  return useOwnerMutation((ownerId) => unhideOwner(api, ownerId));
}
