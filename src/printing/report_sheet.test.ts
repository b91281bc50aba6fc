import { readContainerDetails } from '@/database/queries/containers';
import { readFields } from '@/database/queries/fields';
import { DEFAULT_SEPARATORS } from '@domain/numbers';

import {
  COLLECTION_ID,
  type CollectionContent,
  createDeviceWith,
} from '../../test/support/stored_collection';
import { readReportTable, type ReportOptions, type ReportRequest } from './report_sheet';

const NO_OPTIONS: ReportOptions = {
  fieldIds: [],
  totalledFieldIds: [],
  isMultiplied: false,
  hasThumbnails: false,
  hasDescriptions: false,
  hasBarcodes: false,
};

async function readTable(content: CollectionContent, overrides: Partial<ReportRequest> = {}) {
  const { reader } = (await createDeviceWith(content)).database;
  const container = await readContainerDetails(reader, COLLECTION_ID);
  if (!container) throw new Error('The root container is missing.');
  return readReportTable(reader, {
    collectionName: 'Coins',
    container,
    fields: await readFields(reader, COLLECTION_ID),
    options: NO_OPTIONS,
    separators: DEFAULT_SEPARATORS,
    loadThumbnail: async (item) => `data:${item.name}`,
    onItem: () => undefined,
    ...overrides,
  });
}

describe('a report', () => {
  it('has every item, beyond the search limit and the batch size', async () => {
    const items = Array.from({ length: 2500 }, (_, index) => ({ name: `Franc ${index + 1}` }));

    const { sections } = await readTable({ items });

    expect(sections[0]?.rows.map(([name]) => name)).toEqual(items.map(({ name }) => name));
  });

  it('has the chosen extras', async () => {
    const items = [{ name: 'Franc', description: 'Worn', barcode: '96385074' }];
    const options = {
      ...NO_OPTIONS,
      hasThumbnails: true,
      hasDescriptions: true,
      hasBarcodes: true,
    };

    const { sections } = await readTable({ items }, { options });

    expect(sections[0]?.rows).toEqual([
      ['data:Franc', { text: 'Franc', detail: 'Worn' }, '96385074', '1'],
    ]);
  });

  it('totals a field without the quantity', async () => {
    const content: CollectionContent = {
      fields: [{ id: 'value', type: 'number', format: '$0.00' }],
      items: [{ name: 'Franc', qtyHeld: 3, fieldValues: { value: 1.5 } }, { name: 'Token' }],
    };
    const options = { ...NO_OPTIONS, fieldIds: ['value'], totalledFieldIds: ['value'] };

    expect((await readTable(content, { options })).totals).toEqual(['Total', '4', '$1.50']);
  });

  it('stops when the progress callback throws', async () => {
    const onItem = jest.fn(() => {
      throw new Error('Cancelled');
    });

    await expect(
      readTable({ items: [{ name: 'Franc' }, { name: 'Peso' }] }, { onItem }),
    ).rejects.toThrow('Cancelled');
    expect(onItem).toHaveBeenCalledTimes(1);
  });
});
