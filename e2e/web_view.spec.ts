import AxeBuilder from '@axe-core/playwright';

import type { ApiAccount } from '../test/support/api_account';
import { expect, test } from './support/fixtures';

const VIEWPORTS = { phone: { width: 320, height: 568 }, desktop: { width: 1280, height: 800 } };

async function createCoins(account: ApiAccount) {
  const { id } = await account.createCollection({ description: 'Silver and gold.' });
  const year = await account.createField(id, { label: 'Year', type: 'number', showInList: true });
  await account.createContainer(id, { name: 'France' });
  await account.createItem(id, { name: 'Ducat', fieldValues: { [year.id]: 1990 } });
  const item = await account.createItem(id, {
    name: 'Thaler',
    tags: ['silver', 'rare'],
    qtyWanted: 3,
    fieldValues: { [year.id]: 1850 },
  });
  const publish = () =>
    account.request('PUT', `/collections/${id}/publication`, {
      isPublic: true,
      publicFieldIds: [year.id],
    });
  return { path: `/c/${id}`, itemId: item.id, publish };
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a visitor sorts a public collection', async ({ account, page, server }) => {
    const coins = await createCoins(account);
    await coins.publish();
    await page.goto(server.url + coins.path);

    await page.getByLabel('Sort by').selectOption('Year');
    await page.getByRole('button', { name: 'Sort' }).click();

    await expect(page.locator('.items .item-name')).toHaveText(['Thaler', 'Ducat']);
  });

  test('a member signs in and returns to a private collection', async ({
    account,
    page,
    server,
  }) => {
    const coins = await createCoins(account);
    await page.goto(server.url + coins.path);

    await page.getByRole('link', { name: 'Sign in as a member' }).click();
    await page.getByLabel('E-mail address').fill(account.email);
    await page.getByRole('button', { name: 'Send me a code' }).click();
    await page.getByLabel('Sign-in code').waitFor();
    await page.getByLabel('Sign-in code').fill(await server.readSignInCode(account.email));
    await page.getByRole('button', { name: 'Sign in', exact: true }).click();

    await expect(page.getByRole('heading', { level: 1 })).toHaveText('Coins');
  });
});

for (const [widthName, viewport] of Object.entries(VIEWPORTS)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test(`passes axe at ${widthName} width, ${colorScheme}`, async ({ account, page, server }) => {
      const { path, itemId, publish } = await createCoins(account);
      await publish();
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      const collectionPages = [
        '',
        `/items/${itemId}`,
        '/search?query=tha&tag=rare',
        '/restock',
        '/report',
      ];
      const sitePages = ['/', '/sign-in', '/account/delete', `/c/${itemId}`];

      for (const pagePath of [...collectionPages.map((suffix) => path + suffix), ...sitePages]) {
        await page.goto(server.url + pagePath);
        const { violations } = await new AxeBuilder({ page }).analyze();
        expect(violations, pagePath).toEqual([]);
      }
    });
  }
}
