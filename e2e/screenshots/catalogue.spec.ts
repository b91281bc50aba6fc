import { randomUUID } from 'node:crypto';

import { ApiAccount } from '../../test/support/api_account';
import {
  chooseFromMenu,
  getChip,
  getInput,
  getItemRow,
  openItem,
  openNewItemEditor,
  pressLong,
  searchFor,
  sortBy,
  tapInSheet,
} from '../support/catalogue';
import type { Device } from '../support/device';
import { test } from '../support/fixtures';
import { captureScreen, DEMO_EMAIL, scrollDown } from '../support/screenshots';

test.use({ isSeeded: true });

async function captureSheet(device: Device, name: string): Promise<void> {
  await captureScreen(device, name);
  await device.getButton('Dismiss').click({ position: { x: 10, y: 10 } });
}

test('container', async ({ openDevice }) => {
  const device = await openDevice(DEMO_EMAIL);
  await device.open('Coins');
  await device.getButton(/^France/).waitFor();
  await captureScreen(device, 'container_root');
  await device.tap('More');
  await captureSheet(device, 'collection_menu');
  await device.open('France');
  await sortBy(device, 'Year');
  await captureScreen(device, 'container_list');
  await device.tap('More');
  await captureSheet(device, 'container_menu');
  await device.tap('Add');
  await captureSheet(device, 'container_add_menu');
  await device.tap(/^Sort by/);
  await captureSheet(device, 'container_sort_menu');

  await device.tap('Filter');
  await tapInSheet(device, 'Year');
  await getInput(device, 'From').fill('1900');
  await captureScreen(device, 'filter_sheet');
  await device.tap('Show items');
  await captureScreen(device, 'container_filtered');
  await device.tap(/^Remove Year/);

  await pressLong(getItemRow(device, '5 Francs Cérès'));
  await captureScreen(device, 'container_selection');
  await device.tap('Move');
  await captureSheet(device, 'container_picker');
  await device.tap('Tag');
  await captureSheet(device, 'selection_tags');
  await device.tap('Set field');
  await captureSheet(device, 'selection_field');
  await device.tap('Close');

  await sortBy(device, 'User defined');
  await captureScreen(device, 'container_user_defined');
  await sortBy(device, 'Year');
  await device.open('Republic');
  await device.tap('Show as grid');
  await captureScreen(device, 'container_grid');
  await device.goOffline();
  await captureScreen(device, 'container_offline');
});

test('item and editor', async ({ openDevice }) => {
  const device = await openDevice(DEMO_EMAIL);
  await device.open('Coins');
  await device.open('France');
  await openItem(device, '20 Francs Rooster');
  await captureScreen(device, 'item');
  await device.tap('Edit item');
  await captureScreen(device, 'item_editor');
  await scrollDown(device);
  await captureScreen(device, 'item_editor_end');
  await device.tap('Open calendar for Acquired');
  await captureScreen(device, 'item_editor_calendar');
  await device.tap('Done');
  await getInput(device, 'Name').fill('');
  await getInput(device, 'Value').fill('about 11');
  await getInput(device, 'Grade').fill('fine');
  await device.tap('Save');
  await captureScreen(device, 'item_editor_invalid');
});

test('search and restock list', async ({ openDevice }) => {
  const device = await openDevice(DEMO_EMAIL);
  await device.open('Coins');
  await device.tap('Search');
  await captureScreen(device, 'search_start');
  await searchFor(device, 'franc');
  await captureScreen(device, 'search_results');
  await searchFor(device, 'mint');
  await getChip(device, 'silver').click();
  await captureScreen(device, 'search_filtered');
  await searchFor(device, 'doubloon');
  await captureScreen(device, 'search_empty');
  await device.tap('Back');
  await chooseFromMenu(device, 'Restock');
  await captureScreen(device, 'restock');
});

test('empty states', async ({ account, openDevice }) => {
  await account.createCollection();
  const device = await openDevice(account.email);
  await device.open('Coins');
  await captureScreen(device, 'container_empty');
  await chooseFromMenu(device, 'Restock');
  await captureScreen(device, 'restock_empty');
  await device.tap('Back');
  await openNewItemEditor(device);
  await captureScreen(device, 'item_editor_new');
  await device.launch(`/c/${randomUUID()}`);
  await device.getText('Collection not available').waitFor();
  await captureScreen(device, 'container_unavailable');
});

test('long names for a public viewer', async ({ account, server, openDevice }) => {
  const name =
    'Commemorative Maria Theresa thaler restrike from the Vienna mint, in its original presentation case';
  const owner = await ApiAccount.create(server);
  const { id } = await owner.createCollection({ name: name.slice(0, 80), color: 'plum' });
  const field = await owner.createField(id, { label: name.slice(0, 40), showInList: true });
  await owner.createContainer(id, { name: 'Austria' });
  await owner.createContainer(id, { name: 'Zweibrücken-Birkenfeld and the Electoral Palatinate' });
  await owner.createItem(id, {
    name,
    qtyHeld: 12_000,
    qtyWanted: 250_000,
    fieldValues: { [field.id]: name },
  });
  await owner.request('PUT', `/collections/${id}/publication`, {
    isPublic: true,
    publicFieldIds: [field.id],
  });
  const device = await openDevice(account.email);
  await device.launch(`/c/${id}`);
  await getItemRow(device, name).waitFor();
  await captureScreen(device, 'container_read_only');
  await openItem(device, name);
  await captureScreen(device, 'item_read_only');
});
