import type { Route } from '@playwright/test';

import type { AssignableRole } from '@domain/sharing';

import { ApiAccount } from '../../test/support/api_account';
import { chooseFromMenu, createItems, getItemRow, openItem, searchFor } from '../support/catalogue';
import { test } from '../support/fixtures';
import { captureScreen, LONG_NAME, scrollDown } from '../support/screenshots';
import { createMember, openTab } from '../support/sharing';
import { createCoins, deleteContainer, deleteItem } from '../support/tools';

test.use({ isSeeded: true });

const REPORTED_ITEM_COUNT = 19_798;
const LARGE_ITEM_COUNT = 510;

/** Delivers the first page of a feed as the start of a large one, and never answers the next. */
async function stallDownload(route: Route): Promise<void> {
  if (route.request().url().includes('cursor=')) return;
  const response = await route.fetch();
  const json = { ...(await response.json()), hasMore: true, itemCount: REPORTED_ITEM_COUNT };
  await route.fulfill({ response, json });
}

async function createBuildingSets(account: ApiAccount): Promise<void> {
  const collection = await account.createCollection({ name: 'Sets', color: 'ochre' });
  const items = Array.from({ length: LARGE_ITEM_COUNT }, (_, index) => ({
    name: `Castle wall ${index + 1}`,
  }));
  await createItems(account, collection, items);
}

test('loading', async ({ account, openDevice }) => {
  await createCoins(account);
  const device = await openDevice();
  await device.page.route('**/collections', () => undefined);
  await device.signIn(account.email);
  await captureScreen(device, 'home_loading', { isLoading: true });

  await device.page.unrouteAll({ behavior: 'ignoreErrors' });
  await device.page.route('**/activity*', () => undefined);
  await device.launch();
  await device.open('Coins');
  await chooseFromMenu(device, 'Activity');
  await captureScreen(device, 'activity_loading', { isLoading: true });
});

test('a large collection that is still downloading', async ({ account, openDevice }) => {
  await createBuildingSets(account);
  const device = await openDevice();
  await device.page.route('**/changes*', stallDownload);
  await device.signIn(account.email);
  await device.getText(/^Downloading 510 of/).waitFor();
  await captureScreen(device, 'home_downloading');
  await device.open('Sets');
  await captureScreen(device, 'container_downloading');
  await scrollDown(device);
  await captureScreen(device, 'container_scrolled');
  await device.tap('Search');
  await searchFor(device, 'castle');
  await device.getText('500+ results').waitFor();
  await captureScreen(device, 'search_truncated');
  await searchFor(device, 'dragon');
  await device.getText('Still downloading').waitFor();
  await captureScreen(device, 'search_downloading');
});

test('a member who loses permissions', async ({ account, server, openDevice }) => {
  const owner = await ApiAccount.create(server);
  const { collection, rooster } = await createCoins(owner);
  await deleteItem(owner, rooster);
  await createMember(server, owner, collection.id, 'ADMIN', account.email);
  const setRole = (role: AssignableRole): Promise<unknown> =>
    owner.request('PATCH', `/collections/${collection.id}/members/${account.userId}`, { role });
  const device = await openDevice(account.email);
  await openTab(device, 'Shared with me');
  await device.getButton(/^Coins/).waitFor();
  await captureScreen(device, 'shared');

  await device.open('Coins');
  await chooseFromMenu(device, 'Fields');
  await setRole('WRITE');
  await device.getText('For admins only').waitFor();
  await captureScreen(device, 'field_editor_denied');
  await device.tap('Back');

  await device.open('Mexico');
  await openItem(device, '10 Pesos');
  await device.tap('Edit item');
  await setRole('READ');
  await device.getText('You can only view this collection').waitFor();
  await captureScreen(device, 'item_editor_denied');
  await device.tap('Close');
  await device.tap('Back');
  await device.tap('Back');
  await chooseFromMenu(device, 'Trash');
  await captureScreen(device, 'trash_read_only');
});

test('content that another device deletes', async ({ account, openDevice }) => {
  const { france } = await createCoins(account);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await device.open('France');
  await openItem(device, '20 Francs Rooster');
  await deleteContainer(account, france);
  await device.getText('This item is in the trash.').waitFor();
  await captureScreen(device, 'item_in_trash');
  await device.tap('Back');
  await captureScreen(device, 'container_deleted');
});

test('long names for an owner', async ({ account, openDevice }) => {
  const { id } = await account.createCollection({ name: LONG_NAME, color: 'teal' });
  const label = LONG_NAME.slice(0, 40);
  const field = await account.createField(id, { label, showInList: true, mandatory: true });
  const container = await account.createContainer(id, { name: LONG_NAME });
  await account.createItem(id, {
    name: LONG_NAME,
    containerId: container.id,
    qtyWanted: 250_000,
    tags: [label.toLowerCase(), 'rare'],
    fieldValues: { [field.id]: LONG_NAME },
  });
  const device = await openDevice(account.email);
  await device.open(LONG_NAME);
  await device.page.getByTestId('container-card').click();
  await getItemRow(device, LONG_NAME).waitFor();
  await device.tap(/^Sort by/);
  await device.tap(label);
  await captureScreen(device, 'container_long_names');
  await chooseFromMenu(device, 'Restock');
  await captureScreen(device, 'restock_long_names');
  await openItem(device, LONG_NAME);
  await chooseFromMenu(device, 'Move');
  await captureScreen(device, 'container_picker_long_names');
  await device.getButton('Dismiss').click({ position: { x: 10, y: 10 } });
  await device.tap('Edit item');
  await captureScreen(device, 'item_editor_long_names');
});

test('a render error', async ({ account, openDevice }) => {
  await account.createCollection();
  const device = await openDevice(account.email);
  await device.getButton('Sync status: Synced').waitFor();
  // The offline banner reads the locale when it renders.
  await device.page.evaluate(() => Object.assign(window.vitrineFakes, { locale: null }));
  await device.goOffline();
  await device.getButton('Restart Vitrine').waitFor();
  await captureScreen(device, 'crash');
});
