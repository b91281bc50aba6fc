import { getInput } from '../support/catalogue';
import { openCollectionMenuEntry } from '../support/editors';
import { expect, test } from '../support/fixtures';
import { captureScreen, DEMO_EMAIL, LONG_NAME } from '../support/screenshots';

test.use({ isSeeded: true });

const COVER_PHOTO_COUNT = 9;

test('sign-in and an empty account', async ({ account, openDevice, server }) => {
  const device = await openDevice();
  await getInput(device, 'E-mail address').fill(account.email);
  await captureScreen(device, 'sign_in');
  await device.goOffline();
  await device.tap('Send me a code');
  await captureScreen(device, 'sign_in_unreachable');
  await device.goOnline();
  await device.tap('Try again');
  await getInput(device, 'Sign-in code').fill('123');
  await device.tap('Sign in');
  await captureScreen(device, 'sign_in_code');
  await getInput(device, 'Sign-in code').fill(await server.readSignInCode(account.email));

  await device.getText('Create your first collection').waitFor();
  await captureScreen(device, 'home_empty');
  await device.tap('Start from the Records template');
  await captureScreen(device, 'collection_editor_template');
  await device.page.getByRole('switch', { name: 'Public' }).scrollIntoViewIfNeeded();
  await captureScreen(device, 'collection_editor_template_end');
  await getInput(device, 'Name').fill('');
  await device.tap('Save');
  await device.tap('Close');
  await captureScreen(device, 'collection_editor_discard');
  await device.tap('Discard');
  await device.page.getByRole('tab', { name: 'Shared with me' }).click();
  await captureScreen(device, 'shared_empty');
});

test('collections without photos or fields', async ({ account, openDevice }) => {
  await account.createCollection({ icon: 'coin' });
  await account.createCollection({ name: LONG_NAME, color: 'plum', icon: 'gem' });
  await account.createCollection({ name: 'Wine', color: 'terracotta', icon: 'wine' });
  const device = await openDevice(account.email);
  await device.getButton(/^Wine 0 items/).waitFor();
  await device.goOffline();
  await captureScreen(device, 'home_offline_long_name');
  await openCollectionMenuEntry(device, 'Fields');
  await captureScreen(device, 'field_editor_empty');
  await device.tap('Add field');
  await device.tap('Save field');
  await captureScreen(device, 'field_editor_new');
});

test('the demo account', async ({ openDevice }) => {
  const device = await openDevice(DEMO_EMAIL);
  await device.getButton('Sync status: Synced').waitFor();
  await expect(device.page.locator('img')).toHaveCount(COVER_PHOTO_COUNT);
  await captureScreen(device, 'home');
  await device.page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(device, 'settings');
  await device.tap(/^Change your name/);
  await captureScreen(device, 'settings_name');
  await device.tap('Cancel');
  await device.page.getByRole('tab', { name: 'My collections' }).click();
  await openCollectionMenuEntry(device, 'Edit collection');
  await captureScreen(device, 'collection_editor');
  await device.tap('Delete collection');
  await captureScreen(device, 'collection_deletion');
  await device.tap('Cancel');
  await device.open('Fields');
  await captureScreen(device, 'field_editor');
  await device.open('Value');
  await captureScreen(device, 'field_editor_open');
});
