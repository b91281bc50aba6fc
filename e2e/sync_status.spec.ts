import { chooseFromMenu, getInput, tapInSheet } from './support/catalogue';
import { expect, test as base } from './support/fixtures';
import {
  causeBulkConflict,
  causeConflict,
  causeContainerChange,
  causeForbiddenChange,
  causeRejection,
  causeServerRestore,
  expireSignIn,
  queueRename,
  readServerItems,
  type Scenario,
  signInAgain,
} from './support/sync_problems';

const test = base.extend<{ scenario: Scenario }>({
  scenario: ({ server, account, openDevice }, provide) => provide({ server, account, openDevice }),
});

test('lists a queued change until it has synced', async ({ scenario }) => {
  const { device } = await queueRename(scenario);

  await device.tap('Offline. 1 change will sync later.');
  await expect(device.getText('Edit “Rooster”')).toBeVisible();
  await device.goOnline();

  await expect(device.getText('Nothing is waiting')).toBeVisible();
});

test('shows both values of a conflict', async ({ scenario }) => {
  const { device } = await causeConflict(scenario);

  await expect(
    device.page.getByLabel('Name. Now: 20 Francs. Your change: Gold Rooster'),
  ).toBeVisible();
});

test('reapplies only the user’s own change', async ({ scenario, account }) => {
  const { device, item } = await causeConflict(scenario);

  await device.tap('Reapply my change');

  await expect
    .poll(() => readServerItems(account, item.collectionId))
    .toMatchObject([{ name: 'Gold Rooster', description: 'Clean edge' }]);
});

test('keeps the other user’s version on request', async ({ scenario }) => {
  const { device } = await causeConflict(scenario);

  await device.tap('Keep their version');

  await expect(device.page.getByRole('heading', { name: '20 Francs' })).toBeVisible();
  await expect(device.getText('1 change needs your attention.')).toBeHidden();
});

test('shows what was entered in a change that a 403 dropped', async ({ scenario }) => {
  const { device } = await causeForbiddenChange(scenario);

  const sheet = device.page.getByRole('dialog');
  await expect(sheet.getByText('Gold Rooster', { exact: true })).toBeVisible();
});

test('fixes and retries a change that lacks a new mandatory field', async ({
  scenario,
  account,
}) => {
  const { device, item } = await causeRejection(scenario);

  await device.tap(/^Edit “Rooster”/);
  await device.tap('Fix and retry');
  await getInput(device, 'Grade').fill('Fine');
  await device.tap('Save');

  await expect
    .poll(() => readServerItems(account, item.collectionId))
    .toMatchObject([{ name: 'Gold Rooster' }]);
});

test('discards a rejected change after a confirmation', async ({ scenario }) => {
  const { device } = await causeRejection(scenario);

  await device.tap(/^Edit “Rooster”/);
  await device.tap('Discard');
  const dialog = device.page.getByRole('dialog', { name: 'Discard 1 change?' });
  await dialog.getByRole('button', { name: 'Discard' }).click();

  await expect(device.getText('Nothing is waiting')).toBeVisible();
});

test('asks again, with the new counts, before deleting a changed container', async ({
  scenario,
  account,
}) => {
  const { device, item } = await causeContainerChange(scenario);

  await expect(device.getText(/It now holds 2 items/)).toBeVisible();
  await device.tap('Delete anyway');

  await expect
    .poll(() => readServerItems(account, item.collectionId))
    .toMatchObject([{ deletedAt: expect.any(String) }, { deletedAt: expect.any(String) }]);
});

test('reapplies a bulk change to the items that conflicted', async ({ scenario, account }) => {
  const { device, item } = await causeBulkConflict(scenario);

  await expect(device.page.getByRole('dialog').getByText('Rooster')).toBeVisible();
  await device.tap('Reapply my change');

  await expect
    .poll(async () =>
      (await readServerItems(account, item.collectionId)).map((row) => row.containerId),
    )
    .not.toContain(item.collectionId);
});

test('puts a container at the top level when its move formed a cycle', async ({
  account,
  openDevice,
}) => {
  const { id: collectionId } = await account.createCollection();
  const shelf = await account.createContainer(collectionId, { name: 'Shelf' });
  const box = await account.createContainer(collectionId, { name: 'Box' });
  const device = await openDevice(account.email);
  await device.open('Coins');
  await device.open('Box');
  await device.goOffline();
  await chooseFromMenu(device, 'Move container');
  await tapInSheet(device, 'Shelf');
  await tapInSheet(device, 'Move here');
  await expect(device.getText('Offline. 1 change will sync later.')).toBeVisible();
  await account.request('PATCH', `/containers/${shelf.id}`, { parentId: box.id });
  await device.goOnline();

  await device.tap('1 change needs your attention.');
  await device.tap(/^Move the container “Box”/);
  await device.tap('Choose another container');
  await tapInSheet(device, 'Move here');

  await expect(device.getText('Nothing is waiting')).toBeVisible();
});

test('sends an item again that a server restore lost', async ({ scenario }) => {
  const { device } = await causeServerRestore(scenario);

  await device.tap(/^Add “Rooster”/);
  await device.tap('Send again');
  await expect(device.getText('Nothing is waiting')).toBeVisible();

  const otherDevice = await scenario.openDevice(scenario.account.email);
  await expect(otherDevice.getButton(/^Coins 1 item/)).toBeVisible();
});

test('sends the queue after an expired sign-in is renewed', async ({ scenario, account }) => {
  const { device, item } = await expireSignIn(scenario);

  await signInAgain(device, scenario);

  await expect
    .poll(() => readServerItems(account, item.collectionId))
    .toMatchObject([{ name: 'Gold Rooster' }]);
});

test('names the unsent changes before signing out', async ({ scenario }) => {
  const { device } = await queueRename(scenario);

  await device.tap('Back');
  await device.page.getByRole('tab', { name: 'Settings' }).click();
  await device.tap('Sign out');

  await expect(device.getText('Sign out and lose 1 unsent change?')).toBeVisible();
});
