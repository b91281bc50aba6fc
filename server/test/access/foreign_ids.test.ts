import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember, readBody } from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/test_user.ts';
import {
  addPhoto,
  createCsvForm,
  createFixture,
  createPhotoForm,
  fillTrash,
  type Fixture,
  type Request,
  SECRET,
  sendRequest,
  uploadCsv,
} from './fixture.ts';

const server = await startTestServer();

type Rows = Fixture & { photoId: string; deletionId: string };

function buildItem({ id }: Rows, properties: object): Request {
  return [
    '/items',
    { id: randomUUID(), collectionId: id, containerId: id, name: 'Penny', ...properties },
  ];
}

function buildContainer({ id }: Rows, properties: object): Request {
  return ['/containers', { id: randomUUID(), collectionId: id, name: 'Tray', ...properties }];
}

function buildBulkEdit({ id }: Rows, itemId: string, action: object): Request {
  return [`/collections/${id}/bulk-edits`, { items: [{ id: itemId, version: 1 }], action }];
}

/** Each request addresses the collection `own` and carries one id of the collection `other`. */
const CASES: Record<string, (own: Rows, other: Rows) => Request | Promise<Request>> = {
  'POST a collection with a container’s id': (_, other) => [
    '/collections',
    { id: other.containerId, name: 'Stamps' },
  ],
  'POST a collection with a collection’s id': (_, other) => [
    '/collections',
    { id: other.id, name: 'Stamps' },
  ],
  'POST a container with its id': (own, other) => buildContainer(own, { id: other.containerId }),
  'POST a container with its parentId': (own, other) =>
    buildContainer(own, { parentId: other.containerId }),
  'PATCH a container with its parentId': (own, other) => [
    `/containers/${own.containerId}`,
    { parentId: other.containerId },
  ],
  'POST a field with its id': (own, other) => [
    '/fields',
    { id: other.fieldId, collectionId: own.id, label: 'Mint', type: 'string' },
  ],
  'POST a field reorder with its afterId': (own, other) => [
    `/fields/${own.fieldId}/reorder`,
    { afterId: other.fieldId },
  ],
  'POST an item with its id': (own, other) => buildItem(own, { id: other.itemId }),
  'POST an item with a photo’s id and an imageUrl': (own, other) =>
    buildItem(own, { id: other.photoId, imageUrl: 'https://example.com/a.jpg' }),
  'POST an item with its containerId': (own, other) =>
    buildItem(own, { containerId: other.containerId }),
  'POST an item with its field': (own, other) =>
    buildItem(own, { fieldValues: { [other.fieldId]: 'Fine' } }),
  'PATCH an item with its containerId': (own, other) => [
    `/items/${own.itemId}`,
    { version: 1, containerId: other.containerId },
  ],
  'PATCH an item with its field': (own, other) => [
    `/items/${own.itemId}`,
    { version: 1, fieldValues: { [other.fieldId]: 'Fine' } },
  ],
  'POST an item reorder with its afterId': (own, other) => [
    `/items/${own.itemId}/reorder`,
    { afterId: other.itemId },
  ],
  'POST a bulk edit of its item': (own, other) =>
    buildBulkEdit(own, other.itemId, { type: 'addTags', tags: ['rare'] }),
  'POST a bulk deletion of its item': (own, other) =>
    buildBulkEdit(own, other.itemId, { type: 'delete', deletionId: randomUUID() }),
  'POST a bulk move to its container': (own, other) =>
    buildBulkEdit(own, own.itemId, { type: 'move', containerId: other.containerId }),
  'POST a bulk edit of its field': (own, other) =>
    buildBulkEdit(own, own.itemId, { type: 'setField', fieldId: other.fieldId, value: 'Fine' }),
  'POST a restore of its deletion': (own, other) => [
    `/collections/${own.id}/trash/${other.deletionId}/restore`,
  ],
  'POST a photo with its id': (own, other) => [
    '/photos',
    createPhotoForm(own.itemId, { id: other.photoId }),
  ],
  'POST a reorder of its photo': (own, other) => [
    `/photos/${other.photoId}/reorder`,
    { itemId: own.itemId, afterId: null },
  ],
  'POST a photo reorder with its afterId': (own, other) => [
    `/photos/${own.photoId}/reorder`,
    { itemId: own.itemId, afterId: other.photoId },
  ],
  'DELETE its photo': (own, other) => [`/photos/${other.photoId}?itemId=${own.itemId}`],
  'PATCH its member': (own, other) => [
    `/collections/${own.id}/members/${other.member.id}`,
    { role: 'ADMIN' },
  ],
  'DELETE its member': (own, other) => [`/collections/${own.id}/members/${other.member.id}`],
  'DELETE its invite': (own, other) => [`/collections/${own.id}/invites/${other.inviteId}`],
  'PUT a publication with its field': (own, other) => [
    `/collections/${own.id}/publication`,
    { isPublic: true, publicFieldIds: [other.fieldId] },
  ],
  'POST an upload for it': (_, other) => [`/imports?collectionId=${other.id}`, createCsvForm()],
  'POST an import preview for it': async (own, other) => [
    `/imports/${await uploadCsv(own.owner)}/preview`,
    { collectionId: other.id },
  ],
  'POST an import into it': async (own, other) => [
    `/imports/${await uploadCsv(own.owner)}/commit`,
    { collectionId: other.id },
  ],
  'GET the items of its container': (own, other) => [
    `/collections/${own.id}/items?containerId=${other.id}`,
  ],
  'GET the items sorted by its field': (own, other) => [
    `/collections/${own.id}/items?sort=${other.fieldId}`,
  ],
  'GET a search in its container': (own, other) => [
    `/collections/${own.id}/search?containerId=${other.id}`,
  ],
  'GET the history of its item': (own, other) => [
    `/collections/${own.id}/activity?itemId=${other.itemId}`,
  ],
  'GET the feed with its cursor': async (own, other) => {
    const { cursor } = (
      await other.owner.request('GET', `/collections/${other.id}/changes`)
    ).json();
    return [`/collections/${own.id}/changes?cursor=${cursor}`];
  },
  'GET the page of its container': (own, other) => [`/c/${own.id}/containers/${other.containerId}`],
  'GET the page of its item': (own, other) => [`/c/${own.id}/items/${other.itemId}`],
};

