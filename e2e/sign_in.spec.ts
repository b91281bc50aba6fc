import { createEmailAddress } from '../test/support/api_account';
import { getInput } from './support/catalogue';
import { expect, test } from './support/fixtures';

test('explains a malformed address beside the input', async ({ openDevice }) => {
  const device = await openDevice();

  await getInput(device, 'E-mail address').fill('sam.example.com');
  await device.tap('Send me a code');

  await expect(device.getText('Enter an address like you@example.com')).toBeVisible();
});

test('refuses a wrong code, and accepts a resent one', async ({ openDevice, server }) => {
  const email = createEmailAddress();
  const device = await openDevice();
  await getInput(device, 'E-mail address').fill(email);
  await device.tap('Send me a code');
  const codeInput = getInput(device, 'Sign-in code');
  await codeInput.waitFor();

  await codeInput.fill((await server.readSignInCode(email)) === '000000' ? '111111' : '000000');
  await expect(device.getText(/^That code is wrong or has expired/)).toBeVisible();
  await device.tap('Send a new code');
  await expect(device.getText(/^We sent a new code/)).toBeVisible();
  await codeInput.fill(await server.readSignInCode(email));

  await expect(device.getText('Create your first collection')).toBeVisible();
});

test('offers a retry while the server is unreachable', async ({ openDevice }) => {
  const device = await openDevice();
  await getInput(device, 'E-mail address').fill(createEmailAddress());
  await device.goOffline();

  await device.tap('Send me a code');
  await expect(device.getText(/^Can’t reach the server/)).toBeVisible();
  await device.goOnline();
  await device.tap('Try again');

  await expect(getInput(device, 'Sign-in code')).toBeVisible();
});

test('opens a launch link after signing in', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  const item = await account.createItem(collection.id, { name: 'Rooster' });
  const device = await openDevice();

  await device.launch(`/c/${collection.id}/items/${item.id}`);
  await device.signIn(account.email);

  await expect(device.page.getByRole('heading', { name: 'Rooster' })).toBeVisible();
});

test('stays signed out after a restart', async ({ account, openDevice }) => {
  const device = await openDevice(account.email);

  await device.page.getByRole('tab', { name: 'Settings' }).click();
  await device.tap('Sign out');
  await device.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await getInput(device, 'E-mail address').waitFor();
  await device.launch();

  await expect(getInput(device, 'E-mail address')).toBeVisible();
});

test('greets the user by a changed display name', async ({ account, openDevice }) => {
  const device = await openDevice(account.email);

  await device.page.getByRole('tab', { name: 'Settings' }).click();
  await device.tap(/^Change your name/);
  await getInput(device, 'Display name').fill('Sam Rivers');
  await device.tap('Save');

  await expect(device.getText('Hello, Sam').last()).toBeVisible();
  expect(await account.request('GET', '/me')).toMatchObject({ displayName: 'Sam Rivers' });
});
