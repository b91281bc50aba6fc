import { expect, type Locator } from '@playwright/test';

import type { Collection, Item } from '@domain/model';

import type { ApiAccount } from '../../test/support/api_account';
import type { Device } from './device';

const LONG_PRESS_DURATION_MS = 700;

export function getItemNames({ page }: Device): Locator {
  return page.getByTestId('item-name').filter({ visible: true });
}

/** Compares by position on screen, since a recycling list does not keep its elements in order. */
export async function expectItemOrder(device: Device, expected: string[]): Promise<void> {
  const readNames = (): Promise<(string | null)[]> =>
    getItemNames(device).evaluateAll((elements) =>
      elements
        .map((element) => ({ name: element.textContent, box: element.getBoundingClientRect() }))
        .sort((first, second) => first.box.y - second.box.y || first.box.x - second.box.x)
        .map(({ name }) => name),
    );
  await expect.poll(readNames).toEqual(expected);
}

export function getContainerNames({ page }: Device): Locator {
  return page.getByTestId('container-name').filter({ visible: true });
}

export function getItemRow({ page }: Device, name: string): Locator {
  return page
    .getByTestId('item-row')
    .filter({ visible: true, has: page.getByText(name, { exact: true }) });
}

export function getInput({ page }: Device, label: string): Locator {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getChip({ page }: Device, label: string): Locator {
  return page.getByRole('checkbox', { name: label, exact: true });
}

export async function chooseSegment({ page }: Device, label: string): Promise<void> {
  await page.getByRole('radio', { name: label, exact: true }).click();
}

export async function openItem(device: Device, name: string): Promise<void> {
  await getItemRow(device, name).getByRole('button').first().click();
}

export async function openItemEditor(device: Device, name: string): Promise<void> {
  await openItem(device, name);
  await device.tap('Edit item');
}

export async function openNewItemEditor(device: Device): Promise<void> {
  await device.tap('Add');
  await device.page.getByRole('dialog').getByRole('button', { name: 'Add item' }).click();
}

/** Opens a menu's entry, or a row of the container picker, by the start of its name. */
export async function tapInSheet({ page }: Device, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
}

export async function chooseFromMenu(device: Device, label: string): Promise<void> {
  await device.tap('More');
  await tapInSheet(device, label);
}

export async function sortBy(device: Device, label: string): Promise<void> {
  await device.tap(/^Sort by/);
  await tapInSheet(device, label);
}

export async function searchFor({ page }: Device, text: string): Promise<void> {
  await page.getByRole('searchbox').fill(text);
}

export async function pressLong(target: Locator): Promise<void> {
  await target.click({ delay: LONG_PRESS_DURATION_MS });
}

/** Restarts the app and opens a collection from Home. */
export async function restartInCollection(device: Device, name: string): Promise<void> {
  await device.launch();
  await device.open(name);
}

/** The HTML of the most recent print job. */
export async function readPrintedHtml({ page }: Device): Promise<string> {
  const job = await page.waitForFunction(() => window.vitrineFakes.printer.jobs.at(-1)?.html);
  return String(await job.jsonValue());
}

/** Creates the items in order, so that their user-defined order is that of `items`. */
export async function createItems(
  account: ApiAccount,
  collection: Collection,
  items: Partial<Item>[],
): Promise<void> {
  for (const item of items) await account.createItem(collection.id, item);
}

/** The server's items outside the trash, in name order. */
export async function readServerItems(
  account: ApiAccount,
  collection: Collection,
): Promise<Item[]> {
  const route = `/collections/${collection.id}/search?query=`;
  return (await account.request<{ items: Item[] }>('GET', route)).items;
}

export async function expectServerItems(
  account: ApiAccount,
  collection: Collection,
  expected: Partial<Item>[],
): Promise<void> {
  await expect.poll(() => readServerItems(account, collection)).toMatchObject(expected);
}
