import { chooseFromMenu, getChip, readPrintedHtml } from './support/catalogue';
import { expect, test } from './support/fixtures';
import { createCoins } from './support/tools';

test('prints every item by container, with totals, offline', async ({
  account,
  openDevice,
  page,
}) => {
  await createCoins(account);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await expect(device.getText('France')).toBeVisible();
  await device.goOffline();

  await chooseFromMenu(device, 'Report');
  await device.tap('Print');

  await page.setContent(await readPrintedHtml(device));
  await expect(page.getByRole('row')).toHaveText([
    /Item\s*Held\s*Value\s*Value × held/,
    'France',
    /10 Centimes\s*3\s*3.50 €\s*10.50 €/,
    /20 Francs Rooster\s*1\s*412.50 €\s*412.50 €/,
    'Mexico',
    /10 Pesos\s*1\s*84.00 €\s*84.00 €/,
    /Total\s*5\s*507.00 €/,
  ]);
});

test('saves a PDF of one container with the chosen columns', async ({
  account,
  openDevice,
  page,
}) => {
  await createCoins(account);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await device.open('Mexico');

  await chooseFromMenu(device, 'Report');
  await getChip(device, 'Column Value').click();
  await device.tap('Save as PDF');

  await page.setContent(await readPrintedHtml(device));
  await expect(page.getByRole('row')).toHaveText([
    /Item\s*Held\s*$/,
    'Mexico',
    /10 Pesos\s*1\s*$/,
    /Total\s*1\s*$/,
  ]);
  const fileName = await device.page.evaluate(() => window.vitrineFakes.printer.jobs[0]?.fileName);
  expect(fileName).toMatch(/^Mexico inventory \d{4}-\d\d-\d\d\.pdf$/);
});
