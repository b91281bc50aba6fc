import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { createMember } from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/test_user.ts';
import { createPhotoFixture } from './photo_fixtures.ts';

const server = await startTestServer();

describe.each(['url', 'thumbnailUrl'] as const)('GET of the %s of a photo', (property) => {
  async function createPhotoUrl(isPublic = false) {
    const fixture = await createPhotoFixture(server, { isPublic });
    return { ...fixture, url: String((await fixture.addPhoto())[property]) };
  }

  it('serves a private photo to a reader', async () => {
    const { url, collectionId } = await createPhotoUrl();
    const response = await (await createMember(server, collectionId, 'READ')).request('GET', url);
    expect([response.statusCode, response.headers['content-type']]).toEqual([200, 'image/jpeg']);
  });

  it('hides a private photo from a stranger', async () => {
    const { url } = await createPhotoUrl();
    expect((await (await createUser(server)).request('GET', url)).statusCode).toBe(404);
  });

  it('hides a private photo from an anonymous caller who has it cached', async () => {
    const { url, owner } = await createPhotoUrl();
    const headers = { 'if-none-match': String((await owner.request('GET', url)).headers.etag) };
    expect((await owner.request('GET', url, undefined, headers)).statusCode).toBe(304);
    expect((await server.app.inject({ url, headers })).statusCode).toBe(404);
  });

  it('serves a public photo to an anonymous caller', async () => {
    const { url } = await createPhotoUrl(true);
    expect((await server.app.inject(url)).statusCode).toBe(200);
  });

  it('serves the photo of a trashed public item to members only', async () => {
    const { url, owner, itemId } = await createPhotoUrl(true);
    await owner.request('DELETE', `/items/${itemId}?deletionId=${randomUUID()}`);
    expect((await owner.request('GET', url)).statusCode).toBe(200);
    expect((await server.app.inject(url)).statusCode).toBe(404);
  });
});
