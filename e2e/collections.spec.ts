import type { Collection, Field } from '@domain/model';

import type { ApiAccount } from '../test/support/api_account';
import { getInput } from './support/catalogue';
import { openCollectionMenuEntry } from './support/editors';
import { expect, test } from './support/fixtures';

async function listCollections(account: ApiAccount): Promise<Collection[]> {
  return (await account.request<{ collections: Collection[] }>('GET', '/collections')).collections;
}

async function listFieldLabels(account: ApiAccount, collectionName: string): Promise<string[]> {
  const collection = (await listCollections(account)).find(({ name }) => name === collectionName);
  if (!collection) return [];
  const route = `/collections/${collection.id}/changes`;
  const { fields } = await account.request<{ fields: Field[] }>('GET', route);
  return fields.sort((first, second) => first.position - second.position).map(({ label }) => label);
}

test('acceptance 1: new account, no data', async ({ account, openDevice }) => {
  const device = await openDevice(account.email);
  await expect(device.getText('Create your first collection')).toBeVisible();

  await device.tap('New collection');
  await getInput(device, 'Name').fill('Coins');
  await device.tap('Add a level');
  await getInput(device, 'Level 1').fill('Country');
  await device.tap('Add a level');
  await getInput(device, 'Level 2').fill('Year');
  await device.tap('Save');
  await device.tap('Back');

  await expect(device.getButton(/^Coins 0 items/)).toBeVisible();
  await expect
    .poll(() => listCollections(account))
    .toMatchObject([{ name: 'Coins', levelLabels: ['Country', 'Year'] }]);
});

test('blocks a collection without a name', async ({ account, openDevice }) => {
  const device = await openDevice(account.email);

  await device.tap('New collection');
  await device.tap('Save');

  await expect(device.getText('Required')).toBeVisible();
});

test('creates a template’s fields, except those removed', async ({ account, openDevice }) => {
  const device = await openDevice(account.email);

  await device.tap('Start from the Pantry template');
  await device.tap('Remove Opened');
  await device.tap('Save');

  await expect
    .poll(() => listFieldLabels(account, 'Pantry'))
    .toEqual(['Brand', 'Pack size', 'Best before', 'Shop', 'Price']);
});

test('copies the structure of a collection without its items', async ({ account, openDevice }) => {
  const coins = await account.createCollection({ levelLabels: ['Country'] });
  await account.createField(coins.id, { label: 'Year', type: 'number' });
  await account.createItem(coins.id, { name: 'Rooster' });
  const device = await openDevice(account.email);

  await device.getButton(/^Coins 1 item/).waitFor();
  await device.tap('New collection');
  await getInput(device, 'Name').fill('Medals');
  await device.tap('Copy structure');
  await device.tap('Coins');
  await expect(getInput(device, 'Level 1')).toHaveValue('Country');
  await device.tap('Save');
  await device.tap('Back');

  await expect(device.getButton(/^Medals 0 items/)).toBeVisible();
  await expect.poll(() => listFieldLabels(account, 'Medals')).toEqual(['Year']);
});

test('saves a new colour and icon', async ({ account, openDevice }) => {
  await account.createCollection();
  const device = await openDevice(account.email);

  await openCollectionMenuEntry(device, 'Edit collection');
  await device.page.getByRole('radio', { name: 'plum' }).click();
  await device.page.getByRole('radio', { name: 'gem' }).click();
  await device.tap('Save');

  await expect.poll(() => listCollections(account)).toMatchObject([{ color: 'plum', icon: 'gem' }]);
});

test('asks before leaving an edited form', async ({ account, openDevice }) => {
  const device = await openDevice(account.email);
  await device.tap('New collection');
  await getInput(device, 'Name').fill('Medals');

  await device.tap('Close');
  await device.tap('Keep editing');

  await expect(getInput(device, 'Name')).toHaveValue('Medals');
});

test('deletes a collection after naming its item count', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  await account.createItem(collection.id, { name: 'Rooster' });
  const device = await openDevice(account.email);

  await device.getButton(/^Coins 1 item/).waitFor();
  await openCollectionMenuEntry(device, 'Edit collection');
  await device.tap('Delete collection');
  await expect(device.getText(/the collection and its 1 item,/)).toBeVisible();
  await device.tap('Delete');

  await expect(device.getText('Create your first collection')).toBeVisible();
  await expect.poll(() => listCollections(account)).toEqual([]);
});
