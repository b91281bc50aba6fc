import { randomUUID } from 'node:crypto';

import { ApiAccount, createEmailAddress } from '../../test/support/api_account';
import { chooseFromMenu, getInput, searchFor, tapInSheet } from '../support/catalogue';
import type { Device } from '../support/device';
import { expect, test } from '../support/fixtures';
import { captureScreen, DEMO_EMAIL, LONG_NAME } from '../support/screenshots';
import {
  addVirtualAuthenticator,
  confirmDialog,
  createMember,
  openTab,
  readInvitePath,
} from '../support/sharing';

test.use({ isSeeded: true });

async function captureWhenVisible(
  device: Device,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await expect(device.getText(text).first()).toBeVisible();
  await captureScreen(device, name);
}

test('members and publishing', async ({ openDevice }) => {
  const device = await openDevice(DEMO_EMAIL);
  await device.open('Coins');
  await chooseFromMenu(device, 'Members');
  await captureWhenVisible(device, 'Robin', 'members');
  await device.open('Alex');
  await captureScreen(device, 'members_role_sheet');
  await tapInSheet(device, 'Write');
  await getInput(device, 'Invite by e-mail').fill('kim');
  await device.tap('Invite');
  await captureWhenVisible(device, /^Enter an address/, 'members_invalid_address');
  await device.tap('Back');

  await chooseFromMenu(device, 'Publish');
  await captureWhenVisible(device, 'What a stranger sees', 'publish');
  await device.open('France');
  await device.open('Republic');
  await captureScreen(device, 'publish_items');
  await device.getText(/^By publishing/).scrollIntoViewIfNeeded();
  await captureScreen(device, 'publish_fields');
  await device.tap('Back');
  await device.tap('Back');

  await device.open('Alpine stamps');
  await chooseFromMenu(device, 'Publishing');
  await captureWhenVisible(device, 'This collection is public', 'publish_public');
  await device.goOffline();
  await captureScreen(device, 'publish_offline');
  await device.tap('Back');
  await chooseFromMenu(device, 'Members');
  await captureScreen(device, 'members_offline');
});

test('public collections', async ({ account, openDevice }) => {
  const device = await openDevice(account.email);
  await device.page.route('**/public-collections*', (route) =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message: 'Failed.' } }),
  );
  await openTab(device, 'Public');
  await captureWhenVisible(device, 'Something went wrong', 'public_error');
  await device.page.unrouteAll();
  await device.tap('Try again');
  await captureWhenVisible(device, 'Film cameras', 'public');
  await searchFor(device, 'zeppelin');
  await captureWhenVisible(device, 'No matches', 'public_no_matches');
  await searchFor(device, '');
  await device.open('Alpine stamps');
  await device.tap('Back');

  await device.open('Film cameras');
  await device.tap('More');
  await captureScreen(device, 'public_menu');
  await tapInSheet(device, 'Report abuse');
  await captureScreen(device, 'public_report');
  await tapInSheet(device, 'Spam or a scam');
  await device.tap('Send report');
  await chooseFromMenu(device, 'Hide this collector');
  await captureScreen(device, 'public_hide_owner');
  await confirmDialog(device, 'Hide');
  await openTab(device, 'Settings');
  await device.tap('Hidden collectors');
  await captureWhenVisible(device, 'Robin', 'hidden_owners');
  await device.tap('Unhide');
  await captureWhenVisible(device, 'Nobody is hidden', 'hidden_owners_empty');
  await device.tap('Back');

  await openTab(device, 'Public');
  await device.goOffline();
  await captureWhenVisible(device, 'Saved on this phone', 'public_offline');
});

test('account', async ({ server, account, openDevice }) => {
  const { id } = await account.createCollection({ name: LONG_NAME, icon: 'coin' });
  await account.createCollection({ name: 'Stamps', color: 'blue', icon: 'stamp' });
  const longEmail = `maximiliana.featherstonehaugh.${createEmailAddress()}`;
  const member = await createMember(server, account, id, 'READ', longEmail);
  await member.request('PATCH', '/me', {
    displayName: 'Maximiliana Featherstonehaugh-Cholmondeley',
  });
  await createMember(server, member, (await member.createCollection()).id, 'READ', account.email);
  const device = await openDevice(account.email);

  await device.open(LONG_NAME);
  await chooseFromMenu(device, 'Members');
  await captureWhenVisible(device, /^Maximiliana/, 'members_long_names');
  await device.launch();
  await openTab(device, 'Shared with me');
  await device.open('Coins');
  await chooseFromMenu(device, 'Members');
  await captureWhenVisible(device, 'Leave collection', 'members_read_only');

  await device.launch();
  await openTab(device, 'Settings');
  await device.page.evaluate(() => (window.vitrineFakes.push.promptResult = 'denied'));
  await device.page.getByRole('switch', { name: 'Notifications' }).click();
  await captureWhenVisible(device, 'Open settings', 'settings_notifications_denied');
  await addVirtualAuthenticator(device.page);
  await device.tap('Passkeys');
  await captureWhenVisible(device, 'Sign in without a code', 'passkeys_empty');
  await device.tap('Add a passkey');
  await captureWhenVisible(device, 'Browser', 'passkeys');
  await device.tap('Back');
  await device.tap('Delete account');
  await captureWhenVisible(device, 'Your profile', 'delete_account');
});

test('invitations', async ({ server, account, openDevice }) => {
  const owner = await ApiAccount.create(server);
  const email = createEmailAddress();
  await owner.request('POST', `/collections/${(await owner.createCollection()).id}/invites`, {
    email,
  });
  const device = await openDevice(account.email);

  await device.launch(await readInvitePath(server, email));
  await captureWhenVisible(device, 'Sent to another address', 'invite_other_address');
  await device.launch(`/invites/${randomUUID()}`);
  await captureWhenVisible(device, 'This invitation has ended', 'invite_ended');
});
