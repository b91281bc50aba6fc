import { getChip, getContainerNames, getItemNames, getItemRow } from './support/catalogue';
import { expect, test } from './support/fixtures';
import { openCollectionTool, pickFile } from './support/transfer';

test('imports a spreadsheet into a new collection', async ({ account, openDevice }) => {
  const device = await openDevice(account.email);
  await device.tap('Import a spreadsheet');

  await pickFile(
    device,
    'Choose a file',
    'coins.csv',
    'Name;Location;Price\n5 Francs;France;84,50 €\nThaler;Austria;12 €',
  );
  await device.tap('Import 2 items');
  await device.tap('Open collection');

  await expect(getContainerNames(device)).toHaveText(['Austria', 'France']);
  await device.open('France');
  await expect(getItemRow(device, '5 Francs')).toContainText('84.50 €');
});

test('asks for the name column and the date order', async ({ account, openDevice }) => {
  const device = await openDevice(account.email);
  await device.tap('Import a spreadsheet');
  await pickFile(device, 'Choose a file', 'coins.csv', 'Piece,Bought\nThaler,01/02/2018');
  await expect(device.getButton('Import 1 item')).toBeDisabled();

  await getChip(device, 'Piece').click();
  await getChip(device, 'Day first').click();
  await device.tap('Import 1 item');
  await device.tap('Open collection');

  await expect(getItemRow(device, 'Thaler')).toContainText('1 Feb 2018');
});

test('imports a column as the user remaps it', async ({ account, openDevice }) => {
  const device = await openDevice(account.email);
  await device.tap('Import a spreadsheet');
  await pickFile(device, 'Choose a file', 'coins.csv', 'Name,Country\nThaler,Austria');

  await device.tap('Country, Text field');
  await getChip(device, 'Container').click();
  await device.tap('Done');
  await device.tap('Import 1 item');
  await device.tap('Open collection');

  await expect(getContainerNames(device)).toHaveText(['Austria']);
});

test('adds only the missing rows to an existing collection', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  await account.createItem(collection.id, { name: 'Thaler' });
  const device = await openDevice(account.email);
  await openCollectionTool(device, 'Coins', 'Import a spreadsheet');

  await pickFile(device, 'Choose a file', 'coins.csv', 'Name\nThaler\nDucat');
  await expect(device.getText('1 unchanged')).toBeVisible();
  await device.tap('Import 1 item');
  await device.tap('Open collection');

  await expect(getItemRow(device, 'Ducat')).toBeVisible();
  await expect(getItemNames(device)).toHaveCount(2);
});

test('names the row that makes a file unreadable', async ({ account, openDevice }) => {
  const device = await openDevice(account.email);
  await device.tap('Import a spreadsheet');

  await pickFile(device, 'Choose a file', 'coins.csv', 'Name\nThaler\n"Duc');

  await expect(device.getText(/A quotation mark in row 3 is never closed/)).toBeVisible();
});
