import { randomUUID } from 'node:crypto';

import { type ApiAccount, createEmailAddress } from '../test/support/api_account';
import { chooseFromMenu, getInput, openItem, searchFor, tapInSheet } from './support/catalogue';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { confirmDialog, openTab } from './support/sharing';

/** Tests share a server, so each collection has its own name. */
async function createCoins(
  account: ApiAccount,
  isPublic: boolean,
): Promise<{ id: string; name: string }> {
  const { id, name } = await account.createCollection({
    name: `Coins ${randomUUID().slice(0, 8)}`,
  });
  const grade = await account.createField(id, { label: 'Grade' });
  const shelf = await account.createField(id, { label: 'Shelf' });
  const value = await account.createField(id, { label: 'Value', type: 'number', format: '0.00 €' });
  const fieldValues = { [grade.id]: 'Very fine', [shelf.id]: 'Attic', [value.id]: 84 };
  await account.createItem(id, { name: '5 Francs', description: 'Paris mint', fieldValues });
  if (isPublic) {
    await account.request('PUT', `/collections/${id}/publication`, {
      isPublic,
      publicFieldIds: [],
    });
  }
  return { id, name };
}

async function openPublicCollection(device: Device, name: string): Promise<void> {
  await openTab(device, 'Public');
  await searchFor(device, name);
  await device.open(name);
  await expect(device.getText('5 Francs')).toBeVisible();
}

test('the preview follows the members-only switches', async ({ account, openDevice }) => {
  const { name } = await createCoins(account, false);
  const device = await openDevice(account.email);
  await device.open(name);
  await chooseFromMenu(device, 'Publish');
  await expect(device.getText('Paris mint')).toBeVisible();
  await expect(device.getText('Attic')).toBeVisible();
  await expect(device.getText('84.00 €')).toBeHidden();

  await device.page.getByRole('switch', { name: 'Shelf' }).click();

  await expect(device.getText('Attic')).toBeHidden();
});

test('a stranger sees what was published and no more', async ({ account, openDevice }) => {
  const { name } = await createCoins(account, false);
  const [owner, stranger] = await Promise.all([
    openDevice(account.email),
    openDevice(createEmailAddress()),
  ]);
  await owner.open(name);
  await chooseFromMenu(owner, 'Publish');
  await owner.page.getByRole('switch', { name: 'Shelf' }).click();
  await owner.tap('Publish');
  await expect(owner.getText(`“${name}” is now public`)).toBeVisible();

  await openPublicCollection(stranger, name);
  await openItem(stranger, '5 Francs');

  await expect(stranger.getText('Very fine')).toBeVisible();
  await expect(stranger.getText(/Attic|Shelf|84\.00|^Value$/)).toBeHidden();
  await expect(stranger.getButton('Edit item')).toBeHidden();
});

test('unpublishing closes the collection on a viewer’s screen', async ({ account, openDevice }) => {
  const { name } = await createCoins(account, true);
  const [owner, stranger] = await Promise.all([
    openDevice(account.email),
    openDevice(createEmailAddress()),
  ]);
  await openPublicCollection(stranger, name);
  await owner.open(name);
  await chooseFromMenu(owner, 'Publishing');

  await owner.tap('Unpublish');
  await confirmDialog(owner, 'Unpublish');

  await expect(stranger.getText('Collection not available')).toBeVisible();
});

test('the menu shares the web address', async ({ server, account, openDevice }) => {
  const { id, name } = await createCoins(account, true);
  const device = await openDevice(account.email);
  await device.open(name);

  await chooseFromMenu(device, 'Share link');

  expect(await device.page.evaluate(() => window.vitrineFakes.system.sharedTexts)).toEqual([
    `${server.url}/c/${id}`,
  ]);
});

test('a report reaches the operator', async ({ server, account, openDevice }) => {
  const { name } = await createCoins(account, true);
  const device = await openDevice(createEmailAddress());
  await openPublicCollection(device, name);

  await chooseFromMenu(device, 'Report abuse');
  await tapInSheet(device, 'Spam or a scam');
  await getInput(device, 'Details (optional)').fill('Sells replicas');
  await device.tap('Send report');

  await expect
    .poll(() => server.readMail('operator@vitrine.test'))
    .toContainEqual(expect.objectContaining({ text: expect.stringContaining('Sells replicas') }));
});

test('a hidden owner’s collections disappear until the owner is unhidden', async ({
  account,
  openDevice,
}) => {
  const { name } = await createCoins(account, true);
  const device = await openDevice(createEmailAddress());
  await openPublicCollection(device, name);

  await chooseFromMenu(device, 'Hide this collector');
  await confirmDialog(device, 'Hide');
  await expect(device.getText('No matches')).toBeVisible();

  await openTab(device, 'Settings');
  await device.tap('Hidden collectors');
  await device.tap('Unhide');
  await expect(device.getText('Nobody is hidden')).toBeVisible();
  await device.tap('Back');
  await openTab(device, 'Public');
  await expect(device.getText(name)).toBeVisible();
});

test('an opened public collection stays listed offline', async ({ account, openDevice }) => {
  const { name } = await createCoins(account, true);
  const device = await openDevice(createEmailAddress());
  await openPublicCollection(device, name);
  await device.tap('Back');

  await device.goOffline();

  await expect(device.getText('Saved on this phone')).toBeVisible();
  await expect(device.getText(name)).toBeVisible();
});
