import { readdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { MAX_ITEMS_PER_COLLECTION } from '../../src/domain/limits.ts';
import { MEGABYTE } from '../../src/domain/transfer_limits.ts';
import { createCollection, createField, createItem } from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/test_user.ts';
import { createArchive, createOversizedArchive, readArchive } from './archives.ts';
import {
  addPhoto,
  downloadExport,
  listCollections,
  readContent,
  readItems,
  readPhotos,
  restoreFile,
  type FileContent,
} from './transfer_steps.ts';

const server = await startTestServer();
const owner = await createUser(server);

const { id: collectionId } = await createCollection(owner, { isPublic: true });
const item = await createItem(owner, collectionId, { name: '5 Francs' });
await addPhoto(owner, item.id, 'gold');
await addPhoto(owner, item.id, 'silver');
await createItem(owner, collectionId, { name: '10 Francs' });
await createField(owner, collectionId, { mandatory: true });
const archive = await downloadExport(owner, collectionId, 'zip');
const entries = await readArchive(archive);
const document = String(entries['backup.json']);

async function listStoredPhotos(): Promise<string[]> {
  const names = await readdir(server.context.settings.storageDirectory, { recursive: true });
  return names.filter((name) => name.endsWith('.jpg')).sort();
}

describe('a restore', () => {
  it('brings the same photos in the same order into an empty account', async () => {
    const user = await createUser(server);

    const state = await restoreFile(server, user, archive);

    const [restoredItem] = await readItems(user, state.collectionId);
    const [originalItem] = await readItems(owner, collectionId);
    expect(restoredItem?.photos).toHaveLength(2);
    expect(await readPhotos(user, restoredItem)).toEqual(await readPhotos(owner, originalItem));
  });

  it('makes a private collection of a public one', async () => {
    const state = await restoreFile(server, owner, archive);

    expect((await readContent(owner, state.collectionId)).collection.isPublic).toBe(false);
  });

  it('reports the photos that a lone JSON file lacks', async () => {
    const { report } = await restoreFile(server, owner, document);

    expect(report).toMatchObject({
      newCount: 2,
      notices: [{ code: 'photo_missing', count: 2, value: '5 Francs' }],
    });
  });

  it('reports a damaged photo and keeps the other', async () => {
    const photoName = Object.keys(entries).find((name) => name.endsWith('.jpg')) ?? '';

    const { report } = await restoreFile(
      server,
      owner,
      await createArchive({ ...entries, [photoName]: Buffer.from('text') }),
    );

    expect(report).toMatchObject({ photoCount: 1, notices: [{ code: 'photo_missing', count: 1 }] });
  });

  it('keeps U+FEFF at the start of a text', async () => {
    const edited = document.replaceAll('"description":""', '"description":"\uFEFFWorn"');

    const { collectionId } = await restoreFile(server, owner, edited);

    expect((await readItems(owner, collectionId))[0]?.description).toBe('\uFEFFWorn');
  });

  it('reads a document that an editor has reordered, indented and saved with a byte order mark', async () => {
    const properties = Object.entries(JSON.parse(document) as object).reverse();

    const state = await restoreFile(
      server,
      owner,
      `\uFEFF${JSON.stringify(Object.fromEntries(properties), null, 2)}\r\n`,
    );

    expect(state.report?.newCount).toBe(2);
  });
});

describe('a backup that cannot be restored', () => {
  const withDocument = (text: string): Promise<Buffer> =>
    createArchive({ ...entries, 'backup.json': Buffer.from(text) });
  const cycle = '"containers":[{"id":"a","parentId":"a","name":"Box"}]';

  it.each<[string, string, FileContent | Promise<FileContent>]>([
    ['a truncated archive', 'invalid_backup', archive.subarray(0, -50)],
    ['a truncated document', 'invalid_backup', document.slice(0, -3)],
    ['a missing item', 'invalid_backup', document.replace('"itemCount":2', '"itemCount":3')],
    ['an invalid last item', 'invalid_backup', withDocument(document.replace('10 Francs', ''))],
    ['a container cycle', 'invalid_backup', document.replace('"containers":[]', cycle)],
    [
      'an oversized entry',
      'invalid_backup',
      document.replace('10 Francs', 'x'.repeat(33 * MEGABYTE)),
    ],
    [
      'too many items',
      'too_many_rows',
      document.replace('"items":[', `"items":[${'0,'.repeat(MAX_ITEMS_PER_COLLECTION)}`),
    ],
    ['a later version', 'newer_backup', document.replace('"version":1', '"version":2')],
    ['a spreadsheet', 'not_a_backup', 'Name,Year\nCoin,1850'],
    ['an archive that expands past the limit', 'too_large', createOversizedArchive()],
  ])('changes nothing for %s', async (_, code, content) => {
    const user = await createUser(server);
    const expectedPhotos = await listStoredPhotos();

    const state = await restoreFile(server, user, await content);

    expect(state).toMatchObject({ status: 'failed', problem: { code } });
    expect(await listCollections(user)).toEqual([]);
    expect(await listStoredPhotos()).toEqual(expectedPhotos);
  });
});
