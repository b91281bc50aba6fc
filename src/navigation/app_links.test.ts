import { parseAppLink } from './app_links';

const SERVER_URL = 'https://vitrine.example';
const COLLECTION_ID = '0b0e5c1e-6f0a-4c56-9d57-0d3f4b6a7c01';
const ROW_ID = '7f3d2a90-1b2c-4d3e-8f40-5a6b7c8d9e02';

test.each([
  [`${SERVER_URL}/c/${COLLECTION_ID}`, 'Container', { collectionId: COLLECTION_ID }],
  [`vitrine://c/${COLLECTION_ID}`, 'Container', { collectionId: COLLECTION_ID }],
  [
    `${SERVER_URL}/c/${COLLECTION_ID}/containers/${ROW_ID}`,
    'Container',
    { collectionId: COLLECTION_ID, containerId: ROW_ID },
  ],
  [
    `${SERVER_URL}/c/${COLLECTION_ID}/items/${ROW_ID}/`,
    'Item',
    { collectionId: COLLECTION_ID, itemId: ROW_ID },
  ],
  [`${SERVER_URL}/invites/${ROW_ID}`, 'Invite', { inviteId: ROW_ID }],
])('opens %s', (url, name, params) => {
  expect(parseAppLink(url, SERVER_URL)).toEqual({ name, params });
});

test.each([
  `https://vitrine.example.org/c/${COLLECTION_ID}`,
  `${SERVER_URL}/c/not-an-id`,
  `${SERVER_URL}/c/%E0%A4%A`,
  `${SERVER_URL}/`,
  'vitrine://drive-authorization?status=connected',
  '9780060929879',
])('ignores %s', (url) => {
  expect(parseAppLink(url, SERVER_URL)).toBeNull();
});

test('takes no parameter from the query', () => {
  const route = parseAppLink(`vitrine://c/${COLLECTION_ID}?containerId=${ROW_ID}`, SERVER_URL);

  expect(route?.params).toEqual({ collectionId: COLLECTION_ID });
});

test('opens the collection for one of its other web pages', () => {
  const route = parseAppLink(`${SERVER_URL}/c/${COLLECTION_ID}/search?query=gold`, SERVER_URL);

  expect(route).toEqual({ name: 'Container', params: { collectionId: COLLECTION_ID } });
});
