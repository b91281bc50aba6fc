import type { ApiAccount } from '../test/support/api_account';
import {
  chooseFromMenu,
  createItems,
  getItemNames,
  getItemRow,
  readPrintedHtml,
} from './support/catalogue';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

async function createShortage(account: ApiAccount): Promise<void> {
  const collection = await account.createCollection();
  const france = await account.createContainer(collection.id, { name: 'France' });
  await createItems(account, collection, [
    { name: 'Sower', containerId: france.id, qtyHeld: 1, qtyWanted: 3 },
    { name: 'Rooster', containerId: france.id, qtyHeld: 2, qtyWanted: 2 },
  ]);
}

async function openRestockList(device: Device): Promise<void> {
  await device.open('Coins');
  await chooseFromMenu(device, 'Restock');
}

test('acceptance 6: restock list', async ({ account, openDevice }) => {
  await createShortage(account);
  const device = await openDevice(account.email);

  await openRestockList(device);

  await expect(getItemNames(device)).toHaveText(['Sower']);
  await expect(getItemRow(device, 'Sower')).toContainText(/Have 1 of 3.*Need 2/);
  await expect(device.page.getByRole('heading', { name: 'France' })).toBeVisible();
});

test('removes an item once +1 has covered its shortfall', async ({ account, openDevice }) => {
  await createShortage(account);
  const device = await openDevice(account.email);
  await openRestockList(device);

  await device.tap('Add one Sower');
  await expect(getItemRow(device, 'Sower')).toContainText('Need 1');
  await device.tap('Add one Sower');

  await expect(device.getText('Nothing to restock')).toBeVisible();
});

test('lists only the container that it is opened from', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  const france = await account.createContainer(collection.id, { name: 'France' });
  await createItems(account, collection, [
    { name: 'Sower', containerId: france.id, qtyWanted: 3 },
    { name: 'Thaler', qtyWanted: 3 },
  ]);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await device.open('France');

  await device.tap('1 to restock');

  await expect(device.getText('Restock France')).toBeVisible();
  await expect(getItemNames(device)).toHaveText(['Sower']);
});

test('prints the list', async ({ account, openDevice }) => {
  await createShortage(account);
  const device = await openDevice(account.email);
  await openRestockList(device);

  await device.tap('Print');

  expect(await readPrintedHtml(device)).toMatch(/2 pieces to find.*France.*Sower/s);
});

test('shares the list as text', async ({ account, openDevice }) => {
  await createShortage(account);
  const device = await openDevice(account.email);
  await openRestockList(device);

  await device.tap('Share as text');

  await expect
    .poll(() => device.page.evaluate(() => window.vitrineFakes.system.sharedTexts))
    .toEqual(['Coins: restock list\n\nFrance\n- 2 × Sower']);
});
