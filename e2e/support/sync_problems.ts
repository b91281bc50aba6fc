/** Each function leads a device through the steps that end in one kind of sync problem. */

import { expect } from '@playwright/test';

import type { Item } from '@domain/model';

import { ApiAccount } from '../../test/support/api_account';
import { loseWrites } from '../../test/support/database_restore';
import { queryDatabase } from '../../test/support/postgres';
import type { ServerProcess } from '../../test/support/server_process';
import type { Device } from './device';
import { chooseFromMenu, getInput, tapInSheet } from './catalogue';
import { renameOpenItem } from './editors';

export interface Scenario {
  server: ServerProcess;
  account: ApiAccount;
  openDevice: (email: string) => Promise<Device>;
}

export interface EditedItem {
  device: Device;
  item: Item;
}

/** Leaves the device offline on the item's screen, with a rename to "Gold Rooster" in its queue. */
async function renameOffline(device: Device, item: Item): Promise<EditedItem> {
  await device.launch(`/c/${item.collectionId}/items/${item.id}`);
  await expect(device.getButton('Edit item')).toBeVisible();
  await device.goOffline();
  await renameOpenItem(device, 'Gold Rooster');
  return { device, item };
}

export async function queueRename({ account, openDevice }: Scenario): Promise<EditedItem> {
  const collection = await account.createCollection();
  const item = await account.createItem(collection.id, { name: 'Rooster' });
  return renameOffline(await openDevice(account.email), item);
}

export async function causeConflict(scenario: Scenario): Promise<EditedItem> {
  const { device, item } = await queueRename(scenario);
  await scenario.account.request('PATCH', `/items/${item.id}`, {
    version: item.version,
    name: '20 Francs',
    description: 'Clean edge',
  });
  await device.goOnline();
  await expect(device.getText('Item changed by another user')).toBeVisible();
  return { device, item };
}

export async function causeForbiddenChange(scenario: Scenario): Promise<EditedItem> {
  const { server, account: owner, openDevice } = scenario;
  const member = await ApiAccount.create(server);
  const collection = await owner.createCollection();
  const item = await owner.createItem(collection.id, { name: 'Rooster' });
  await owner.request('POST', `/collections/${collection.id}/invites`, { email: member.email });
  await member.request('GET', '/collections');
  const memberRoute = `/collections/${collection.id}/members/${member.userId}`;
  await owner.request('PATCH', memberRoute, { role: 'WRITE' });

  const { device } = await renameOffline(await openDevice(member.email), item);
  await owner.request('PATCH', memberRoute, { role: 'READ' });
  await device.goOnline();
  await expect(device.getText('Your change was not saved')).toBeVisible();
  return { device, item };
}

/** The queued rename lacks a value for the mandatory field "Grade", added meanwhile. */
export async function causeRejection(scenario: Scenario): Promise<EditedItem> {
  const { device, item } = await queueRename(scenario);
  await scenario.account.createField(item.collectionId, { label: 'Grade', mandatory: true });
  await device.goOnline();
  await device.tap('1 change needs your attention.');
  return { device, item };
}

export async function causeContainerChange({ account, openDevice }: Scenario): Promise<EditedItem> {
  const collection = await account.createCollection();
  const container = await account.createContainer(collection.id, { name: 'France' });
  await account.createItem(collection.id, { name: 'Sower', containerId: container.id });
  const device = await openDevice(account.email);
  await device.open('Coins');
  await device.open('France');
  await device.goOffline();
  await device.tap('More');
  await device.tap('Delete container');
  await device.tap('Delete');
  await expect(device.getText('Offline. 1 change will sync later.')).toBeVisible();

  const item = await account.createItem(collection.id, {
    name: 'Rooster',
    containerId: container.id,
  });
  await device.goOnline();
  await expect(device.getText('Still delete “France”?')).toBeVisible();
  return { device, item };
}

/** Two items are moved to "France" offline, while "Rooster" is edited elsewhere. */
export async function causeBulkConflict({ account, openDevice }: Scenario): Promise<EditedItem> {
  const collection = await account.createCollection();
  await account.createContainer(collection.id, { name: 'France' });
  await account.createItem(collection.id, { name: 'Sower' });
  const item = await account.createItem(collection.id, { name: 'Rooster' });
  const device = await openDevice(account.email);
  await device.getButton(/^Coins 2 items/).click();
  await device.goOffline();
  await chooseFromMenu(device, 'Select items');
  await device.tap('Select all');
  await device.tap('Move');
  await tapInSheet(device, 'France');
  await tapInSheet(device, 'Move here');
  await expect(device.getText('Offline. 1 change will sync later.')).toBeVisible();

  await account.request('PATCH', `/items/${item.id}`, { version: item.version, qtyHeld: 2 });
  await device.goOnline();
  await expect(device.getText('Items changed by another user')).toBeVisible();
  return { device, item };
}

/** Ends on the Sync screen, after a restore of the server has lost the item "Rooster". */
export async function causeServerRestore(scenario: Scenario): Promise<{ device: Device }> {
  const { server, account, openDevice } = scenario;
  const collection = await account.createCollection();
  const device = await openDevice(account.email);
  await loseWrites(server, async () => {
    await account.createItem(collection.id, { name: 'Rooster' });
    await device.launch();
    await expect(device.getButton(/^Coins 1 item/)).toBeVisible();
  });
  await device.launch();
  await device.tap(/^Your sign-in has expired/);
  await signInAgain(device, scenario);
  await device.tap('1 change needs your attention.');
  return { device };
}

export async function expireSignIn(scenario: Scenario): Promise<EditedItem> {
  const { server, account } = scenario;
  const { device, item } = await queueRename(scenario);
  // The account's own session is the oldest, and stays for the test's requests.
  await queryDatabase(
    server.databaseUrl,
    `DELETE FROM sessions WHERE user_id = '${account.userId}' AND created_at >
       (SELECT min(created_at) FROM sessions WHERE user_id = '${account.userId}')`,
  );
  await device.goOnline();
  await device.tap('Your sign-in has expired. Sign in again to send 1 change.');
  return { device, item };
}

/** Completes the "Sign in again" screen. */
export async function signInAgain(device: Device, { server, account }: Scenario): Promise<void> {
  await device.tap('Send me a code');
  const codeInput = getInput(device, 'Sign-in code');
  await codeInput.waitFor();
  await codeInput.fill(await server.readSignInCode(account.email));
  await expect(codeInput).toBeHidden();
}

export async function readServerItems(account: ApiAccount, collectionId: string): Promise<Item[]> {
  const route = `/collections/${collectionId}/changes`;
  return (await account.request<{ items: Item[] }>('GET', route)).items;
}
