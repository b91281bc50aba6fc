import type { Locator } from '@playwright/test';

import type { Item } from '@domain/model';

import type { ApiAccount } from '../../test/support/api_account';
import type { Device } from './device';
import { expect } from './fixtures';

/** The development server's barcode sources know these, except `unknown`. */
export const CODES = {
  cola: '050000463916',
  book: '9780306406157',
  record: '5012345678900',
  withBrokenImage: '036000291452',
  unknown: '4006381333931',
};

/** Opens the scanner from the container on screen. */
export async function openScanner(device: Device): Promise<void> {
  await device.tap('Add');
  await device.tap(/^Scan/);
}

/** Shows `value` to the camera, once the scanner runs. */
export async function scanCode({ page }: Device, value: string): Promise<void> {
  await page.waitForFunction(() => window.vitrineFakes.camera.isScanning());
  await page.evaluate((code) => window.vitrineFakes.camera.scanCode(code), value);
}

export async function denyCamera({ page }: Device): Promise<void> {
  await page.evaluate(() => {
    window.vitrineFakes.camera.permission = 'denied';
  });
}

/** In the editor of an item without photos. Leaves the camera open. */
export async function takePhotos(device: Device, photoCount: number): Promise<void> {
  await device.tap('Camera');
  for (let takenCount = 1; takenCount <= photoCount; takenCount += 1) {
    await device.tap('Take photo');
    await expect(device.getText(`${takenCount} of 10 photos`)).toBeVisible();
  }
}

/** From the item's screen, adds photos and saves. */
export async function addPhotos(device: Device, photoCount: number): Promise<void> {
  await device.tap('Edit item');
  await takePhotos(device, photoCount);
  await device.tap('Done');
  await device.tap('Save');
  await expect(device.getButton(`View photo 1 of ${photoCount}`)).toBeVisible();
}

export async function expectImageLoaded(parent: Locator): Promise<void> {
  const image = parent.locator('img').first();
  await expect
    .poll(() => image.evaluate((element: HTMLImageElement) => element.naturalWidth))
    .toBeGreaterThan(0);
}

export async function readServerItems(account: ApiAccount, collectionId: string): Promise<Item[]> {
  const route = `/collections/${collectionId}/changes`;
  return (await account.request<{ items: Item[] }>('GET', route)).items;
}
