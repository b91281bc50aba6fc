import { getItemNames, searchFor } from './support/catalogue';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { createCoins } from './support/tools';

let device: Device;

test.beforeEach(async ({ account, openDevice }) => {
  await createCoins(account);
  const books = await account.createCollection({ name: 'Books' });
  await account.createItem(books.id, { name: 'A History of the Peso', barcode: '0060929871' });
  device = await openDevice(account.email);
  await expect(device.getButton(/^Books.*1 item/)).toBeVisible();
  await expect(device.getButton(/^Coins.*3 items/)).toBeVisible();
  await device.goOffline();
  await device.tap('Search all collections');
});

test('finds text in every collection', async () => {
  await searchFor(device, 'peso');

  await expect(getItemNames(device)).toHaveText(['A History of the Peso', '10 Pesos']);
});

test('finds an item by another form of its barcode', async () => {
  await searchFor(device, '9780060929879');

  await expect(getItemNames(device)).toHaveText(['A History of the Peso']);
});

test('says so when no collection has a match', async () => {
  await searchFor(device, 'doubloon');

  await expect(device.getText('Not in your collections')).toBeVisible();
});
