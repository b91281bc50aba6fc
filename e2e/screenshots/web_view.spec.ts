import type { Collection } from '@domain/model';

import { ApiAccount } from '../../test/support/api_account';
import { test } from '../support/fixtures';
import { captureScreen, DEMO_EMAIL } from '../support/screenshots';

test.use({ isSeeded: true });

test('web view', async ({ context, page, server }) => {
  const demo = await ApiAccount.create(server, DEMO_EMAIL);
  const { collections } = await demo.request<{ collections: Collection[] }>('GET', '/collections');
  const coinsPath = `/c/${collections.find(({ name }) => name === 'Coins')?.id}`;

  async function capturePage(path: string, name: string): Promise<void> {
    await page.goto(server.url + path);
    await captureScreen({ page }, `web_${name}`);
  }

  await capturePage('/sign-in', 'sign_in');
  await capturePage(`/c/${demo.userId}`, 'not_found');
  await context.addCookies([{ name: 'vitrine_session', value: demo.token, url: server.url }]);
  await capturePage('/', 'home');
  await capturePage('/account/delete', 'account_deletion');
  await capturePage(`${coinsPath}/report`, 'report');
  await capturePage(`${coinsPath}/restock`, 'restock');
  await capturePage(`${coinsPath}/search?query=zzz`, 'search_empty');
  await capturePage(`${coinsPath}/search?query=ceres`, 'search');
  await page.locator('.item').first().click();
  await captureScreen({ page }, 'web_item');
  await page.locator('.breadcrumb a').nth(1).click();
  await captureScreen({ page }, 'web_container');
});
