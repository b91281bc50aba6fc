import { describe, expect, it } from 'vitest';
import { createCollection, createField, createItem, createMember } from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/test_user.ts';
import {
  finishImport,
  importTable,
  postFile,
  readContent,
  readItems,
  startImport,
  uploadTable,
} from './transfer_steps.ts';

const server = await startTestServer();
const user = await createUser(server);

const CARDS =
  'Name,Folder,Qty,Price,Tags\nBolt,Red,1,2.5,old\nBolt,Red,1,2.5,old\nBolt,Red,4,9,\nOpt,Blue,2,0.1,';

describe('an import into an existing collection', () => {
  it('changes nothing when the same file, with repeated rows, comes twice', async () => {
    const { collectionId } = await importTable(server, user, CARDS);
    const expectedContent = await readContent(user, collectionId);

    const { report } = await importTable(server, user, CARDS, collectionId);

    expect(report).toMatchObject({ newCount: 0, changedCount: 0, unchangedCount: 4 });
    expect(await readContent(user, collectionId)).toEqual(expectedContent);
  });

  it('previews the new, changed and unchanged counts', async () => {
    const { collectionId } = await importTable(server, user, CARDS);

    const { preview } = await uploadTable(
      user,
      'Name,Folder,Price\nBolt,Red,9\nOpt,Blue,0.2\nOpt,Green,0.1',
      collectionId,
    );

    expect(preview.report).toMatchObject({
      newCount: 1,
      changedCount: 1,
      unchangedCount: 1,
      containerCount: 1,
    });
  });

  it('deletes no item, value or tag', async () => {
    const { collectionId } = await importTable(server, user, 'Name,Price,Tags\nA,1,old\nB,2,');

    await importTable(server, user, 'Name,Price,Tags\nA,,rare', collectionId);

    expect(await readItems(user, collectionId)).toMatchObject([
      { name: 'A', values: { Price: 1 }, tags: ['old', 'rare'] },
      { name: 'B', values: { Price: 2 } },
    ]);
  });

  it('matches on the chosen key column', async () => {
    const { collectionId } = await importTable(server, user, 'Name,SKU\nOld name,A-1');
    const { id, columnMapping } = await uploadTable(user, 'Name,SKU\nNew name,a-1', collectionId);

    const keyedMapping = columnMapping.map((rule) => ({ ...rule, isKey: rule.label === 'SKU' }));
    await startImport(user, id, { collectionId, columnMapping: keyedMapping });
    await finishImport(server, user, id);

    expect(await readItems(user, collectionId)).toMatchObject([{ name: 'New name', version: 2 }]);
  });

  it('adds an image to an item without photos, once', async () => {
    const { collectionId } = await importTable(server, user, 'Name\nA');
    const content = 'Name,Image\nA,https://example.com/a.jpg';

    await importTable(server, user, content, collectionId);
    await importTable(server, user, content, collectionId);

    expect(await readItems(user, collectionId)).toMatchObject([
      { photos: [{ sourceUrl: 'https://example.com/a.jpg' }] },
    ]);
  });

  it("changes nothing when a value does not fit an existing field's type", async () => {
    const { id: collectionId } = await createCollection(user);
    await createField(user, collectionId, { label: 'Year', type: 'number' });
    await createItem(user, collectionId);
    const expectedContent = await readContent(user, collectionId);

    const state = await importTable(
      server,
      user,
      'Name,Year,Mint\nA,1850,Paris\nB,about 1900,Lyon',
      collectionId,
    );

    expect(state).toMatchObject({
      status: 'failed',
      problem: { code: 'invalid_number', rowNumber: 3, value: 'about 1900' },
    });
    expect(await readContent(user, collectionId)).toEqual(expectedContent);
  });

  it('keeps the new fields of a public collection for its members', async () => {
    const { id: collectionId } = await createCollection(user, { isPublic: true });

    await importTable(server, user, 'Name,Paid\nA,100', collectionId);

    expect((await readContent(user, collectionId)).fields).toMatchObject([
      { label: 'Paid', isMembersOnly: true },
    ]);
  });

  it('runs alone in its collection', async () => {
    const { id: collectionId } = await createCollection(user);
    const first = await uploadTable(user, CARDS, collectionId);
    const second = await uploadTable(user, CARDS, collectionId);
    await startImport(user, first.id, { collectionId });

    const response = await user.request('POST', `/imports/${second.id}/commit`, { collectionId });

    expect(response.json()).toMatchObject({ code: 'import_running' });
  });
});

describe('roles', () => {
  it('refuses a reader', async () => {
    const { id } = await createCollection(user);
    const reader = await createMember(server, id, 'READ');

    expect((await postFile(reader, `/imports?collectionId=${id}`, CARDS)).statusCode).toBe(403);
  });

  it('lets a writer add items but no fields', async () => {
    const { id } = await createCollection(user);
    const writer = await createMember(server, id, 'WRITE');

    const { report } = await importTable(server, writer, 'Name,Price\nA,1', id);

    expect(report).toMatchObject({ newCount: 1, fieldCount: 0 });
  });

  it('changes nothing when the writer is removed before the job runs', async () => {
    const { id: collectionId } = await createCollection(user);
    const writer = await createMember(server, collectionId, 'WRITE');
    const { id } = await uploadTable(writer, CARDS, collectionId);
    await startImport(writer, id, { collectionId });

    await user.request('DELETE', `/collections/${collectionId}/members/${writer.id}`);

    expect((await finishImport(server, writer, id)).status).toBe('failed');
    expect(await readItems(user, collectionId)).toEqual([]);
  });
});
