import { expect, test } from 'vitest';
import { createOwnedCollection } from './support/collection_fixture.ts';
import { createContainer, createField, createItem, createMember } from './support/factories.ts';
import { startTestServer } from './support/test_server.ts';

const server = await startTestServer();

test("an item's history names who changed what, newest first", async () => {
  const { owner, id, url } = await createOwnedCollection(server);
  const writer = await createMember(server, id, 'WRITE');
  const field = await createField(owner, id, { label: 'Grade' });
  const container = await createContainer(owner, id, { name: 'France' });
  const item = await createItem(owner, id, { name: 'A' });
  await createItem(owner, id, { name: 'Unrelated' });
  await writer.request('PATCH', `/items/${item.id}`, {
    version: 1,
    name: 'B',
    containerId: container.id,
    fieldValues: { [field.id]: 'Fine' },
  });

  const { activities } = (await owner.request('GET', `${url}/activity?itemId=${item.id}`)).json();

  expect(activities).toMatchObject([
    {
      kind: 'item.update',
      userId: writer.id,
      changes: [
        { property: 'name', oldValue: 'A', newValue: 'B' },
        { property: 'field', label: 'Grade', oldValue: null, newValue: 'Fine' },
        { property: 'container', oldValue: 'Coins', newValue: 'France' },
      ],
    },
    { kind: 'item.create', userId: owner.id },
  ]);
});

test('a bulk edit is one entry, which appears in the history of each of its items', async () => {
  const { owner, id, url } = await createOwnedCollection(server);
  const [first, second] = [await createItem(owner, id), await createItem(owner, id)];
  await owner.request('POST', `${url}/bulk-edits`, {
    items: [first, second],
    action: { type: 'addTags', tags: ['rare'] },
  });

  const { activities } = (await owner.request('GET', `${url}/activity?itemId=${second.id}`)).json();

  expect(activities).toMatchObject([{ kind: 'items.edit', itemCount: 2 }, { kind: 'item.create' }]);
});

test('the cursor leads to the older entries', async () => {
  const { owner, id, url } = await createOwnedCollection(server);
  await Promise.all(Array.from({ length: 50 }, () => createItem(owner, id)));
  const { cursor } = (await owner.request('GET', `${url}/activity`)).json();

  const response = await owner.request('GET', `${url}/activity?cursor=${cursor}`);

  expect(response.json()).toMatchObject({
    activities: [{ kind: 'collection.create' }],
    cursor: null,
  });
});
