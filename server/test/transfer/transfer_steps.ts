import { randomUUID } from 'node:crypto';
import type { LightMyRequestResponse } from 'fastify';
import sharp from 'sharp';
import type { Collection, Container, Field, FieldValue, Item } from '../../src/domain/model.ts';
import { getPath, indexById } from '../../src/domain/tree.ts';
import { runDueJobs } from '../../src/jobs/runner.ts';
import type { CommitRequest, ImportDraft, ImportState } from '../../src/modules/imports/schemas.ts';
import { readBody } from '../support/factories.ts';
import type { TestServer } from '../support/test_server.ts';
import type { TestUser } from '../support/test_user.ts';

export type FileContent = string | Uint8Array;

export interface CollectionContent {
  collection: Collection;
  fields: Field[];
  containers: Container[];
  items: Item[];
}

/** An item with its path by container name and its values by field label. */
export interface ReadableItem extends Item {
  path: string[];
  values: Record<string, FieldValue | undefined>;
}

export function postFile(
  user: TestUser,
  url: string,
  content: FileContent,
  fields: Record<string, string> = {},
): Promise<LightMyRequestResponse> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  form.set('file', new Blob([Buffer.from(content)]), 'my_coins.csv');
  return user.request('POST', url, form);
}

export function uploadTable(
  user: TestUser,
  content: FileContent,
  collectionId?: string,
): Promise<ImportDraft> {
  return readBody(
    postFile(user, collectionId ? `/imports?collectionId=${collectionId}` : '/imports', content),
  );
}

export function startImport(
  user: TestUser,
  id: string,
  request?: CommitRequest,
): Promise<ImportState> {
  return readBody(user.request('POST', `/imports/${id}/commit`, request));
}

export async function finishImport(
  server: TestServer,
  user: TestUser,
  id: string,
): Promise<ImportState> {
  await runDueJobs(server.context);
  return readBody(user.request('GET', `/imports/${id}`));
}

/** Imports with the proposed mapping. */
export async function importTable(
  server: TestServer,
  user: TestUser,
  content: FileContent,
  collectionId?: string,
): Promise<ImportState & { collectionId: string }> {
  const { id } = await uploadTable(user, content, collectionId);
  await startImport(user, id, collectionId ? { collectionId } : undefined);
  const state = await finishImport(server, user, id);
  return { ...state, collectionId: state.collectionId ?? '' };
}

export async function restoreFile(
  server: TestServer,
  user: TestUser,
  content: FileContent,
): Promise<ImportState> {
  const { id } = await readBody<ImportState>(postFile(user, '/restores', content));
  return finishImport(server, user, id);
}

export async function downloadExport(
  user: TestUser,
  collectionId: string,
  format: 'csv' | 'zip',
): Promise<Buffer> {
  return (await user.request('GET', `/collections/${collectionId}/export?format=${format}`))
    .rawPayload;
}

export function readContent(
  user: TestUser,
  collectionId: string | null,
): Promise<CollectionContent> {
  return readBody(user.request('GET', `/collections/${collectionId}/changes`));
}

/** The items outside the trash, by position. */
export async function readItems(
  user: TestUser,
  collectionId: string | null,
): Promise<ReadableItem[]> {
  const { fields, containers, items } = await readContent(user, collectionId);
  const containersById = indexById(containers);
  return items
    .filter(({ deletedAt }) => deletedAt === null)
    .sort((a, b) => a.position - b.position || a.name.localeCompare(b.name))
    .map((item) => ({
      ...item,
      path: getPath(containersById, item.containerId)
        .slice(1)
        .map(({ name }) => name),
      values: Object.fromEntries(fields.map(({ id, label }) => [label, item.fieldValues[id]])),
    }));
}

export async function listCollections(user: TestUser): Promise<Collection[]> {
  return (await readBody<{ collections: Collection[] }>(user.request('GET', '/collections')))
    .collections;
}

export async function addPhoto(user: TestUser, itemId: string, color: string): Promise<void> {
  const image = await sharp({ create: { width: 16, height: 16, channels: 3, background: color } })
    .png()
    .toBuffer();
  await readBody(postFile(user, '/photos', image, { id: randomUUID(), itemId }));
}

/** The served bytes of each uploaded photo, or the address of a linked one. */
export function readPhotos(user: TestUser, item: Item | undefined): Promise<(string | null)[]> {
  return Promise.all(
    (item?.photos ?? []).map(async ({ url, sourceUrl }) =>
      url ? (await user.request('GET', url)).rawPayload.toString('base64') : sourceUrl,
    ),
  );
}
