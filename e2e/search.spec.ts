import {
  createItems,
  getChip,
  getItemNames,
  getItemRow,
  readPrintedHtml,
  searchFor,
  tapInSheet,
} from './support/catalogue';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

async function openSearch(device: Device): Promise<void> {
  await device.open('Coins');
  await device.tap('Search');
}

test('acceptance 7: tag filter', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  await createItems(account, collection, [
    { name: 'Both', tags: ['silver', 'rare'] },
    { name: 'Only silver', tags: ['silver'] },
    { name: 'Only rare', tags: ['rare'] },
  ]);
  const device = await openDevice(account.email);
  await openSearch(device);

  await getChip(device, 'silver').click();
  await getChip(device, 'rare').click();

  await expect(getItemNames(device)).toHaveText(['Both']);
});

test('highlights an accented match while offline', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  await createItems(account, collection, [{ name: 'Étagère blanche' }, { name: 'Thaler' }]);
  const device = await openDevice(account.email);
  await device.open('Coins');
  await expect(getItemNames(device)).toHaveCount(2);
  await device.goOffline();
  await device.tap('Search');

  await searchFor(device, 'etagere');

  await expect(getItemNames(device)).toHaveText(['Étagère blanche']);
  await expect(device.page.getByTestId('search-match')).toHaveText('Étagère');
});

test('shows the path, list fields, quantity and snippet', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  const year = await account.createField(collection.id, {
    label: 'Year',
    type: 'number',
    showInList: true,
  });
  const france = await account.createContainer(collection.id, { name: 'France' });
  await account.createItem(collection.id, {
    name: '50 Centimes',
    description: 'Late Cérès head',
    containerId: france.id,
    qtyHeld: 3,
    fieldValues: { [year.id]: 1871 },
  });
  const device = await openDevice(account.email);
  await openSearch(device);

  await searchFor(device, 'ceres');

  await expect(getItemRow(device, '50 Centimes')).toContainText(
    /Year\s1871.*France · 3\sheld.*Late Cérès head/,
  );
});

test('limits the search to a container and its descendants', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  const france = await account.createContainer(collection.id, { name: 'France' });
  const republic = await account.createContainer(collection.id, {
    name: 'Republic',
    parentId: france.id,
  });
  await createItems(account, collection, [
    { name: 'French franc', containerId: republic.id },
    { name: 'Swiss franc' },
  ]);
  const device = await openDevice(account.email);
  await openSearch(device);
  await searchFor(device, 'franc');

  await device.tap('Search in: Everywhere');
  await tapInSheet(device, 'France');
  await device.tap('Search here');

  await expect(getItemNames(device)).toHaveText(['French franc']);
});

test('notes the cap of 500 results', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  await createItems(
    account,
    collection,
    Array.from({ length: 501 }, () => ({ name: 'Centime' })),
  );
  const device = await openDevice(account.email);
  await openSearch(device);

  await searchFor(device, 'centime');

  await expect(device.getText(/^Only the first 500 matches/)).toBeVisible();
});

test('prints the results', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  await createItems(account, collection, [{ name: 'Thaler <1780>' }, { name: 'Ducat' }]);
  const device = await openDevice(account.email);
  await openSearch(device);
  await searchFor(device, 'thaler');
  await expect(getItemNames(device)).toHaveCount(1);

  await device.tap('Print');

  const html = await readPrintedHtml(device);
  expect(html).toContain('Thaler &lt;1780&gt;');
  expect(html).not.toContain('Ducat');
});
