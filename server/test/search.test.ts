import { describe, expect, test } from 'vitest';
import { createOwnedCollection, readItemNames } from './support/collection_fixture.ts';
import { createContainer, createItem } from './support/factories.ts';
import { startTestServer } from './support/test_server.ts';

const server = await startTestServer();

describe('search text', async () => {
  const { owner, id, url } = await createOwnedCollection(server);
  const names = [
    'Étagère blanche',
    'Peter’s',
    'Łódź',
    'Straße',
    'Москва',
    '10 Pesos',
    '½ Franc',
    '100% wool',
    'a_b',
    'axb',
    'C:\\coins',
  ];
  for (const name of names) await createItem(owner, id, { name });

  test.each([
    ['etagere', 'Étagère blanche'],
    ['ÉTAGÈRE', 'Étagère blanche'],
    ["peter's", 'Peter’s'],
    ['lodz', 'Łódź'],
    ['strasse', 'Straße'],
    ['москва', 'Москва'],
    ['pesos 10', '10 Pesos'],
    ['1/2', '½ Franc'],
    ['%', '100% wool'],
    ['a_b', 'a_b'],
    ['\\', 'C:\\coins'],
  ])('%s finds only %s', async (query, name) => {
    expect(await readItemNames(owner, `${url}/search?query=${encodeURIComponent(query)}`)).toEqual([
      name,
    ]);
  });

  test('a NUL character is refused', async () => {
    expect((await owner.request('GET', `${url}/search?query=%00`)).json().code).toBe(
      'invalid_request',
    );
  });

  test.each([
    [names.length, false],
    [names.length - 1, true],
  ])('with a limit of %i, isTruncated is %s', async (limit, isTruncated) => {
    expect((await owner.request('GET', `${url}/search?limit=${limit}`)).json().isTruncated).toBe(
      isTruncated,
    );
  });
});

test('tags combine with AND, whatever their case', async () => {
  const { owner, id, url } = await createOwnedCollection(server);
  await createItem(owner, id, { name: 'Both', tags: ['Silver', 'rare'] });
  await createItem(owner, id, { name: 'One', tags: ['silver'] });

  expect(await readItemNames(owner, `${url}/search?tag=silver&tag=RARE`)).toEqual(['Both']);
});

test('a container scope includes its descendants only', async () => {
  const { owner, id, url } = await createOwnedCollection(server);
  const parent = await createContainer(owner, id);
  const child = await createContainer(owner, id, { parentId: parent.id });
  await createItem(owner, id, { name: 'Inside', containerId: child.id });
  await createItem(owner, id, { name: 'Outside' });

  expect(await readItemNames(owner, `${url}/search?containerId=${parent.id}`)).toEqual(['Inside']);
});
