import { readFile } from 'node:fs/promises';

import { ApiAccount } from '../test/support/api_account';
import { getItemNames } from './support/catalogue';
import { expect, test } from './support/fixtures';
import {
  connectDrive,
  fillDrive,
  openCollectionTool,
  pickFile,
  receiveFile,
} from './support/transfer';

test.beforeEach(async ({ account }) => {
  const collection = await account.createCollection();
  await account.createItem(collection.id, { name: 'Thaler' });
});

test('shares the collection as a CSV file', async ({ account, openDevice }) => {
  const device = await openDevice(account.email);
  await openCollectionTool(device, 'Coins', 'Backup');

  const file = await receiveFile(device, /^Spreadsheet/);

  expect(file.suggestedFilename()).toMatch(/^Coins [\d-]+\.csv$/);
  expect(await readFile(await file.path(), 'utf8')).toContain('"Thaler"');
});

test('restores an exported archive in another account', async ({ account, openDevice, server }) => {
  const device = await openDevice(account.email);
  await openCollectionTool(device, 'Coins', 'Backup');
  const archive = await readFile(await (await receiveFile(device, /^Complete archive/)).path());
  const otherDevice = await openDevice((await ApiAccount.create(server)).email);

  await otherDevice.tap('Restore a backup');
  await pickFile(otherDevice, /^Choose a backup file/, 'Coins.zip', archive);
  await otherDevice.tap('Open collection');

  await expect(getItemNames(otherDevice)).toHaveText(['Thaler']);
});

test('backs up to Drive and restores from there', async ({ account, openDevice }) => {
  const device = await openDevice(account.email);
  await openCollectionTool(device, 'Coins', 'Backup');
  await connectDrive(device);
  await device.tap('Export now');
  await expect(device.getText('Last export to Drive: just now')).toBeVisible();

  await device.launch();
  await device.tap('Restore a backup');
  await device
    .getButton(/Coins Saved/)
    .first()
    .click();
  await device.tap('Restore');
  await device.tap('Open collection');

  await expect(getItemNames(device)).toHaveText(['Thaler']);
});

test('shows a failed Drive export in a toast and in the log', async ({
  account,
  openDevice,
  server,
}) => {
  const device = await openDevice(account.email);
  await openCollectionTool(device, 'Coins', 'Backup');
  await connectDrive(device);
  await fillDrive(server);

  await device.tap('Export now');

  await expect(device.getText(/^Export failed\. Your Google Drive is full/)).toBeVisible();
  await expect(device.getText('Export failed')).toBeVisible();
});

test('disables the backup while offline', async ({ account, openDevice }) => {
  const device = await openDevice(account.email);
  await openCollectionTool(device, 'Coins', 'Backup');
  await connectDrive(device);

  await device.goOffline();

  await expect(device.getButton('Export now')).toBeDisabled();
  await expect(device.getButton(/^Complete archive/)).toBeDisabled();
});
