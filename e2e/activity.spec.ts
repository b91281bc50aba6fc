import { chooseFromMenu, openItem } from './support/catalogue';
import { expect, test } from './support/fixtures';
import { createCoins } from './support/tools';

test('an item’s history shows who changed what', async ({ account, openDevice }) => {
  const { rooster, valueFieldId } = await createCoins(account);
  await account.request('PATCH', `/items/${rooster.id}`, {
    version: rooster.version,
    fieldValues: { [valueFieldId]: 430 },
  });
  const device = await openDevice(account.email);
  await device.open('Coins');
  await device.open('France');
  await openItem(device, rooster.name);

  await device.tap('History');

  await expect(device.page.getByTestId('activity-row')).toContainText([
    'You edited 20 Francs RoosterValue: 412.50 € → 430.00 €',
    'You added 20 Francs Rooster',
  ]);
});

test('the activity list gains a change from another device', async ({ account, openDevice }) => {
  const { collection } = await createCoins(account);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await chooseFromMenu(device, 'Activity');
  await expect(device.getText('You added 10 Pesos')).toBeVisible();

  await account.createItem(collection.id, { name: 'Thaler' });

  await expect(device.getText('You added Thaler')).toBeVisible();
});

test('the activity list waits for a connection', async ({ account, openDevice }) => {
  await createCoins(account);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await device.goOffline();
  await chooseFromMenu(device, 'Activity');
  await expect(device.getText('History needs a connection')).toBeVisible();

  await device.goOnline();

  await expect(device.getText('You added 10 Pesos')).toBeVisible();
});
