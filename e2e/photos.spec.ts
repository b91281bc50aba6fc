import type { ApiAccount } from '../test/support/api_account';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { addPhotos, denyCamera, expectImageLoaded, readServerItems } from './support/media';

async function createCoin(account: ApiAccount): Promise<{ readPhotoIds(): Promise<string[]> }> {
  const { id } = await account.createCollection({ name: 'Coins' });
  await account.createItem(id, { name: '5 Francs' });
  return {
    readPhotoIds: async () =>
      (await readServerItems(account, id)).flatMap((item) => item.photos.map((photo) => photo.id)),
  };
}

async function openCoin(device: Device): Promise<void> {
  await device.open('Coins');
  await device.open('5 Francs');
}

test('a photo taken offline survives a restart and reaches a second device', async ({
  account,
  openDevice,
}) => {
  await createCoin(account);
  const device = await openDevice(account.email);
  await openCoin(device);
  await device.goOffline();

  await addPhotos(device, 1);
  await device.launch();
  await openCoin(device);
  await expectImageLoaded(device.getButton('View photo 1 of 1'));
  await device.goOnline();

  const secondDevice = await openDevice(account.email);
  await openCoin(secondDevice);
  await expectImageLoaded(secondDevice.getButton('View photo 1 of 1'));
});

test('shows a thumbnail offline that was never on screen', async ({ account, openDevice }) => {
  const { readPhotoIds } = await createCoin(account);
  const firstDevice = await openDevice(account.email);
  await openCoin(firstDevice);
  await addPhotos(firstDevice, 2);
  await expect.poll(readPhotoIds).toHaveLength(2);
  const [, photoId] = await readPhotoIds();
  const device = await openDevice(account.email);
  await expect
    .poll(() => device.page.evaluate(async (id) => Boolean(await caches.match(`/${id}`)), photoId))
    .toBe(true);

  await device.goOffline();
  await device.launch();
  await openCoin(device);

  await expectImageLoaded(device.getButton('View photo 2 of 2'));
});

test('chooses another cover and removes a photo', async ({ account, openDevice }) => {
  const { readPhotoIds } = await createCoin(account);
  const device = await openDevice(account.email);
  await openCoin(device);
  await addPhotos(device, 3);
  await expect.poll(readPhotoIds).toHaveLength(3);
  const [firstId, , thirdId] = await readPhotoIds();

  await device.tap('Edit item');
  await device.tap('Edit photo 2 of 3');
  await device.tap('Remove photo');
  await device.tap('Edit photo 2 of 2');
  await device.tap('Use as cover');
  await device.tap('Save');

  await expect.poll(readPhotoIds).toEqual([thirdId, firstId]);
});

test('warns after three failed retries, and uploads on Retry', async ({ account, openDevice }) => {
  const { readPhotoIds } = await createCoin(account);
  const device = await openDevice(account.email);
  let attemptCount = 0;
  await device.page.route('**/photos', (route) => {
    attemptCount += 1;
    return route.abort();
  });
  await openCoin(device);

  await addPhotos(device, 1);
  await expect(device.getText('A photo was not uploaded')).toBeVisible();
  expect(attemptCount).toBe(4);
  await device.page.unroute('**/photos');
  await device.tap('Retry');

  await expect.poll(readPhotoIds).toHaveLength(1);
  await expect(device.getText('A photo was not uploaded')).toBeHidden();
});

test('picks from the library for a new item while the camera is denied', async ({
  account,
  openDevice,
}) => {
  const { readPhotoIds } = await createCoin(account);
  const device = await openDevice(account.email);
  await denyCamera(device);
  await device.open('Coins');
  await device.tap('Add');
  await device.tap(/^Add item/);
  await device.page.getByRole('textbox', { name: 'Name' }).fill('2 Francs');
  await device.tap('Camera');
  await expect(device.getButton('Open settings')).toBeVisible();
  await device.tap('Continue without the camera');

  const buffer = await device.page.screenshot();
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.tap('Library');
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  await expectImageLoaded(device.getButton('Edit photo 1 of 1'));
  await device.tap('Save');

  await expect.poll(readPhotoIds).toHaveLength(1);
});

test('pages through photos in the full-screen viewer', async ({ account, openDevice }) => {
  await createCoin(account);
  const device = await openDevice(account.email);
  await openCoin(device);
  await addPhotos(device, 2);

  await device.tap('View photo 1 of 2');
  await device.tap('Next photo');

  await expect(device.getText('2 of 2')).toBeVisible();
  await expect(device.page.getByLabel('Photo 2 of 5 Francs')).toBeInViewport({ ratio: 0.9 });
});
