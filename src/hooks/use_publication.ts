import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { createNetworkError } from '@/api/api_error';
import { type Publication, setPublication } from '@/api/public_collections';

import { PUBLIC_COLLECTIONS_KEY } from './use_public_collections';
import { useSession } from './use_session';

export function useSetPublication(
  collectionId: string,
): UseMutationResult<void, Error, Publication> {
  const { api, engine } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (publication) => {
      // The preview includes queued changes, so they must reach the server before strangers do.
      if (publication.isPublic && !(await engine.syncCollection(collectionId))) {
        throw createNetworkError(`Collection ${collectionId} did not sync before publishing.`);
      }
      await setPublication(api, collectionId, publication);
    },
    onSuccess: () => {
      void engine.syncCollection(collectionId);
      void queryClient.invalidateQueries({ queryKey: PUBLIC_COLLECTIONS_KEY });
    },
  });
}
