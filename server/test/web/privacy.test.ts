import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createCollection,
  createContainer,
  createField,
  createItem,
  createMember,
} from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/test_user.ts';
import { createVisitor, readNames } from './visitor.ts';

const server = await startTestServer();
const owner = await createUser(server);
const anonymous = createVisitor(server);

/** A collection that holds `text` wherever a user can type, and the addresses of its pages. */
async function createPages({ isPublic = true, text = 'Coins' }) {
  const collection = { name: text, description: text, levelLabels: [text] };
  const { id } = await createCollection(owner, collection);
  const field = await createField(owner, id, { label: text, showInList: true });
  const hiddenField = await createField(owner, id, {
    label: 'Confidential label',
    showInList: true,
    searchable: true,
  });
  const container = await createContainer(owner, id, { name: text });
  const item = await createItem(owner, id, {
    containerId: container.id,
    name: text,
    description: text,
    tags: [text],
    qtyWanted: 3,
    fieldValues: { [field.id]: text, [hiddenField.id]: 'Confidential value' },
  });
  if (isPublic) {
    await owner.request('PUT', `/collections/${id}/publication`, {
      isPublic,
      publicFieldIds: [field.id],
    });
  }
  const query = encodeURIComponent(text);
  const urls = {
    collection: `/c/${id}`,
    container: `/c/${id}/containers/${container.id}`,
    item: `/c/${id}/items/${item.id}`,
    search: `/c/${id}/search?query=${query}&tag=${query}`,
    restock: `/c/${id}/restock`,
    report: `/c/${id}/report`,
  };
  return { id, item, urls };
}

describe.each(['collection', 'container', 'item', 'search', 'restock', 'report'] as const)(
  'the %s page',
  (pageName) => {
    test('of a private collection is not found by a stranger', async () => {
      const { urls } = await createPages({ isPublic: false });
      const stranger = createVisitor(server, await createUser(server));

      expect((await stranger.openPage(urls[pageName])).statusCode).toBe(404);
    });

    test('of a private collection opens for a READ member', async () => {
      const { id, urls } = await createPages({ isPublic: false });
      const member = createVisitor(server, await createMember(server, id, 'READ'));

      expect((await member.openPage(urls[pageName])).statusCode).toBe(200);
    });

    test('shows a non-member neither a members-only field nor an e-mail address', async () => {
      const { urls } = await createPages({});

      const response = await anonymous.openPage(urls[pageName]);

      expect(response.statusCode).toBe(200);
      expect(response.body).not.toMatch(/Confidential|@example\.test/);
    });

    test("escapes users' text", async () => {
      const { urls } = await createPages({ text: '"><script>alert(1)</script>' });

      const { body } = await anonymous.openPage(urls[pageName]);

      expect(body).toContain('&lt;script&gt;');
      expect(body).not.toContain('<script');
    });
  },
);

test('does not match a members-only value for a non-member', async () => {
  const { id } = await createPages({});

  const response = await anonymous.openPage(`/c/${id}/search?query=confidential`);

  expect(readNames(response)).toEqual([]);
});

test('does not show an item in the trash', async () => {
  const { item, urls } = await createPages({});
  await owner.request('DELETE', `/items/${item.id}?deletionId=${randomUUID()}`);

  expect((await anonymous.openPage(urls.item)).statusCode).toBe(404);
});

test("does not show a private item under a public collection's address", async () => {
  const { item } = await createPages({ isPublic: false });
  const { id } = await createPages({});

  expect((await anonymous.openPage(`/c/${id}/items/${item.id}`)).statusCode).toBe(404);
});

test('gives a public collection a link preview', async () => {
  const { urls } = await createPages({ text: 'Stamps' });

  const { body } = await anonymous.openPage(urls.collection);

  expect(body).toContain('<meta property="og:title" content="Stamps">');
});

test('forbids scripts through the content security policy', async () => {
  const { headers } = await anonymous.openPage('/');

  expect(headers['content-security-policy']).toContain("default-src 'none'");
});

test('does not accept the session cookie on the API', async () => {
  const response = await createVisitor(server, owner).openPage('/collections');

  expect(response.statusCode).toBe(401);
});

test('leaves a malformed image address out of the link preview', async () => {
  const { id } = await createCollection(owner, { isPublic: true });
  const item = { id: randomUUID(), collectionId: id, containerId: id, name: 'Cola' };
  await owner.request('POST', '/items', { ...item, imageUrl: 'https://[cola].jpg' });

  const { body } = await anonymous.openPage(`/c/${id}/items/${item.id}`);

  expect(body).toContain('og:title');
  expect(body).not.toContain('og:image');
});
