import { type CollectionContent, createDeviceWith } from '../../../test/support/stored_collection';
import { countBlockingItems, countFieldValues, readValueSuggestions } from './field_values';

function createContent(values: string[]): CollectionContent {
  return {
    fields: [{ id: 'mint', type: 'string' }],
    items: values.map((mint, index) => ({ name: `Franc ${index}`, fieldValues: { mint } })),
  };
}

describe('field values', () => {
  it('counts the values that a field deletion would lose', async () => {
    const { database } = await createDeviceWith(createContent(['Paris', 'Lyon']));

    expect(await countFieldValues(database.reader, 'mint')).toBe(2);
  });

  it('counts the items that block a type change, across batches', async () => {
    const values = ['Paris', ...Array<string>(2500).fill('12'), 'Lyon'];
    const { database } = await createDeviceWith(createContent(values));

    expect(await countBlockingItems(database.reader, 'mint', 'number')).toBe(2);
  });

  it('suggests values that start with the text first, then the most used', async () => {
    const values = ['Bern', 'Bern', 'Bern', 'Erfurt', 'Érd', 'Érd', 'Lyon'];
    const { database } = await createDeviceWith(createContent(values));

    expect(await readValueSuggestions(database.reader, 'mint', 'er')).toEqual([
      'Érd',
      'Erfurt',
      'Bern',
    ]);
  });

  it('suggests the most used values for an empty input', async () => {
    const { database } = await createDeviceWith(createContent(['Bern', 'Lyon', 'Lyon']));

    expect(await readValueSuggestions(database.reader, 'mint', '')).toEqual(['Lyon', 'Bern']);
  });
});
