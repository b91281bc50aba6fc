import { expect, test } from '../support/fixtures';
import { CODES, denyCamera, openScanner, scanCode, takePhotos } from '../support/media';
import { captureScreen } from '../support/screenshots';

const LONG_NAME = 'Evening Sessions, Volume 2: the complete recordings from the harbour ballroom';

test('scan', async ({ account, openDevice }) => {
  const { id } = await account.createCollection({
    name: 'Records',
    icon: 'record',
    color: 'terracotta',
  });
  const shelf = await account.createContainer(id, { name: 'Jazz' });
  await account.createItem(id, { name: LONG_NAME, containerId: shelf.id, barcode: CODES.record });
  await account.createField(id, { label: 'Condition', mandatory: true });
  const device = await openDevice(account.email);
  await device.open('Records');

  await openScanner(device);
  await captureScreen(device, 'scan');
  await scanCode(device, CODES.record);
  await captureScreen(device, 'scan_already_owned');
  await device.page.route('**/lookup/*', (route) =>
    route.fulfill({ status: 503, json: { code: 'sources_unavailable', message: '' } }),
  );
  await device.tap('Add as a new item');
  await captureScreen(device, 'scan_sources_unavailable');
  await device.page.unroute('**/lookup/*');
  await device.getButton('Dismiss').click({ position: { x: 10, y: 10 } });

  await device.tap('Type a barcode');
  await expect(device.page.getByLabel('Barcode number')).toBeFocused();
  await device.page.getByLabel('Barcode number').fill('050000463917');
  await device.tap('Continue');
  await captureScreen(device, 'scan_manual_entry_error');
  await device.getButton('Dismiss').click({ position: { x: 10, y: 10 } });

  await device.page.getByRole('radio', { name: 'Continuous' }).click();
  for (const code of [CODES.unknown, CODES.record, CODES.cola, CODES.book])
    await scanCode(device, code);
  await expect(device.getText('The Salt Road')).toBeVisible();
  await captureScreen(device, 'scan_continuous');
  await device.tap(/^Review/);
  await captureScreen(device, 'scan_review');
  await device.tap('Back');
  await device.tap('Close');
  await device.tap('Discard');

  await device.goOffline();
  await openScanner(device);
  await scanCode(device, CODES.cola);
  await captureScreen(device, 'scan_offline');
  await device.getButton('Dismiss').click({ position: { x: 10, y: 10 } });
  await device.tap('Close');
  await denyCamera(device);
  await openScanner(device);
  await captureScreen(device, 'scan_permission_denied');
});

test('photos and labels', async ({ account, openDevice }) => {
  const { id } = await account.createCollection({ name: 'Medals', icon: 'coin', color: 'sage' });
  const cabinet = await account.createContainer(id, { name: 'Walnut cabinet' });
  for (const name of ['Drawer 1', 'Drawer 2', LONG_NAME]) {
    await account.createContainer(id, { name, parentId: cabinet.id });
  }
  await account.createItem(id, { name: 'Regatta medal' });
  const device = await openDevice(account.email);
  await device.open('Medals');

  await device.tap('More');
  await device.tap('Labels');
  await captureScreen(device, 'labels');
  await device.tap('Back');

  await device.open('Regatta medal');
  await device.tap('Edit item');
  await takePhotos(device, 3);
  await captureScreen(device, 'camera');
  await device.tap('Turn square crop on');
  await captureScreen(device, 'camera_square');
  await device.tap('Done');
  await captureScreen(device, 'photo_strip');
  await device.tap('Edit photo 2 of 3');
  await captureScreen(device, 'photo_actions');
  await device.tap('Use as cover');
  await device.page.route('**/photos', (route) =>
    route.fulfill({ status: 403, json: { code: 'forbidden', message: '' } }),
  );
  await device.tap('Save');
  await expect(device.getText('3 photos were not uploaded')).toBeVisible();
  await captureScreen(device, 'photo_upload_failed');
  await device.tap('View photo 1 of 3');
  await captureScreen(device, 'photo_viewer');
  await device.launch();
  await device.tap(/^Sync status/);
  await captureScreen(device, 'sync_unsent_photos');
});
