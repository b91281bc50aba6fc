import {
  createItems,
  expectServerItems,
  getInput,
  getItemNames,
  openItemEditor,
  restartInCollection,
} from './support/catalogue';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

async function renameItem(device: Device, name: string, newName: string): Promise<void> {
  await openItemEditor(device, name);
  await getInput(device, 'Name').fill(newName);
  await device.tap('Save');
  await expect(getInput(device, 'Name')).toBeHidden();
}

async function openCoins(device: Device): Promise<Device> {
  await device.open('Coins');
  await expect(getItemNames(device)).toHaveText(['Thaler']);
  return device;
}

test('acceptance 10: offline edit', async ({ account, openDevice }) => {
  await createItems(account, await account.createCollection(), [{ name: 'Thaler' }]);
  const phone = await openCoins(await openDevice(account.email));
  const tablet = await openCoins(await openDevice(account.email));

  await phone.goOffline();
  await renameItem(phone, 'Thaler', 'Florin');
  await expect(phone.getText('Offline. 1 change will sync later.')).toBeVisible();
  await expect(getItemNames(tablet)).toHaveText(['Thaler']);
  await phone.goOnline();

  await expect(getItemNames(tablet)).toHaveText(['Florin']);
});

test('keeps an offline edit across a restart, and then sends it', async ({
  account,
  openDevice,
}) => {
  const collection = await account.createCollection();
  await createItems(account, collection, [{ name: 'Thaler' }]);
  const phone = await openCoins(await openDevice(account.email));
  await phone.goOffline();
  await renameItem(phone, 'Thaler', 'Florin');

  await restartInCollection(phone, 'Coins');
  await expect(getItemNames(phone)).toHaveText(['Florin']);
  await phone.goOnline();

  await expectServerItems(account, collection, [{ name: 'Florin' }]);
});

test('shows another device’s new item in an open list', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  await createItems(account, collection, [{ name: 'Thaler' }]);
  const phone = await openCoins(await openDevice(account.email));

  await account.createItem(collection.id, { name: 'Zloty' });

  await expect(getItemNames(phone)).toHaveText(['Thaler', 'Zloty']);
});

test('sends an edit by itself once a stopped server is back', async ({
  server,
  account,
  openDevice,
}) => {
  test.slow();
  const collection = await account.createCollection();
  await createItems(account, collection, [{ name: 'Thaler' }]);
  const phone = await openCoins(await openDevice(account.email));

  await server.stop();
  try {
    await renameItem(phone, 'Thaler', 'Florin');
    await expect(phone.getText('Offline. 1 change will sync later.')).toBeVisible();
  } finally {
    await server.start();
  }

  // The longest delay between two attempts is a minute.
  await expect(phone.getText(/^Offline\./)).toBeHidden({ timeout: 70_000 });
  await expectServerItems(account, collection, [{ name: 'Florin' }]);
});
