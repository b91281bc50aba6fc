import { getInput, openItemEditor } from './support/catalogue';
import { expect, test } from './support/fixtures';
import { createMember, openTab, readPushPayloads, watchCollection } from './support/sharing';

test('acceptance 9: watch notification', async ({ server, account, openDevice }) => {
  const { id: collectionId } = await account.createCollection();
  await account.request('PATCH', '/me', { displayName: 'Alex' });
  await account.createItem(collectionId, { name: '5 Francs' });
  const member = await createMember(server, account, collectionId, 'READ');
  const [author, watcher] = await Promise.all([
    openDevice(account.email),
    openDevice(member.email),
  ]);
  await openTab(watcher, 'Shared with me');
  for (const device of [author, watcher]) {
    await device.open('Coins');
    await watchCollection(device);
  }

  await openItemEditor(author, '5 Francs');
  await getInput(author, 'Description').fill('Light wear');
  await author.tap('Save');

  await expect
    .poll(() => readPushPayloads(server, watcher))
    .toEqual([{ title: 'Coins', body: 'Alex changed “5 Francs”', collectionId }]);
  expect(await readPushPayloads(server, author)).toEqual([]);
});

test('a member’s tap opens the activity above the collection', async ({ account, openDevice }) => {
  const { id } = await account.createCollection();
  const device = await openDevice(account.email);
  await expect(device.getButton(/^Coins.*Owner$/)).toBeVisible();

  await device.page.evaluate(
    (collectionId) => window.vitrineFakes.push.emitNotification({ collectionId, isTapped: true }),
    id,
  );

  await expect(device.page.getByRole('heading', { name: 'Activity' })).toBeVisible();
  await device.tap('Back');
  await expect(device.getButton('Watch')).toBeVisible();
});

test('the Settings switch removes the device from the server', async ({ account, openDevice }) => {
  await account.createCollection();
  const device = await openDevice(account.email);
  await device.open('Coins');
  await watchCollection(device);
  await device.tap('Back');
  await openTab(device, 'Settings');
  const removal = device.page.waitForResponse(
    (response) =>
      response.request().method() === 'DELETE' && response.url().endsWith('/me/push-device'),
  );

  await device.page.getByRole('switch', { name: 'Notifications' }).click();

  expect((await removal).status()).toBe(204);
});

test('watching without the permission offers the system settings', async ({
  account,
  openDevice,
}) => {
  await account.createCollection();
  const device = await openDevice(account.email);
  await device.open('Coins');
  await device.page.evaluate(() => (window.vitrineFakes.push.promptResult = 'denied'));

  await device.tap('Watch');
  await device.tap('Open settings');

  expect(await device.page.evaluate(() => window.vitrineFakes.system.settingsOpenCount)).toBe(1);
});
