import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { MAX_PHOTO_BYTES, MAX_PHOTOS_PER_ITEM } from '../../src/domain/photos.ts';
import { createMember } from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createImage, createPhotoFixture } from './photo_fixtures.ts';

const server = await startTestServer();

/** Uploads `file` and returns the served bytes of both variants. */
async function storeImage(file: Buffer): Promise<{ full: Buffer; thumbnail: Buffer }> {
  const { owner, addPhoto } = await createPhotoFixture(server);
  const { url, thumbnailUrl } = await addPhoto({ file });
  return {
    full: (await owner.request('GET', String(url))).rawPayload,
    thumbnail: (await owner.request('GET', String(thumbnailUrl))).rawPayload,
  };
}

async function createTruncatedJpeg(): Promise<Buffer> {
  const jpeg = await createImage(1000, 1000).jpeg().toBuffer();
  return jpeg.subarray(0, jpeg.length / 2);
}

describe('POST /photos', () => {
  it('stores a rotated photo upright and within 2048 pixels', async () => {
    const file = await createImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();
    const { full, thumbnail } = await storeImage(file);
    expect(await sharp(full).metadata()).toMatchObject({ width: 1536, height: 2048 });
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 360, height: 480 });
  });

  it('strips GPS tags', async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' };
    const file = await createImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();
    const { full, thumbnail } = await storeImage(file);
    expect([file, full, thumbnail].map((bytes) => bytes.includes('Exif'))).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('identifies the format by content', async () => {
    const { full } = await storeImage(await createImage().png().toBuffer());
    expect(await sharp(full).metadata()).toMatchObject({ format: 'jpeg', width: 64 });
  });

  it.each([
    ['text', async () => Buffer.from('not an image'), 422, 'invalid_photo'],
    ['an empty file', async () => Buffer.alloc(0), 422, 'invalid_photo'],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
      422,
      'invalid_photo',
    ],
    ['a truncated JPEG', createTruncatedJpeg, 422, 'invalid_photo'],
    ['too many bytes', async () => Buffer.alloc(MAX_PHOTO_BYTES + 1), 413, 'payload_too_large'],
    [
      'too many pixels',
      () => createImage(10_001, 10_000).jpeg({ optimizeCoding: false }).toBuffer(),
      413,
      'photo_too_large',
    ],
  ])('rejects %s and leaves nothing behind', async (_name, createFile, status, code) => {
    const { upload, listPhotoIds, countFiles } = await createPhotoFixture(server);
    const response = await upload({ file: await createFile() });
    expect([response.statusCode, response.json().code]).toEqual([status, code]);
    expect([await listPhotoIds(), countFiles()]).toEqual([[], 0]);
  });

  it('rejects a request without a file', async () => {
    const { owner, itemId } = await createPhotoFixture(server);
    const response = await owner.request('POST', '/photos', {
      id: randomUUID(),
      itemId,
      file: 'a',
    });
    expect(response.json().code).toBe('invalid_request');
  });

  it('stores a repeated upload once', async () => {
    const { addPhoto, listPhotoIds, countFiles } = await createPhotoFixture(server);
    const id = randomUUID();
    const [first, second] = await Promise.all([addPhoto({ id }), addPhoto({ id })]);
    expect(second).toEqual(first);
    expect([await listPhotoIds(), countFiles()]).toEqual([[id], 2]);
  });

  it('rejects the id of a photo of another item', async () => {
    const { id } = await (await createPhotoFixture(server)).addPhoto();
    const { upload, countFiles } = await createPhotoFixture(server);
    expect([(await upload({ id })).json().code, countFiles()]).toEqual(['duplicate_id', 0]);
  });

  it('rejects a photo past the limit of an item', async () => {
    const { addPhoto, upload, countFiles } = await createPhotoFixture(server);
    for (let count = 0; count < MAX_PHOTOS_PER_ITEM; count += 1) await addPhoto();
    expect((await upload()).json().code).toBe('too_many_photos');
    expect(countFiles()).toBe(2 * MAX_PHOTOS_PER_ITEM);
  });

  it('inserts a photo after afterId, and first when afterId is empty', async () => {
    const { addPhoto, listPhotoIds } = await createPhotoFixture(server);
    const last = await addPhoto();
    const first = await addPhoto({ afterId: '' });
    const middle = await addPhoto({ afterId: first.id });
    expect(await listPhotoIds()).toEqual([first.id, middle.id, last.id]);
  });

  it('keeps the version of the item', async () => {
    const { addPhoto, readItem } = await createPhotoFixture(server);
    await addPhoto();
    expect((await readItem())?.version).toBe(1);
  });

  it('refuses a reader', async () => {
    const { collectionId, upload, countFiles } = await createPhotoFixture(server);
    const response = await upload({ user: await createMember(server, collectionId, 'READ') });
    expect([response.statusCode, countFiles()]).toEqual([403, 0]);
  });
});
