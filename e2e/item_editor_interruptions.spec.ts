import { randomUUID } from 'node:crypto';

import {
  expectServerItems,
  getInput,
  getItemNames,
  openItemEditor,
  openNewItemEditor,
  restartInCollection,
} from './support/catalogue';
import { expect, test } from './support/fixtures';

test('restores a draft after the app was killed', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  const mint = await account.createField(collection.id, { label: 'Mint' });
  await account.createItem(collection.id, { name: 'Thaler', fieldValues: { [mint.id]: 'Wien' } });
  const device = await openDevice(account.email);
  await device.open('Coins');
  await openNewItemEditor(device);
  await getInput(device, 'Name').fill('5 Francs');
  // The database answers in order, so the suggestion shows that the draft has been written.
  await getInput(device, 'Mint').focus();
  await device.getButton('Use Wien').waitFor();

  await restartInCollection(device, 'Coins');
  await openNewItemEditor(device);

  await expect(getInput(device, 'Name')).toHaveValue('5 Francs');
  await expect(device.getText('Your unsaved changes were restored.')).toBeVisible();
});

test('forgets a discarded draft', async ({ account, openDevice }) => {
  await account.createCollection();
  const device = await openDevice(account.email);
  await device.open('Coins');
  await openNewItemEditor(device);
  await getInput(device, 'Name').fill('5 Francs');

  await device.tap('Close');
  await device.tap('Discard');
  await openNewItemEditor(device);

  await expect(getInput(device, 'Name')).toHaveValue('');
});

test('combines an open edit with a change made elsewhere', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  const item = await account.createItem(collection.id, { name: 'Thaler' });
  const device = await openDevice(account.email);
  await device.open('Coins');
  await openItemEditor(device, 'Thaler');
  await getInput(device, 'Description').fill('Worn');
  await account.request('PATCH', `/items/${item.id}`, { version: item.version, qtyHeld: 4 });

  await device.tap('Load latest version');
  await device.tap('Save');

  await expectServerItems(account, collection, [{ description: 'Worn', qtyHeld: 4 }]);
});

test('saves an item that was deleted while open as a new one', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  const item = await account.createItem(collection.id, { name: 'Thaler' });
  const device = await openDevice(account.email);
  await device.open('Coins');
  await openItemEditor(device, 'Thaler');
  await getInput(device, 'Description').fill('Worn');
  await account.request('DELETE', `/items/${item.id}?deletionId=${randomUUID()}`);
  await expect(device.getText('This item was deleted')).toBeVisible();

  await device.tap('Save');

  await expectServerItems(account, collection, [{ name: 'Thaler', description: 'Worn' }]);
  await expect(getItemNames(device)).toHaveText(['Thaler']);
});

test('fixes a new item that a new mandatory field rejected', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  const device = await openDevice(account.email);
  await device.open('Coins');
  await openNewItemEditor(device);
  await device.goOffline();
  await getInput(device, 'Name').fill('5 Francs');
  await device.tap('Save');
  await expect(getItemNames(device)).toHaveText(['5 Francs']);
  const mint = await account.createField(collection.id, { label: 'Mint', mandatory: true });
  await device.goOnline();

  await device.tap(/needs your attention/);
  await device.tap(/5 Francs.*Coins/);
  await device.tap('Fix and retry');
  await getInput(device, 'Mint').fill('Paris');
  await device.tap('Save');

  await expectServerItems(account, collection, [
    { name: '5 Francs', fieldValues: { [mint.id]: 'Paris' } },
  ]);
});
