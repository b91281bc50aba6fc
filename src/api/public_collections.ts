import type { ApiClient } from './api_client';
import type { RequestBody, ResponseBody } from './api_types';

export type PublicCollectionPage = ResponseBody<'get', '/public-collections'>;
export type PublicCollection = PublicCollectionPage['collections'][number];
export type Publication = RequestBody<'put', '/collections/{id}/publication'>;
export type CollectionReport = RequestBody<'post', '/collections/{id}/reports'>;
export type HiddenOwner = ResponseBody<'get', '/me/hidden-owners'>['owners'][number];

/** Changing a searchable field's visibility rewrites the search text of every item. */
const PUBLICATION_TIMEOUT_MS = 180_000;

export function listPublicCollections(
  api: ApiClient,
  query: { query: string; scope: 'all' | 'watched'; cursor?: string },
  signal: AbortSignal,
): Promise<PublicCollectionPage> {
  return api.request('get', '/public-collections', { query, signal });
}

export async function listExpiredCopyIds(
  api: ApiClient,
  copies: { collectionId: string; cursor: string }[],
): Promise<string[]> {
  const body = { copies };
  return (await api.request('post', '/public-collections/expired-copies', { body })).collectionIds;
}

export async function setPublication(api: ApiClient, id: string, body: Publication): Promise<void> {
  await api.request('put', '/collections/{id}/publication', {
    path: { id },
    body,
    timeoutMs: PUBLICATION_TIMEOUT_MS,
  });
}

export async function reportCollection(
  api: ApiClient,
  id: string,
  body: CollectionReport,
): Promise<void> {
  await api.request('post', '/collections/{id}/reports', { path: { id }, body });
}

export async function listHiddenOwners(api: ApiClient): Promise<HiddenOwner[]> {
  return (await api.request('get', '/me/hidden-owners')).owners;
}

export async function hideOwner(api: ApiClient, ownerId: string): Promise<void> {
  await api.request('put', '/me/hidden-owners/{ownerId}', { path: { ownerId } });
}

export async function unhideOwner(api: ApiClient, ownerId: string): Promise<void> {
  await api.request('delete', '/me/hidden-owners/{ownerId}', { path: { ownerId } });
}
