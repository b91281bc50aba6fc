import { expect, test } from './support/fixtures';
import {
  CODES,
  denyCamera,
  expectImageLoaded,
  openScanner,
  readServerItems,
  scanCode,
} from './support/media';

test('acceptance 11: barcode scan', async ({ account, openDevice }) => {
  await account.createCollection({ name: 'Pantry' });
  const device = await openDevice(account.email);
  await device.open('Pantry');

  await openScanner(device);
  await scanCode(device, CODES.cola);
  await expect(device.page.getByRole('textbox', { name: 'Name' })).toHaveValue('Cola 330 ml');
  await expectImageLoaded(device.getButton('Edit photo 1 of 1'));
  await device.tap('Save');
  await expectImageLoaded(device.getButton(/^Cola 330 ml/));

  await openScanner(device);
  await scanCode(device, CODES.unknown);
  await expect(device.getText('No details found')).toBeVisible();
  for (const name of ['Description', 'Barcode']) {
    await expect(device.page.getByRole('textbox', { name })).toHaveValue(CODES.unknown);
  }
});

test('acceptance 12: camera permission', async ({ account, openDevice }) => {
  await account.createCollection({ name: 'Pantry' });
  const device = await openDevice(account.email);
  await denyCamera(device);
  await device.open('Pantry');

  await openScanner(device);

  await expect(device.getText('Camera access is off')).toBeVisible();
  await device.tap('Open settings');
  expect(await device.page.evaluate(() => window.vitrineFakes.system.settingsOpenCount)).toBe(1);
});

test('recognises an owned book offline and adds one more', async ({ account, openDevice }) => {
  const { id } = await account.createCollection({ name: 'Books' });
  const shelf = await account.createContainer(id, { name: 'Shelf 3' });
  await account.createItem(id, { name: 'Atlas', containerId: shelf.id, barcode: '0060929871' });
  const device = await openDevice(account.email);
  await device.open('Books');
  await expect(device.getButton(/^Shelf 3/)).toContainText('1 item');
  await device.goOffline();

  await openScanner(device);
  await scanCode(device, '9780060929879');
  await expect(device.getText('You already have this')).toBeVisible();
  await expect(device.getText(/^Shelf 3 · 1\sheld$/)).toBeVisible();
  await device.tap('Add one more');
  await device.goOnline();

  await expect.poll(() => readServerItems(account, id)).toMatchObject([{ qtyHeld: 2 }]);
});

test('saves a continuous scan in one step', async ({ account, openDevice }) => {
  const { id } = await account.createCollection({ name: 'Shelf' });
  await account.createItem(id, { name: 'Owned record', barcode: CODES.record });
  const device = await openDevice(account.email);
  await device.open('Shelf');
  await expect(device.getText('Owned record')).toBeVisible();

  await openScanner(device);
  await device.page.getByRole('radio', { name: 'Continuous' }).click();
  for (const code of [CODES.book, CODES.record, CODES.unknown]) await scanCode(device, code);
  await device.tap('Review 3 items');
  await expect(device.getText('The Salt Road')).toBeVisible();
  await device.tap('Save 3 items');

  await expect
    .poll(async () =>
      (await readServerItems(account, id)).map((item) => `${item.name} ×${item.qtyHeld}`).sort(),
    )
    .toEqual([`${CODES.unknown} ×1`, 'Owned record ×2', 'The Salt Road ×1']);
});

test('shows a placeholder for a product image that fails', async ({ account, openDevice }) => {
  await account.createCollection({ name: 'Pantry' });
  const device = await openDevice(account.email);
  await device.open('Pantry');

  await openScanner(device);
  await scanCode(device, CODES.withBrokenImage);

  await expect(device.page.getByLabel('Photo unavailable')).toBeVisible();
});

test('searches every collection for a code scanned from Home', async ({ account, openDevice }) => {
  const { id } = await account.createCollection({ name: 'Records' });
  await account.createItem(id, { name: 'Night Ferry', barcode: CODES.record });
  const device = await openDevice(account.email);
  await expect(device.getButton(/^Records/)).toBeVisible();

  await device.tap(/^Scan/);
  await scanCode(device, CODES.record);

  await expect(device.getText('Night Ferry')).toBeVisible();
});

test('opens a container by scanning its printed label', async ({ account, openDevice }) => {
  const { id } = await account.createCollection({ name: 'Coins' });
  const drawer = await account.createContainer(id, { name: 'Drawer 2' });
  await account.createItem(id, { name: '5 Francs', containerId: drawer.id });
  const device = await openDevice(account.email);
  await device.open('Coins');

  await device.tap('More');
  await device.tap('Labels');
  await device.tap('Print 1 label');
  const sheet = await device.page.waitForFunction(() => window.vitrineFakes.printer.jobs[0]?.html);
  const labelUrl = /data-url="([^"]+)"/.exec(String(await sheet.jsonValue()))?.[1];
  await device.tap('Back');
  await openScanner(device);
  await scanCode(device, String(labelUrl));

  await expect(device.getText('5 Francs')).toBeVisible();
});

test('keeps an unsaved continuous scan across a restart', async ({ account, openDevice }) => {
  await account.createCollection({ name: 'Shelf' });
  const device = await openDevice(account.email);
  await device.open('Shelf');
  await openScanner(device);
  await device.page.getByRole('radio', { name: 'Continuous' }).click();
  await scanCode(device, CODES.book);
  await expect(device.getText('The Salt Road')).toBeVisible();

  await device.launch();
  await device.open('Shelf');
  await openScanner(device);

  await expect(device.getButton('Review 1 item')).toBeVisible();
});
