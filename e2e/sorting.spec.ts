import type { ApiAccount } from '../test/support/api_account';
import {
  chooseSegment,
  createItems,
  expectItemOrder,
  getItemRow,
  readServerItems,
  restartInCollection,
  sortBy,
} from './support/catalogue';
import { expect, test } from './support/fixtures';
import { dragRow } from './support/reordering';

async function createCoinsWithYears(account: ApiAccount): Promise<void> {
  const collection = await account.createCollection();
  const year = await account.createField(collection.id, {
    label: 'Year',
    type: 'number',
    showInList: true,
  });
  await createItems(account, collection, [
    { name: 'Génie', fieldValues: { [year.id]: 1990 } },
    { name: 'Blank' },
    { name: 'Napoléon', fieldValues: { [year.id]: 1850 } },
  ]);
}

test('acceptance 4: sorting with empty values', async ({ account, openDevice }) => {
  await createCoinsWithYears(account);
  const device = await openDevice(account.email);
  await device.open('Coins');

  await sortBy(device, 'Year');

  await expectItemOrder(device, ['Napoléon', 'Génie', 'Blank']);
  await expect(getItemRow(device, 'Napoléon')).toContainText('1850');
});

test('keeps empty values last in descending order', async ({ account, openDevice }) => {
  await createCoinsWithYears(account);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await sortBy(device, 'Year');

  await device.tap(/^Sort by Year/);
  await chooseSegment(device, 'Highest first');

  await expectItemOrder(device, ['Génie', 'Napoléon', 'Blank']);
});

test('remembers the sort and the layout across a restart', async ({ account, openDevice }) => {
  await createCoinsWithYears(account);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await sortBy(device, 'Year');
  await device.tap('Show as grid');

  await restartInCollection(device, 'Coins');

  await expect(device.page.getByTestId('item-tile')).toHaveCount(3);
  await expectItemOrder(device, ['Napoléon', 'Génie', 'Blank']);
});

test('acceptance 5: drag reorder', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  await createItems(account, collection, [{ name: 'A' }, { name: 'B' }, { name: 'C' }]);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await sortBy(device, 'User defined');

  await dragRow(device, 'C', 'A');

  await expectItemOrder(device, ['C', 'A', 'B']);
  await expect
    .poll(async () => (await readServerItems(account, collection)).map(({ position }) => position))
    .toEqual([2000, 3000, 1000]);
  await restartInCollection(device, 'Coins');
  await expectItemOrder(device, ['C', 'A', 'B']);
});
