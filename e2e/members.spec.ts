import { createEmailAddress } from '../test/support/api_account';
import { chooseFromMenu, getInput, openItem, tapInSheet } from './support/catalogue';
import { expect, test } from './support/fixtures';
import { confirmDialog, createMember, openTab, readInvitePath } from './support/sharing';

test('acceptance 8: invite and upgrade', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  await account.createItem(collection.id, { name: '5 Francs' });
  const email = createEmailAddress();
  const owner = await openDevice(account.email);
  await owner.open('Coins');
  await chooseFromMenu(owner, 'Members');
  await getInput(owner, 'Invite by e-mail').fill(email);
  await owner.tap('Invite');
  await expect(owner.getText('Pending invitations')).toBeVisible();

  const invitee = await openDevice(email);
  await openTab(invitee, 'Shared with me');
  await expect(invitee.getButton(/^Coins.*Read$/)).toBeVisible();
  await invitee.open('Coins');
  await openItem(invitee, '5 Francs');
  await expect(invitee.getText('Quantity held')).toBeVisible();
  await expect(invitee.getButton('Edit item')).toBeHidden();
  await invitee.tap('Back');
  await expect(invitee.getButton('Add')).toBeHidden();

  await owner.tap(new RegExp(`${email}.*Read`));
  await tapInSheet(owner, 'Write');

  await expect(invitee.getButton('Add')).toBeVisible();
  await openItem(invitee, '5 Francs');
  await expect(invitee.getButton('Edit item')).toBeVisible();
});

test('an invitation link opens the collection after sign-in', async ({
  server,
  account,
  openDevice,
}) => {
  const { id } = await account.createCollection();
  await account.createItem(id, { name: '5 Francs' });
  const email = createEmailAddress();
  await account.request('POST', `/collections/${id}/invites`, { email });
  const device = await openDevice();

  await device.launch(await readInvitePath(server, email));
  await device.signIn(email);

  await expect(device.getText('5 Francs')).toBeVisible();
});

test('a duplicate invite is refused beside the address', async ({ account, openDevice }) => {
  const { id } = await account.createCollection();
  const email = createEmailAddress();
  await account.request('POST', `/collections/${id}/invites`, { email });
  const device = await openDevice(account.email);
  await device.open('Coins');
  await chooseFromMenu(device, 'Members');

  await getInput(device, 'Invite by e-mail').fill(email);
  await device.tap('Invite');

  await expect(device.getText('This address already has an invitation.')).toBeVisible();
});

test('the link of a revoked invite says that it has ended', async ({
  server,
  account,
  openDevice,
}) => {
  const { id } = await account.createCollection();
  const email = createEmailAddress();
  await account.request('POST', `/collections/${id}/invites`, { email });
  const invitePath = await readInvitePath(server, email);
  const owner = await openDevice(account.email);
  await owner.open('Coins');
  await chooseFromMenu(owner, 'Members');
  await owner.tap(`Revoke the invitation to ${email}`);
  await confirmDialog(owner, 'Revoke');
  await expect(owner.getText('Pending invitations')).toBeHidden();

  const invitee = await openDevice(email);
  await invitee.launch(invitePath);

  await expect(invitee.getText('This invitation has ended')).toBeVisible();
});

test('a removed member loses the open collection', async ({ server, account, openDevice }) => {
  const { id } = await account.createCollection();
  const { email } = await createMember(server, account, id, 'WRITE');
  const [owner, member] = await Promise.all([openDevice(account.email), openDevice(email)]);
  await openTab(member, 'Shared with me');
  await member.open('Coins');
  await owner.open('Coins');
  await chooseFromMenu(owner, 'Members');

  await owner.tap(new RegExp(email));
  await tapInSheet(owner, 'Remove from collection');
  await confirmDialog(owner, 'Remove');

  await expect(member.getText('Collection not available')).toBeVisible();
});

test('a member leaves a collection', async ({ server, account, openDevice }) => {
  const { id } = await account.createCollection();
  const device = await openDevice((await createMember(server, account, id, 'READ')).email);
  await openTab(device, 'Shared with me');
  await device.open('Coins');

  await chooseFromMenu(device, 'Leave collection');
  await confirmDialog(device, 'Leave');

  await expect(device.getText('Nothing shared with you yet')).toBeVisible();
});

test('inviting is disabled offline', async ({ account, openDevice }) => {
  await account.createCollection();
  const device = await openDevice(account.email);
  await device.open('Coins');
  await device.goOffline();

  await chooseFromMenu(device, 'Members');

  await expect(device.getButton('Invite')).toBeDisabled();
});
