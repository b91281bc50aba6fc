import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createCollection,
  createContainer,
  createField,
  createItem,
  createMember,
} from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/test_user.ts';
import { downloadExport, importTable, readItems } from './transfer_steps.ts';

const server = await startTestServer();
const user = await createUser(server);

async function createRecords(): Promise<string> {
  const { id } = await createCollection(user, { name: 'Records' });
  const music = await createContainer(user, id, { name: 'Music' });
  const band = await createContainer(user, id, { name: 'AC/DC > live', parentId: music.id });
  const weight = await createField(user, id, { label: 'Weight', type: 'number' });
  const location = await createField(user, id, { label: 'Location' });
  const name = await createField(user, id, { label: 'Name', type: 'date' });
  await createItem(user, id, {
    containerId: band.id,
    name: '=2*3',
    description: 'Line "one"\nLine two',
    qtyHeld: 0,
    qtyWanted: 2,
    barcode: '0060929871',
    tags: ['rock, hard', '+1'],
    imageUrl: 'https://example.com/a.jpg',
    fieldValues: { [weight.id]: -1.234, [location.id]: 'NA', [name.id]: '1850-01-02' },
  });
  return id;
}

describe('the CSV export', () => {
  it('keeps formulas as text and numbers as numbers', async () => {
    const { id } = await createCollection(user);
    const field = await createField(user, id, { label: '@Value', type: 'number' });
    await createItem(user, id, { name: '=2*3', fieldValues: { [field.id]: -5 } });

    expect(String(await downloadExport(user, id, 'csv'))).toBe(
      '\uFEFF"Name","Description","Container","Quantity held","Quantity wanted","Tags","Barcode","Image URL","\'@Value"\r\n' +
        '"\'=2*3",,,"1","0",,,,"-5"\r\n',
    );
  });

  it('imports into a new collection without a manual mapping', async () => {
    const id = await createRecords();
    const [item] = await readItems(user, id);

    const { collectionId } = await importTable(server, user, await downloadExport(user, id, 'csv'));

    expect(await readItems(user, collectionId)).toMatchObject([
      {
        name: '=2*3',
        description: item?.description,
        path: ['Music', 'AC/DC > live'],
        qtyHeld: 0,
        qtyWanted: 2,
        barcode: '0060929871',
        tags: item?.tags,
        photos: [{ sourceUrl: 'https://example.com/a.jpg' }],
        values: item?.values,
      },
    ]);
  });

  it('changes nothing when imported into its own collection', async () => {
    const id = await createRecords();

    const { report } = await importTable(server, user, await downloadExport(user, id, 'csv'), id);

    expect(report).toMatchObject({ newCount: 0, changedCount: 0, unchangedCount: 1 });
  });

  it('leaves out the trash', async () => {
    const { id } = await createCollection(user);
    const item = await createItem(user, id, { name: 'Deleted coin' });
    await user.request('DELETE', `/items/${item.id}?deletionId=${randomUUID()}`);

    expect(String(await downloadExport(user, id, 'csv'))).not.toContain('Deleted coin');
  });

  it("encodes the collection's name in the header", async () => {
    const { id } = await createCollection(user, { name: 'Zoë\'s "A/B"' });

    const { headers } = await user.request('GET', `/collections/${id}/export?format=csv`);

    expect(headers['content-disposition']).toMatch(
      /^attachment; filename\*=UTF-8''Zo%C3%AB%27s(%20)+A%20B%20[\d-]+\.csv$/,
    );
  });

  it('is refused to a writer', async () => {
    const { id } = await createCollection(user);
    const writer = await createMember(server, id, 'WRITE');

    expect((await writer.request('GET', `/collections/${id}/export?format=csv`)).statusCode).toBe(
      403,
    );
  });
});
