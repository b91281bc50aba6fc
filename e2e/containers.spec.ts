import type { Collection } from '@domain/model';

import type { ApiAccount } from '../test/support/api_account';
import {
  chooseFromMenu,
  createItems,
  getContainerNames,
  getInput,
  getItemNames,
  expectServerItems,
  pressLong,
  tapInSheet,
} from './support/catalogue';
import { expect, test } from './support/fixtures';

test('adds a container under the level label of its depth', async ({ account, openDevice }) => {
  await account.createCollection({ levelLabels: ['Country', 'Year'] });
  const device = await openDevice(account.email);
  await device.open('Coins');

  await device.tap('Add container');
  await getInput(device, 'Country').fill('France');
  await tapInSheet(device, 'Add');

  await expect(getContainerNames(device)).toHaveText(['France']);
  await expect(device.page.getByRole('heading', { name: 'Country' })).toBeVisible();
});

test('sorts containers naturally', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  for (const name of ['Box 10', 'box 3', 'Box 2', 'Étui 1', 'Zinc', 'Box 1']) {
    await account.createContainer(collection.id, { name });
  }
  const device = await openDevice(account.email);

  await device.open('Coins');

  const expected = ['Box 1', 'Box 2', 'box 3', 'Box 10', 'Étui 1', 'Zinc'];
  await expect(getContainerNames(device)).toHaveText(expected);
});

test('returns to an ancestor through the breadcrumb', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  const france = await account.createContainer(collection.id, { name: 'France' });
  await account.createContainer(collection.id, { name: 'Republic', parentId: france.id });
  const device = await openDevice(account.email);
  await device.open('Coins');
  await device.open('France');
  await device.open('Republic');

  await device.page.getByRole('link', { name: 'Coins' }).click();

  await expect(getContainerNames(device)).toHaveText(['France']);
});

test('renames a container from its long-press menu', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  await account.createContainer(collection.id, { name: 'Frnace' });
  const device = await openDevice(account.email);
  await device.open('Coins');

  await pressLong(device.getButton(/^Frnace/));
  await device.tap('Rename container');
  await getInput(device, 'Name').fill('France');
  await device.tap('Rename');

  await expect(getContainerNames(device)).toHaveText(['France']);
});

/** A holds one item and B, which holds one item. C and one more item sit beside A. */
async function createNestedContainers(account: ApiAccount): Promise<Collection> {
  const collection = await account.createCollection();
  const outer = await account.createContainer(collection.id, { name: 'A' });
  const inner = await account.createContainer(collection.id, { name: 'B', parentId: outer.id });
  await account.createContainer(collection.id, { name: 'C' });
  await createItems(account, collection, [
    { name: 'In A', containerId: outer.id },
    { name: 'In B', containerId: inner.id },
    { name: 'Outside' },
  ]);
  return collection;
}

test('offers neither a container nor its descendants as its destination', async ({
  account,
  openDevice,
}) => {
  await createNestedContainers(account);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await device.open('A');

  await chooseFromMenu(device, 'Move container');

  const destinations = device.page.getByRole('dialog').getByRole('button', { name: /items?$/ });
  await expect(destinations).toHaveText([/C0 items/]);
});

test('moves a container with its contents', async ({ account, openDevice }) => {
  await createNestedContainers(account);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await device.open('A');

  await chooseFromMenu(device, 'Move container');
  await tapInSheet(device, 'C 0 items');
  await device.tap('Move here');
  await device.tap('Back');

  await expect(getContainerNames(device)).toHaveText(['C']);
  await expect(device.getButton('C, 2 items')).toBeVisible();
});

test('deletes exactly the contents that the prompt counts', async ({ account, openDevice }) => {
  const collection = await createNestedContainers(account);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await device.open('A');

  await chooseFromMenu(device, 'Delete container');
  await expect(device.getText(/also deletes 1 container and 2 items/)).toBeVisible();
  await device.tap('Delete');

  await expect(getContainerNames(device)).toHaveText(['C']);
  await expectServerItems(account, collection, [{ name: 'Outside' }]);
});

test('undoes the deletion of a container while offline', async ({ account, openDevice }) => {
  await createNestedContainers(account);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await device.open('A');
  await expect(getItemNames(device)).toHaveText(['In A']);
  await device.goOffline();
  await chooseFromMenu(device, 'Delete container');
  await device.tap('Delete');

  await device.tap('Undo');

  await expect(device.getButton('A, 2 items')).toBeVisible();
});

test('renders only the visible rows of 2,150 items', async ({ account, openDevice }) => {
  test.slow();
  const collection = await account.createCollection();
  const items = Array.from({ length: 2150 }, (_, index) => ({ name: `Coin ${index + 1}` }));
  await createItems(account, collection, items);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await expect(device.getText('2,150 items')).toBeVisible();

  await expect(async () => {
    await device.page.getByTestId('container-list').hover();
    await device.page.mouse.wheel(0, 200_000);
    await expect(device.getText('Coin 2150')).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [0] });

  expect(await device.page.getByTestId('item-row').count()).toBeLessThan(60);
});
