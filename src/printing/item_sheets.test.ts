import type { LocatedItem } from '@/database/queries/container_paths';
import { readFields } from '@/database/queries/fields';
import { readRestockItems } from '@/database/queries/restock';
import { DEFAULT_SEPARATORS } from '@domain/numbers';

import { COLLECTION_ID, createDeviceWith } from '../../test/support/stored_collection';
import {
  buildRestockSheet,
  buildRestockText,
  buildSearchSheet,
  type PrintContext,
} from './item_sheets';

async function loadSower(fieldIds: string[]): Promise<[LocatedItem[], PrintContext]> {
  const { database } = await createDeviceWith({
    fields: fieldIds.map((id) => ({ id, type: 'number' })),
    containers: [{ name: 'France' }],
    items: [
      {
        name: 'Sower',
        containerId: 'France',
        qtyHeld: 2,
        qtyWanted: 7,
        fieldValues: { Year: 1916 },
      },
    ],
  });
  const context: PrintContext = {
    collectionName: 'Coins',
    fields: await readFields(database.reader, COLLECTION_ID),
    separators: DEFAULT_SEPARATORS,
    formatNumber: String,
    formatCount: (count, noun) => `${count} ${noun}`,
  };
  return [await readRestockItems(database.reader, COLLECTION_ID), context];
}

function getTableText(markup: string): string {
  return markup
    .slice(markup.indexOf('<table>'))
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .trim();
}

describe('buildSearchSheet', () => {
  it('lists the path, the show-in-list fields and the quantity held', async () => {
    const [items, context] = await loadSower(['Year']);

    const markup = buildSearchSheet({ items, criteria: [] }, context);

    expect(getTableText(markup)).toBe('Item Year Held Sower France 1916 2');
  });

  it('moves the fields below the name when there are too many for columns', async () => {
    const [items, context] = await loadSower(['Year', 'B', 'C', 'D', 'E']);

    const markup = buildSearchSheet({ items, criteria: [] }, context);

    expect(getTableText(markup)).toBe('Item Held Sower France · Year 1916 2');
  });
});

describe('buildRestockSheet', () => {
  it('lists the shortfall under the heading of its container', async () => {
    const markup = buildRestockSheet(...(await loadSower(['Year'])));

    expect(getTableText(markup)).toBe('Item Year Held Wanted Need France Sower 1916 2 7 5');
  });
});

describe('buildRestockText', () => {
  it('includes the show-in-list fields', async () => {
    const text = buildRestockText(...(await loadSower(['Year'])));

    expect(text).toBe('Coins: restock list\n\nFrance\n- 5 × Sower (Year 1916)');
  });
});
