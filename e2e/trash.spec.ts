import { chooseFromMenu, expectServerItems } from './support/catalogue';
import { expect, test } from './support/fixtures';
import { createCoins, deleteContainer, deleteItem } from './support/tools';

test('restores a container with its contents while offline', async ({ account, openDevice }) => {
  const { collection, france } = await createCoins(account);
  await deleteContainer(account, france);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await chooseFromMenu(device, 'Trash');
  await expect(device.getText('2 items · From Coins')).toBeVisible();
  await device.goOffline();

  await device.tap('Restore France');

  await expect(device.getText('The trash is empty')).toBeVisible();
  await device.goOnline();
  await expectServerItems(account, collection, [
    { name: '10 Centimes', containerId: france.id },
    { name: '10 Pesos' },
    { name: '20 Francs Rooster', containerId: france.id },
  ]);
});

test('shows a deletion from another device at once', async ({ account, openDevice }) => {
  const { rooster } = await createCoins(account);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await chooseFromMenu(device, 'Trash');
  await expect(device.getText('The trash is empty')).toBeVisible();

  await deleteItem(account, rooster);

  await expect(device.page.getByTestId('trash-row')).toContainText(
    /20 Francs Rooster.*From France.*30\sdays\sleft/,
  );
});