async function createRows(): Promise<Rows> {
  const fixture = await createFixture(server, await createUser(server), false);
  const { deletionId } = await fillTrash(fixture);
  return { ...fixture, deletionId, photoId: await addPhoto(fixture.owner, fixture.itemId) };
}

function readFeed({ owner, id }: Rows): Promise<object> {
  return readBody(owner.request('GET', `/collections/${id}/changes`));
}

describe('an id from another collection', () => {
  it.each(Object.entries(CASES))('is refused: %s', async (name, build) => {
    const [own, other] = await Promise.all([createRows(), createRows()]);
    const request = await build(own, other);
    const feeds = await Promise.all([readFeed(own), readFeed(other)]);

    const response = await sendRequest(server, own.owner, name, request);

    expect(String(response.statusCode)).toMatch(/^4\d\d$/);
    expect(response.body).not.toContain(SECRET);
    expect(await Promise.all([readFeed(own), readFeed(other)])).toEqual(feeds);
  });

  it('does not let a reused deletionId restore the other collection’s rows', async () => {
    const [own, other] = await Promise.all([createRows(), createRows()]);
    const otherFeed = await readFeed(other);
    await readBody(
      own.owner.request('DELETE', `/items/${own.itemId}?deletionId=${other.deletionId}`),
    );

    await readBody(
      own.owner.request('POST', `/collections/${own.id}/trash/${other.deletionId}/restore`),
    );

    expect(await readFeed(other)).toEqual(otherFeed);
  });
});

it('refuses a READ member’s import into the collection', async () => {
  const { id } = await createRows();
  const reader = await createMember(server, id, 'READ');
  const url = `/imports/${await uploadCsv(reader)}/commit`;

  expect((await reader.request('POST', url, { collectionId: id })).statusCode).toBe(403);
});

it('keeps an upload that another user discards', async () => {
  const [uploader, stranger] = await Promise.all([createUser(server), createUser(server)]);
  const url = `/imports/${await uploadCsv(uploader)}`;

  await stranger.request('DELETE', url);

  expect((await uploader.request('GET', url)).statusCode).toBe(200);
});
