import { expect, it } from 'vitest';
import { fieldValues, itemTags } from '../../src/database/schema/index.ts';
import { readBody } from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/test_user.ts';
import { importTable, readContent } from './transfer_steps.ts';

const server = await startTestServer();
const user = await createUser(server);

async function countMirrorRows(): Promise<number[]> {
  const { database } = server.context;
  return [await database.$count(fieldValues), await database.$count(itemTags)];
}

it('deletes value and tag rows with their field and their collection, and no others', async () => {
  const content = 'Name,Year,Grade,Tags\nFranc,1850,Fine,silver';
  const { collectionId } = await importTable(server, user, content);
  await importTable(server, user, content);
  const [field] = (await readContent(user, collectionId)).fields;

  await readBody(user.request('DELETE', `/fields/${field?.id}`));
  expect(await countMirrorRows()).toEqual([3, 2]);

  await readBody(user.request('DELETE', `/collections/${collectionId}`));
  expect(await countMirrorRows()).toEqual([2, 1]);
});
