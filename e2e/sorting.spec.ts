import type { ApiAccount } from '../test/support/api_account';
import {
  chooseSegment,
  createItems,
  getItemNames,
  getItemRow,
  readServerItems,
  restartInCollection,
  sortBy,
} from './support/catalogue';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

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

async function dragAbove(device: Device, name: string, targetName: string): Promise<void> {
  const { mouse } = device.page;
  const handle = device.getButton(`Reorder ${name}`);
  const targetRow = getItemRow(device, targetName);
  await handle.hover();
  const start = await handle.boundingBox();
  const target = await targetRow.boundingBox();
  if (!start || !target) throw new Error(`Row ${name} or ${targetName} is not visible.`);

  await mouse.down();
  // A row is lifted, with a haptic effect, shortly after the press begins.
  await device.page.waitForFunction(() => window.vitrineFakes.haptics.effects.includes('impact'));
  await mouse.move(start.x + start.width / 2, target.y, { steps: 30 });
  await expect.poll(async () => (await targetRow.boundingBox())?.y).toBeGreaterThan(target.y + 20);
  await mouse.up();
}

test('acceptance 4: sorting with empty values', async ({ account, openDevice }) => {
  await createCoinsWithYears(account);
  const device = await openDevice(account.email);
  await device.open('Coins');

  await sortBy(device, 'Year');

  await expect(getItemNames(device)).toHaveText(['Napoléon', 'Génie', 'Blank']);
  await expect(getItemRow(device, 'Napoléon')).toContainText('1850');
});

test('keeps empty values last in descending order', async ({ account, openDevice }) => {
  await createCoinsWithYears(account);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await sortBy(device, 'Year');

  await device.tap(/^Sort by Year/);
  await chooseSegment(device, 'Highest first');

  await expect(getItemNames(device)).toHaveText(['Génie', 'Napoléon', 'Blank']);
});

test('remembers the sort and the layout across a restart', async ({ account, openDevice }) => {
  await createCoinsWithYears(account);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await sortBy(device, 'Year');
  await device.tap('Show as grid');

  await restartInCollection(device, 'Coins');

  await expect(device.page.getByTestId('item-tile')).toContainText(['Napoléon', 'Génie', 'Blank']);
});

test('acceptance 5: drag reorder', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  await createItems(account, collection, [{ name: 'A' }, { name: 'B' }, { name: 'C' }]);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await sortBy(device, 'User defined');

  await dragAbove(device, 'C', 'A');

  await expect(getItemNames(device)).toHaveText(['C', 'A', 'B']);
  await expect
    .poll(async () => (await readServerItems(account, collection)).map(({ position }) => position))
    .toEqual([2000, 3000, 1000]);
  await restartInCollection(device, 'Coins');
  await expect(getItemNames(device)).toHaveText(['C', 'A', 'B']);
});
