import { chooseFromMenu, getItemNames } from './support/catalogue';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';
import { createCoins, toggleSwitch } from './support/tools';

let device: Device;

test.beforeEach(async ({ account, openDevice }) => {
  await createCoins(account);
  device = await openDevice(account.email);
  await device.open('Coins');
  await expect(device.getText('France')).toBeVisible();
  await device.goOffline();
});

test('totals a number field in its format, with and without the quantity', async () => {
  await chooseFromMenu(device, 'Statistics');
  await expect(device.page.getByTestId('field-total')).toHaveText('507.00 €');

  await toggleSwitch(device, 'Multiply by quantity held');

  await expect(device.page.getByTestId('field-total')).toHaveText('500.00 €');
});

test('covers only the container from which it was opened', async () => {
  await device.open('France');

  await chooseFromMenu(device, 'Statistics');

  await expect(device.page.getByTestId('field-total')).toHaveText('423.00 €');
});

const BARS = [
  { chart: 'container', label: /^France, 2 items/, names: ['10 Centimes', '20 Francs Rooster'] },
  { chart: 'tag', label: /^gold, 2 items/, names: ['10 Pesos', '20 Francs Rooster'] },
  { chart: 'field value', label: /^84.00 €, 1 item/, names: ['10 Pesos'] },
  {
    chart: 'date added',
    label: /\d{4}, 3 items/,
    names: ['10 Centimes', '10 Pesos', '20 Francs Rooster'],
  },
];

for (const { chart, label, names } of BARS) {
  test(`a bar of the ${chart} chart opens its items`, async () => {
    await chooseFromMenu(device, 'Statistics');
    await device.page.getByTestId('field-total').waitFor();

    await device.tap(label);

    await expect(getItemNames(device)).toHaveText(names);
  });
}
