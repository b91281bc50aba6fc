import { z } from 'zod';

import type { Acknowledgement } from '@domain/protocol';

import type { ApiClient } from '@/api/api_client';
import { parseResponse } from '@/api/api_error';
import type { Queryable } from '@/database/database';
import type { PendingChange } from '@/database/schema/sync';

import type { SyncContext } from '../sync_context';
import { resolveBaseVersions } from './own_versions';

const acknowledgementSchema = z.object({
  revision: z.number(),
  previousVersion: z.number().optional(),
  version: z.number().optional(),
  itemVersions: z
    .array(z.object({ id: z.string(), previousVersion: z.number(), version: z.number() }))
    .optional(),
  conflictItemIds: z.array(z.string()).optional(),
});

async function requestChange(
  api: ApiClient,
  database: Queryable,
  { change, collectionId, context }: PendingChange,
  headers: Record<string, string>,
): Promise<unknown> {
  const ofRow = { headers, path: { id: 'id' in change ? change.id : collectionId } };

  switch (change.kind) {
    case 'collection.create':
      return api.request('post', '/collections', {
        headers,
        body: { ...change.properties, id: change.id },
      });
    case 'collection.update':
      return api.request('patch', '/collections/{id}', { ...ofRow, body: change.properties });
    case 'collection.delete':
      return api.request('delete', '/collections/{id}', ofRow);
    case 'collection.watch':
      return api.request('put', '/collections/{id}/watch', {
        ...ofRow,
        body: { isWatched: change.isWatched },
      });

    case 'field.create':
      return api.request('post', '/fields', {
        headers,
        body: { ...change.properties, id: change.id, collectionId },
      });
    case 'field.update':
      return api.request('patch', '/fields/{id}', { ...ofRow, body: change.properties });
    case 'field.reorder':
      return api.request('post', '/fields/{id}/reorder', {
        ...ofRow,
        body: { afterId: change.afterId },
      });
    case 'field.delete':
      return api.request('delete', '/fields/{id}', ofRow);

    case 'container.create':
      return api.request('post', '/containers', {
        headers,
        body: { ...change.properties, id: change.id, collectionId },
      });
    case 'container.update':
      return api.request('patch', '/containers/{id}', { ...ofRow, body: change.properties });
    case 'container.delete':
      return api.request('delete', '/containers/{id}', {
        ...ofRow,
        query: { deletionId: change.deletionId, seenRevision: context.seenRevision ?? 0 },
      });

    case 'item.create':
      return api.request('post', '/items', {
        headers,
        body: { ...change.properties, id: change.id, collectionId },
      });
    case 'item.update': {
      const versions = await resolveBaseVersions(database, { [change.id]: change.baseVersion });
      return api.request('patch', '/items/{id}', {
        ...ofRow,
        body: { ...change.properties, version: versions[change.id] ?? change.baseVersion },
      });
    }
    case 'item.adjustQuantity':
      return api.request('post', '/items/{id}/quantity', {
        ...ofRow,
        body: { delta: change.delta },
      });
    case 'item.reorder':
      return api.request('post', '/items/{id}/reorder', {
        ...ofRow,
        body: { afterId: change.afterId },
      });
    case 'item.delete':
      return api.request('delete', '/items/{id}', {
        ...ofRow,
        query: { deletionId: change.deletionId },
      });
    case 'items.edit': {
      const versions = await resolveBaseVersions(database, context.itemVersions ?? {});
      const items = change.itemIds.map((id) => ({ id, version: versions[id] ?? 0 }));
      return api.request('post', '/collections/{id}/bulk-edits', {
        ...ofRow,
        body: { items, action: change.action },
      });
    }

    case 'tag.rename':
      return api.request('post', '/collections/{id}/tags/rename', {
        ...ofRow,
        body: { name: change.name, newName: change.newName },
      });
    case 'tag.delete':
      return api.request('post', '/collections/{id}/tags/delete', {
        ...ofRow,
        body: { name: change.name },
      });
    case 'trash.restore':
      return api.request('post', '/collections/{id}/trash/{deletionId}/restore', {
        headers,
        path: { id: collectionId, deletionId: change.deletionId },
      });

    case 'photo.reorder':
      return api.request('post', '/photos/{id}/reorder', {
        ...ofRow,
        body: { itemId: change.itemId, afterId: change.afterId },
      });
    case 'photo.delete':
      return api.request('delete', '/photos/{id}', { ...ofRow, query: { itemId: change.itemId } });
  }
}

export async function sendChange(
  { api, database }: SyncContext,
  entry: PendingChange,
  epoch: string,
): Promise<Acknowledgement> {
  const headers = { 'Idempotency-Key': entry.id, 'Sync-Epoch': epoch };
  const body = await requestChange(api, database.reader, entry, headers);
  return parseResponse(acknowledgementSchema, body);
}
