import type { ApiAccount } from '../test/support/api_account';
import {
  chooseSegment,
  createItems,
  expectItemOrder,
  getChip,
  getInput,
  getItemNames,
  tapInSheet,
} from './support/catalogue';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

async function createCoins(account: ApiAccount): Promise<void> {
  const collection = await account.createCollection();
  const year = await account.createField(collection.id, { label: 'Year', type: 'number' });
  const mint = await account.createField(collection.id, { label: 'Mint' });
  await createItems(account, collection, [
    { name: 'Ducat', tags: ['gold'], fieldValues: { [year.id]: 1915, [mint.id]: 'Wien' } },
    { name: 'Franc', qtyWanted: 2, fieldValues: { [year.id]: 1850, [mint.id]: 'Paris' } },
    { name: 'Thaler' },
  ]);
}

async function openFilterSheet(device: Device): Promise<void> {
  await device.open('Coins');
  await device.tap('Filter');
}

test('filters a container by a number range', async ({ account, openDevice }) => {
  await createCoins(account);
  const device = await openDevice(account.email);
  await openFilterSheet(device);

  await tapInSheet(device, 'Year');
  await getInput(device, 'From').fill('1800');
  await getInput(device, 'To').fill('1850');
  await device.tap('Show items');

  await expect(getItemNames(device)).toHaveText(['Franc']);
});

test('filters a container by an empty field', async ({ account, openDevice }) => {
  await createCoins(account);
  const device = await openDevice(account.email);
  await openFilterSheet(device);

  await tapInSheet(device, 'Year');
  await chooseSegment(device, 'Empty');
  await device.tap('Show items');

  await expect(getItemNames(device)).toHaveText(['Thaler']);
});

test('filters a container by "Needs restocking"', async ({ account, openDevice }) => {
  await createCoins(account);
  const device = await openDevice(account.email);
  await openFilterSheet(device);

  await device.page.getByRole('switch', { name: 'Needs restocking' }).click();
  await device.tap('Show items');

  await expect(getItemNames(device)).toHaveText(['Franc']);
});

test('removes a tag condition with its chip', async ({ account, openDevice }) => {
  await createCoins(account);
  const device = await openDevice(account.email);
  await openFilterSheet(device);
  await getChip(device, 'gold').click();
  await device.tap('Show items');
  await expect(getItemNames(device)).toHaveText(['Ducat']);

  await device.tap('Remove gold');

  await expectItemOrder(device, ['Ducat', 'Franc', 'Thaler']);
});

test('filters a search by the text of a field', async ({ account, openDevice }) => {
  await createCoins(account);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await device.tap('Search');
  await device.tap('Filter');

  await tapInSheet(device, 'Mint');
  await getInput(device, 'Mint').fill('wie');
  await device.tap('Show items');

  await expect(getItemNames(device)).toHaveText(['Ducat']);
});
