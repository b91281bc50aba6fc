import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createMember } from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createPhotoFixture } from './photo_fixtures.ts';

const server = await startTestServer();

describe('POST /photos/:id/reorder', () => {
  it('makes a photo the cover', async () => {
    const { owner, itemId, addPhoto, listPhotoIds } = await createPhotoFixture(server);
    const [first, second] = [await addPhoto(), await addPhoto()];
    await owner.request('POST', `/photos/${second.id}/reorder`, { itemId, afterId: null });
    expect(await listPhotoIds()).toEqual([second.id, first.id]);
  });

  it('acknowledges the move of a photo that no longer exists', async () => {
    const { owner, itemId } = await createPhotoFixture(server);
    const body = { itemId, afterId: null };
    const response = await owner.request('POST', `/photos/${randomUUID()}/reorder`, body);
    expect(response.json()).toEqual({ revision: expect.any(Number) });
  });
});

describe('DELETE /photos/:id', () => {
  it('removes the photo from its item and stops serving it', async () => {
    const { owner, itemId, addPhoto, listPhotoIds } = await createPhotoFixture(server);
    const { id } = await addPhoto();
    await owner.request('DELETE', `/photos/${id}?itemId=${itemId}`);
    expect(await listPhotoIds()).toEqual([]);
    expect((await owner.request('GET', `/photos/${id}`)).statusCode).toBe(404);
  });

  it('overrides an upload that arrives after it', async () => {
    const { owner, itemId, addPhoto, listPhotoIds, countFiles } = await createPhotoFixture(server);
    const id = randomUUID();
    await owner.request('DELETE', `/photos/${id}?itemId=${itemId}`);
    await addPhoto({ id });
    expect([await listPhotoIds(), countFiles()]).toEqual([[], 0]);
  });

  it('leaves the photo of another item alone', async () => {
    const otherFixture = await createPhotoFixture(server);
    const { id } = await otherFixture.addPhoto();
    const { owner, itemId } = await createPhotoFixture(server);
    await owner.request('DELETE', `/photos/${id}?itemId=${itemId}`);
    expect((await otherFixture.owner.request('GET', `/photos/${id}`)).statusCode).toBe(200);
  });

  it('refuses a reader', async () => {
    const { collectionId, itemId, addPhoto } = await createPhotoFixture(server);
    const { id } = await addPhoto();
    const reader = await createMember(server, collectionId, 'READ');
    expect((await reader.request('DELETE', `/photos/${id}?itemId=${itemId}`)).statusCode).toBe(403);
  });
});
