import { chooseFromMenu, readPrintedHtml, searchFor, tapInSheet } from '../support/catalogue';
import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';
import { captureScreen, DEMO_EMAIL, LONG_NAME } from '../support/screenshots';
import { createCoins, deleteContainer, deleteItem, toggleSwitch } from '../support/tools';

test.use({ isSeeded: true });

async function captureFromMenu(device: Device, label: string, name: string): Promise<void> {
  await chooseFromMenu(device, label);
  await captureScreen(device, name);
  await device.tap('Back');
}

test('tools on the demo collections', async ({ openDevice, page }) => {
  const device = await openDevice(DEMO_EMAIL);
  await device.tap('Search all collections');
  await captureScreen(device, 'global_search_start');
  await searchFor(device, 'blue');
  await captureScreen(device, 'global_search_results');
  await searchFor(device, 'doubloon');
  await captureScreen(device, 'global_search_no_match');
  await device.tap('Back');

  await device.open('Coins');
  await chooseFromMenu(device, 'Statistics');
  await captureScreen(device, 'statistics');
  await device.getText('By tag').scrollIntoViewIfNeeded();
  await captureScreen(device, 'statistics_fields');

  await device.tap('Create a report');
  await toggleSwitch(device, 'Thumbnails');
  await toggleSwitch(device, 'Descriptions');
  await captureScreen(device, 'report');
  await device.tap('Save as PDF');
  await page.setContent(await readPrintedHtml(device));
  await page.pdf({ path: test.info().outputPath('report.pdf'), format: 'A4' });
  await device.tap('Back');
  await device.tap('Back');

  await chooseFromMenu(device, 'Tags');
  await captureScreen(device, 'tags');
  await device.open('gold');
  await captureScreen(device, 'tags_menu');
  await tapInSheet(device, 'Merge into another tag');
  await captureScreen(device, 'tags_merge');
});

test('trash and activity', async ({ account, openDevice }) => {
  const { collection, france, rooster, valueFieldId } = await createCoins(account);
  const patch = { qtyHeld: 2, tags: ['gold'], fieldValues: { [valueFieldId]: 430 } };
  await account.request('PATCH', `/items/${rooster.id}`, { version: rooster.version, ...patch });
  await deleteItem(account, await account.createItem(collection.id, { name: LONG_NAME }));
  await deleteContainer(account, france);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await captureFromMenu(device, 'Trash', 'trash');

  await device.page.route(
    '**/activity*',
    (route) => route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Failed.' } }),
    { times: 1 },
  );
  await chooseFromMenu(device, 'Activity');
  await expect(device.getButton('Try again')).toBeVisible();
  await captureScreen(device, 'activity_error');
  await device.tap('Try again');
  await captureScreen(device, 'activity');
});

test('tools on an empty collection', async ({ account, openDevice }) => {
  await account.createCollection({ name: LONG_NAME });
  const device = await openDevice(account.email);
  await device.open(LONG_NAME);
  await captureFromMenu(device, 'Statistics', 'statistics_empty');
  await captureFromMenu(device, 'Report', 'report_empty');
  await captureFromMenu(device, 'Tags', 'tags_empty');
  await captureFromMenu(device, 'Trash', 'trash_empty');
  await device.goOffline();
  await captureFromMenu(device, 'Activity', 'activity_offline');
});
