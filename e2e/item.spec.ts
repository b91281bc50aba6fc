import type { Collection } from '@domain/model';

import type { ApiAccount } from '../test/support/api_account';
import {
  chooseFromMenu,
  expectServerItems,
  getInput,
  getItemNames,
  openItem,
  tapInSheet,
} from './support/catalogue';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

async function createThaler(account: ApiAccount): Promise<Collection> {
  const collection = await account.createCollection();
  await account.createItem(collection.id, { name: 'Thaler', qtyHeld: 2, tags: ['silver'] });
  return collection;
}

async function openThaler(device: Device): Promise<void> {
  await device.open('Coins');
  await openItem(device, 'Thaler');
}

test('changes the quantity held with the stepper', async ({ account, openDevice }) => {
  const collection = await createThaler(account);
  const device = await openDevice(account.email);
  await openThaler(device);

  await device.getButton('Increase quantity held').click({ clickCount: 3 });

  await expect(device.page.getByLabel('Quantity held: 5')).toBeVisible();
  await expectServerItems(account, collection, [{ qtyHeld: 5 }]);
});

test('duplicates an item', async ({ account, openDevice }) => {
  const collection = await createThaler(account);
  const device = await openDevice(account.email);
  await openThaler(device);

  await chooseFromMenu(device, 'Duplicate');
  await getInput(device, 'Name').fill('Thaler restrike');
  await device.tap('Save');

  await expectServerItems(account, collection, [
    { name: 'Thaler' },
    { name: 'Thaler restrike', tags: ['silver'] },
  ]);
});

test('moves an item into a container created in the picker', async ({ account, openDevice }) => {
  await createThaler(account);
  const device = await openDevice(account.email);
  await openThaler(device);

  await chooseFromMenu(device, 'Move');
  await device.tap('New container');
  await getInput(device, 'Name').fill('Austria');
  await device.tap('Add');
  await device.tap('Move here');

  await expect(device.getText('Moved to Austria')).toBeVisible();
});

test('moves an item to another container', async ({ account, openDevice }) => {
  const collection = await createThaler(account);
  const austria = await account.createContainer(collection.id, { name: 'Austria' });
  const device = await openDevice(account.email);
  await openThaler(device);

  await chooseFromMenu(device, 'Move');
  await tapInSheet(device, 'Austria');
  await device.tap('Move here');

  await expect(device.page.getByRole('link', { name: 'Austria' })).toBeVisible();
  await expectServerItems(account, collection, [{ containerId: austria.id }]);
});

test('undoes a deletion that the server already has', async ({ account, openDevice }) => {
  const collection = await createThaler(account);
  const device = await openDevice(account.email);
  await openThaler(device);
  await chooseFromMenu(device, 'Delete');
  await device.tap('Delete');
  await expectServerItems(account, collection, []);

  await device.tap('Undo');

  await expect(getItemNames(device)).toHaveText(['Thaler']);
  await expectServerItems(account, collection, [{ name: 'Thaler' }]);
});

test('returns to the container after a deletion in the editor', async ({ account, openDevice }) => {
  await createThaler(account);
  const device = await openDevice(account.email);
  await openThaler(device);
  await device.tap('Edit item');

  await device.tap('Delete item');
  await device.tap('Delete');

  await expect(device.getText('Nothing here yet')).toBeVisible();
});

test('searches by a tag of the item', async ({ account, openDevice }) => {
  const collection = await createThaler(account);
  await account.createItem(collection.id, { name: 'Ducat', tags: ['gold'] });
  const device = await openDevice(account.email);
  await openThaler(device);

  await device.tap('Find items tagged silver');

  await expect(getItemNames(device)).toHaveText(['Thaler']);
});
