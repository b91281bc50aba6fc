import type { Field } from '@domain/model';

import type { Device } from './support/device';
import { chooseSegment, getInput } from './support/catalogue';
import { openCollectionMenuEntry } from './support/editors';
import { expect, test as base } from './support/fixtures';
import { dragRow } from './support/reordering';

interface FieldEditorFixture {
  /** On the field editor of a collection whose items have the string values "1907" and "Fine". */
  device: Device;
  readFields: () => Promise<Field[]>;
}

const test = base.extend<{ editor: FieldEditorFixture }>({
  editor: async ({ account, openDevice }, provide) => {
    const { id } = await account.createCollection();
    const year = await account.createField(id, { label: 'Year' });
    const grade = await account.createField(id, { label: 'Grade' });
    const fieldValues = { [year.id]: '1907', [grade.id]: 'Fine' };
    await account.createItem(id, { name: 'Rooster', fieldValues });
    await account.createItem(id, { name: 'Sower', fieldValues });
    const device = await openDevice(account.email);
    await device.getButton(/^Coins 2 items/).waitFor();
    await openCollectionMenuEntry(device, 'Fields');

    async function readFields(): Promise<Field[]> {
      const feed = await account.request<{ fields: Field[] }>('GET', `/collections/${id}/changes`);
      return feed.fields.sort((first, second) => first.position - second.position);
    }
    await provide({ device, readFields });
  },
});

test('adds a field with a format and flags', async ({ editor: { device, readFields } }) => {
  await device.tap('Add field');
  await getInput(device, 'Label').fill('Value');
  await chooseSegment(device, 'Number');
  await getInput(device, 'Format').fill('0.00 €');
  await expect(device.getText('1234.50 €')).toBeVisible();
  await device.page.getByRole('switch', { name: 'Mandatory' }).click();
  await device.tap('Save field');

  await expect
    .poll(async () => (await readFields())[2])
    .toMatchObject({ label: 'Value', type: 'number', format: '0.00 €', mandatory: true });
});

test('refuses a format without a placeholder', async ({ editor: { device } }) => {
  await device.open('Year');
  await getInput(device, 'Format').fill('AD');
  await device.tap('Save field');

  await expect(device.getText(/^Show where the value goes/)).toBeVisible();
});

test('changes the type when every value converts', async ({ editor: { device, readFields } }) => {
  await device.open('Year');
  await chooseSegment(device, 'Number');
  await device.tap('Save field');

  await expect(device.getButton(/^Year Number/)).toBeVisible();
  expect(await readFields()).toMatchObject([{ type: 'number' }, { type: 'string' }]);
});

test('refuses a type change with the count of blocking items', async ({ editor: { device } }) => {
  await device.open('Grade');
  await chooseSegment(device, 'Number');
  await device.tap('Save field');

  await expect(device.getText(/^2 items have a value that isn’t a number/)).toBeVisible();
});

test('explains that a type change needs a connection', async ({ editor: { device } }) => {
  await device.goOffline();

  await device.open('Year');
  await chooseSegment(device, 'Number');
  await device.tap('Save field');

  await expect(device.getText(/^Changing the type needs a connection/)).toBeVisible();
});

test('deletes a field after naming the lost values', async ({ editor: { device, readFields } }) => {
  await device.open('Grade');
  await device.tap('Delete field');
  await expect(device.getText(/^2 values will be lost/)).toBeVisible();
  await device.tap('Delete');

  await expect.poll(readFields).toMatchObject([{ label: 'Year' }]);
});

test('reorders fields by dragging', async ({ editor: { device, readFields } }) => {
  await dragRow(device, 'Grade', 'Year');

  await expect.poll(readFields).toMatchObject([{ label: 'Grade' }, { label: 'Year' }]);
});
