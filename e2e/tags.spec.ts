import type { Collection } from '@domain/model';

import { chooseFromMenu, expectServerItems, getInput, tapInSheet } from './support/catalogue';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { createCoins } from './support/tools';

let device: Device;
let collection: Collection;

test.beforeEach(async ({ account, openDevice }) => {
  ({ collection } = await createCoins(account));
  device = await openDevice(account.email);
  await device.open('Coins');
  await chooseFromMenu(device, 'Tags');
});

test('renames a tag on all its items', async ({ account }) => {
  await device.open('gold');
  await tapInSheet(device, 'Rename');
  await getInput(device, 'Name').fill('Au');
  await getInput(device, 'Name').press('Enter');

  await expect(device.getButton(/^Au\s*2 items/)).toBeVisible();
  await expectServerItems(account, collection, [
    { tags: ['copper'] },
    { tags: ['Au'] },
    { tags: ['Au', 'rare'] },
  ]);
});

test('merges a tag into another', async ({ account }) => {
  await device.open('rare');
  await tapInSheet(device, 'Merge into another tag');
  await device.open('gold');
  await device.tap('Merge');

  await expectServerItems(account, collection, [
    { tags: ['copper'] },
    { tags: ['gold'] },
    { tags: ['gold'] },
  ]);
});

test('deletes a tag and keeps its items', async ({ account }) => {
  await device.open('gold');
  await tapInSheet(device, 'Delete');
  await expect(device.getText(/removed from 2 items/)).toBeVisible();
  await device.tap('Delete tag');

  await expectServerItems(account, collection, [
    { tags: ['copper'] },
    { tags: [] },
    { tags: ['rare'] },
  ]);
});
