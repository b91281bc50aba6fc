import type { Locator } from '@playwright/test';

import type { Device } from './device';

async function getCenter(locator: Locator): Promise<{ x: number; y: number }> {
  const box = await locator.boundingBox();
  if (!box) throw new Error('The drag handle is not visible.');
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drags the row named `name` of a reorderable list onto the row named `targetName`. */
export async function dragRow(device: Device, name: string, targetName: string): Promise<void> {
  const { mouse } = device.page;
  const handle = device.getButton(`Reorder ${name}`);
  await handle.hover();
  const target = await getCenter(device.getButton(`Reorder ${targetName}`));
  await mouse.down();
  await device.page.getByTestId('lifted-row').waitFor();
  await mouse.move(target.x, target.y, { steps: 40 });
  await mouse.up();
}
