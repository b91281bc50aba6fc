import { z } from 'zod';

import type { Collection, Container, Field, Item, Role } from '@domain/model';
import type { RestorePoint } from '@domain/protocol';

import type { ApiClient } from './api_client';
import { parseResponse } from './api_error';

export interface CollectionList {
  collections: { id: string; revision: number }[];
  epoch: string;
}

export interface FeedPage {
  collection: Collection;
  role: Role | null;
  fields: Field[];
  containers: Container[];
  items: Item[];
  deletions: { table: string; id: string }[];
  cursor: string;
  hasMore: boolean;
  revision: number;
  epoch: string;
  itemCount: number;
  /** Absent unless the collection was in a restored backup. */
  restorePoint?: RestorePoint;
}

const FEED_TIMEOUT_MS = 120_000;
/** A small first page fills the screen sooner. The server's larger default makes fewer commits. */
const FIRST_PAGE_SIZE = 1000;

// These envelopes only tell the API's responses from a captive portal's. Validating every row of a
// download would cost more than storing it.
const listEnvelopeSchema = z.object({ epoch: z.string() });
const pageEnvelopeSchema = listEnvelopeSchema.extend({ cursor: z.string(), revision: z.number() });

export async function fetchCollectionList(api: ApiClient): Promise<CollectionList> {
  const list = await api.request('get', '/collections');
  parseResponse(listEnvelopeSchema, list);
  return list;
}

export async function fetchFeedPage(
  api: ApiClient,
  collectionId: string,
  cursor: string | null,
): Promise<FeedPage> {
  const page = await api.request('get', '/collections/{id}/changes', {
    path: { id: collectionId },
    query: cursor === null ? { limit: FIRST_PAGE_SIZE } : { cursor },
    timeoutMs: FEED_TIMEOUT_MS,
  });
  parseResponse(pageEnvelopeSchema, page);
  return page;
}

export function isServerHealthy(api: ApiClient): Promise<boolean> {
  return api.request('get', '/health').then(
    () => true,
    () => false,
  );
}
