import { expect } from '@playwright/test';

import { getInput } from './catalogue';
import type { Device } from './device';

/** Opens an entry of the collection's menu, from Home. */
export async function openCollectionMenuEntry(device: Device, entry: string): Promise<void> {
  await device.open('Coins');
  await device.tap('More');
  await device.tap(entry);
}

/** Renames the item whose screen is open. */
export async function renameOpenItem(device: Device, name: string): Promise<void> {
  await device.tap('Edit item');
  await getInput(device, 'Name').fill(name);
  await device.tap('Save');
  await expect(device.page.getByRole('heading', { name, exact: true })).toBeVisible();
}
