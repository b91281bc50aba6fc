import type { Collection } from '@domain/model';

import type { ApiAccount } from '../test/support/api_account';
import {
  chooseFromMenu,
  chooseSegment,
  createItems,
  expectItemOrder,
  expectServerItems,
  getInput,
  getItemNames,
  getItemRow,
  pressLong,
  searchFor,
  tapInSheet,
} from './support/catalogue';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

async function createThreeCoins(account: ApiAccount): Promise<Collection> {
  const collection = await account.createCollection();
  const names = ['Ducat', 'Franc', 'Thaler'];
  await createItems(
    account,
    collection,
    names.map((name) => ({ name, tags: ['old'] })),
  );
  return collection;
}

async function selectDucatAndThaler(device: Device): Promise<void> {
  await device.open('Coins');
  await pressLong(getItemRow(device, 'Ducat'));
  await getItemRow(device, 'Thaler').click();
  await expect(device.getText('2 selected')).toBeVisible();
}

test('moves the selected items', async ({ account, openDevice }) => {
  const collection = await createThreeCoins(account);
  const { id: containerId } = await account.createContainer(collection.id, { name: 'Austria' });
  const device = await openDevice(account.email);
  await selectDucatAndThaler(device);

  await device.tap('Move');
  await tapInSheet(device, 'Austria');
  await device.tap('Move here');

  await expect(getItemNames(device)).toHaveText(['Franc']);
  await expectServerItems(account, collection, [
    { containerId },
    { containerId: collection.id },
    { containerId },
  ]);
});

test('adds a tag to the selected items', async ({ account, openDevice }) => {
  const collection = await createThreeCoins(account);
  const device = await openDevice(account.email);
  await selectDucatAndThaler(device);

  await device.tap('Tag');
  await getInput(device, 'Tags').fill('rare');
  await device.tap('Add tags');

  await expectServerItems(account, collection, [
    { tags: ['old', 'rare'] },
    { tags: ['old'] },
    { tags: ['old', 'rare'] },
  ]);
});

test('removes a tag from the selected items', async ({ account, openDevice }) => {
  const collection = await createThreeCoins(account);
  const device = await openDevice(account.email);
  await selectDucatAndThaler(device);

  await device.tap('Tag');
  await chooseSegment(device, 'Remove');
  await device.tap('Use old');
  await device.tap('Remove tags');

  await expectServerItems(account, collection, [{ tags: [] }, { tags: ['old'] }, { tags: [] }]);
});

test('sets a field on the selected items', async ({ account, openDevice }) => {
  const collection = await createThreeCoins(account);
  await account.createField(collection.id, { label: 'Year', type: 'number', showInList: true });
  const device = await openDevice(account.email);
  await selectDucatAndThaler(device);

  await device.tap('Set field');
  await getInput(device, 'Year').fill('1780');
  await device.tap('Replace values');

  await expect(getItemRow(device, 'Thaler')).toContainText('1780');
  await expect(getItemRow(device, 'Franc')).not.toContainText('1780');
});

test('deletes all items of a container, and undoes it', async ({ account, openDevice }) => {
  await createThreeCoins(account);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await chooseFromMenu(device, 'Select items');
  await device.tap('Select all');

  await device.tap('Delete');
  await tapInSheet(device, 'Delete');
  await expect(device.getText('Nothing here yet')).toBeVisible();
  await device.tap('Undo');

  await expectItemOrder(device, ['Ducat', 'Franc', 'Thaler']);
});

test('selects only the matches of a search', async ({ account, openDevice }) => {
  const collection = await createThreeCoins(account);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await device.tap('Search');
  await searchFor(device, 'franc');
  await device.tap('Select');

  await device.tap('Select all');
  await device.tap('Delete');
  await tapInSheet(device, 'Delete');

  await expectServerItems(account, collection, [{ name: 'Ducat' }, { name: 'Thaler' }]);
});
