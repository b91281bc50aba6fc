import type { Collection, Field } from '@domain/model';

import type { ApiAccount } from '../test/support/api_account';
import {
  expectItemOrder,
  expectServerItems,
  getInput,
  getItemRow,
  openItemEditor,
  openNewItemEditor,
  readServerItems,
} from './support/catalogue';
import type { Device } from './support/device';
import { expect, test } from './support/fixtures';

const VALUE_FIELD = { label: 'Value', type: 'number', format: '0.00 €', showInList: true } as const;

async function createCoinsWithField(
  account: ApiAccount,
  properties: Partial<Field>,
): Promise<{ collection: Collection; field: Field }> {
  const collection = await account.createCollection();
  return { collection, field: await account.createField(collection.id, properties) };
}

async function startNewItem(device: Device): Promise<void> {
  await device.open('Coins');
  await openNewItemEditor(device);
  await getInput(device, 'Name').fill('5 Francs');
}

test('acceptance 2: mandatory field', async ({ account, openDevice }) => {
  const { collection } = await createCoinsWithField(account, { ...VALUE_FIELD, mandatory: true });
  const device = await openDevice(account.email);
  await startNewItem(device);

  await device.tap('Save');

  await expect(device.getText('Required')).toBeVisible();
  await expect(getInput(device, 'Value')).toBeFocused();
  expect(await readServerItems(account, collection)).toEqual([]);
});

test('acceptance 3: number format', async ({ account, openDevice }) => {
  await createCoinsWithField(account, VALUE_FIELD);
  const device = await openDevice(account.email);
  await startNewItem(device);

  await getInput(device, 'Value').fill('3.5');
  await device.tap('Save');

  await expect(getItemRow(device, '5 Francs')).toContainText('3.50 €');
});

test('accepts 0 in a mandatory field', async ({ account, openDevice }) => {
  const { collection, field } = await createCoinsWithField(account, {
    ...VALUE_FIELD,
    mandatory: true,
  });
  const device = await openDevice(account.email);
  await startNewItem(device);

  await getInput(device, 'Value').fill('0');
  await device.tap('Save');

  await expectServerItems(account, collection, [{ fieldValues: { [field.id]: 0 } }]);
});

test('parses a number in the device locale', async ({ account, openDevice }) => {
  const { collection, field } = await createCoinsWithField(account, VALUE_FIELD);
  const device = await openDevice(account.email, { locale: 'de-DE' });
  await startNewItem(device);

  await getInput(device, 'Value').fill('1.234,50');
  await device.tap('Save');

  await expectServerItems(account, collection, [{ fieldValues: { [field.id]: 1234.5 } }]);
});

test('keeps text that is not a number beside its error', async ({ account, openDevice }) => {
  await createCoinsWithField(account, VALUE_FIELD);
  const device = await openDevice(account.email);
  await startNewItem(device);

  await getInput(device, 'Value').fill('about 3');
  await device.tap('Save');

  await expect(device.getText(/^Enter a number/)).toBeVisible();
  await expect(getInput(device, 'Value')).toHaveValue('about 3');
});

test('keeps 0.0015 through an unrelated edit', async ({ account, openDevice }) => {
  const { collection, field } = await createCoinsWithField(account, VALUE_FIELD);
  const fieldValues = { [field.id]: 0.0015 };
  await account.createItem(collection.id, { name: 'Centime', fieldValues });
  const device = await openDevice(account.email);
  await device.open('Coins');
  await openItemEditor(device, 'Centime');

  await getInput(device, 'Description').fill('Worn');
  await device.tap('Save');

  await expectServerItems(account, collection, [{ description: 'Worn', fieldValues }]);
});

for (const timezoneId of ['America/Los_Angeles', 'Australia/Sydney']) {
  test(`stores a typed date of 1850 in ${timezoneId}`, async ({ account, openDevice }) => {
    const { collection, field } = await createCoinsWithField(account, {
      label: 'Minted',
      type: 'date',
    });
    const device = await openDevice(account.email, { timezoneId });
    await startNewItem(device);

    await getInput(device, 'Minted').fill('01/02/1850');
    await device.tap('Save');

    await expectServerItems(account, collection, [{ fieldValues: { [field.id]: '1850-01-02' } }]);
  });

  test(`picks a day from the calendar in ${timezoneId}`, async ({ account, openDevice }) => {
    await createCoinsWithField(account, { label: 'Minted', type: 'date' });
    const device = await openDevice(account.email, { timezoneId });
    await startNewItem(device);
    await getInput(device, 'Minted').fill('01/02/2025');

    await device.tap('Open calendar for Minted');
    await device.page.getByTestId('react-native-paper-dates-day-2025-0-15').click();
    await device.tap('Done');

    await expect(getInput(device, 'Minted')).toHaveValue('01/15/2025');
  });
}

test('completes a tag and saves one that was only typed', async ({ account, openDevice }) => {
  const collection = await account.createCollection();
  await account.createItem(collection.id, { name: 'Thaler', tags: ['silver'] });
  const device = await openDevice(account.email);
  await startNewItem(device);

  await getInput(device, 'Tags').fill('sil');
  await device.tap('Use silver');
  await getInput(device, 'Tags').fill('rare');
  await device.tap('Save');

  await expectServerItems(account, collection, [{ tags: ['silver', 'rare'] }, { name: 'Thaler' }]);
});

test('suggests the values that a text field already has', async ({ account, openDevice }) => {
  const { collection, field } = await createCoinsWithField(account, { label: 'Mint' });
  await account.createItem(collection.id, { name: 'Thaler', fieldValues: { [field.id]: 'Wien' } });
  const device = await openDevice(account.email);
  await startNewItem(device);

  await getInput(device, 'Mint').fill('wi');
  await device.tap('Use Wien');

  await expect(getInput(device, 'Mint')).toHaveValue('Wien');
});

test('starts a blank item after "Save and add another"', async ({ account, openDevice }) => {
  await account.createCollection();
  const device = await openDevice(account.email);
  await startNewItem(device);

  await device.tap('Save and add another');
  await expect(getInput(device, 'Name')).toHaveValue('');
  await getInput(device, 'Name').fill('10 Francs');
  await device.tap('Save');

  await expectItemOrder(device, ['5 Francs', '10 Francs']);
});

test('asks before leaving an edited form', async ({ account, openDevice }) => {
  await account.createCollection();
  const device = await openDevice(account.email);
  await startNewItem(device);

  await device.tap('Close');
  await device.tap('Keep editing');

  await expect(getInput(device, 'Name')).toHaveValue('5 Francs');
});
