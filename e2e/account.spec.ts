import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { addVirtualAuthenticator, confirmDialog, createMember, openTab } from './support/sharing';

async function addPasskey(device: Device): Promise<void> {
  await addVirtualAuthenticator(device.page);
  await openTab(device, 'Settings');
  await device.tap('Passkeys');
  await device.tap('Add a passkey');
  await expect(device.getButton('Remove Browser')).toBeVisible();
}

async function signOutFromPasskeys(device: Device): Promise<void> {
  await device.tap('Back');
  await device.tap('Sign out');
  await confirmDialog(device, 'Sign out');
}

test('a passkey signs the user in', async ({ account, openDevice }) => {
  await account.createCollection({ name: 'Medals' });
  const device = await openDevice(account.email);
  await addPasskey(device);
  await signOutFromPasskeys(device);

  await device.tap('Sign in with a passkey');

  await expect(device.getText('Medals')).toBeVisible();
});

test('a second passkey on the same device is explained', async ({ account, openDevice }) => {
  const device = await openDevice(account.email);
  await addPasskey(device);

  await device.tap('Add a passkey');

  await expect(device.getText('This device already has a passkey for your account.')).toBeVisible();
});

test('a removed passkey no longer signs in', async ({ account, openDevice }) => {
  const device = await openDevice(account.email);
  await addPasskey(device);
  await device.tap('Remove Browser');
  await confirmDialog(device, 'Remove');
  await expect(device.getText('Sign in without a code')).toBeVisible();
  await signOutFromPasskeys(device);

  await device.tap('Sign in with a passkey');

  await expect(device.getText(/^That passkey was removed/)).toBeVisible();
});

test('deleting an account names its collections and members, then removes them', async ({
  server,
  account,
  openDevice,
}) => {
  const { id } = await account.createCollection({ name: 'Medals' });
  const { email } = await createMember(server, account, id, 'WRITE');
  const [owner, member] = await Promise.all([openDevice(account.email), openDevice(email)]);
  await openTab(member, 'Shared with me');
  await expect(member.getText('Medals')).toBeVisible();
  await openTab(owner, 'Settings');
  await owner.tap('Delete account');
  await expect(owner.getText('Medals')).toBeVisible();
  await expect(owner.getText(new RegExp(email))).toBeVisible();

  await owner.tap('Delete my account');
  await confirmDialog(owner, 'Delete for good');

  await expect(member.getText('Nothing shared with you yet')).toBeVisible();
  await owner.signIn(account.email);
  await expect(owner.getText('Create your first collection')).toBeVisible();
});
