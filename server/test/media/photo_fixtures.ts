import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import { eq } from 'drizzle-orm';
import type { LightMyRequestResponse } from 'fastify';
import sharp, { type Sharp } from 'sharp';

import { items } from '../../src/database/schema/index.ts';
import type { Collection, Photo } from '../../src/domain/model.ts';
import { createCollection, createItem, readBody } from '../support/factories.ts';
import type { TestServer } from '../support/test_server.ts';
import { createUser, type TestUser } from '../support/test_user.ts';

export function createImage(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export interface UploadOptions {
  id?: string;
  afterId?: string;
  file?: Buffer;
  user?: TestUser;
}

/** An item in a new collection, with the operations that photo tests need. */
export async function createPhotoFixture(server: TestServer, properties: Partial<Collection> = {}) {
  const owner = await createUser(server);
  const collectionId = (await createCollection(owner, properties)).id;
  const itemId = (await createItem(owner, collectionId)).id;

  async function upload(options: UploadOptions = {}): Promise<LightMyRequestResponse> {
    const { id = randomUUID(), afterId, user = owner } = options;
    const file = options.file ?? (await createImage().jpeg().toBuffer());
    const form = new FormData();
    form.append('id', id);
    form.append('itemId', itemId);
    if (afterId !== undefined) form.append('afterId', afterId);
    form.append('file', new Blob([new Uint8Array(file)], { type: 'image/jpeg' }), 'photo.jpg');
    return user.request('POST', '/photos', form);
  }

  async function readItem(): Promise<typeof items.$inferSelect | undefined> {
    return (await server.database.select().from(items).where(eq(items.id, itemId)))[0];
  }

  return {
    owner,
    collectionId,
    itemId,
    upload,
    readItem,
    addPhoto: (options?: UploadOptions) => readBody<Photo>(upload(options)),
    listPhotoIds: async () => (await readItem())?.photos.map((photo) => photo.id),
    countFiles(): number {
      const directory = join(server.context.settings.storageDirectory, 'photos', collectionId);
      return existsSync(directory) ? readdirSync(directory).length : 0;
    },
  };
}
