import { describe, expect, it } from 'vitest';
import type { ColumnRule } from '../../src/modules/imports/mapping/column_rule.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/test_user.ts';
import {
  finishImport,
  importTable,
  readContent,
  readItems,
  startImport,
  uploadTable,
} from './transfer_steps.ts';

const server = await startTestServer();
const user = await createUser(server);

async function proposeRule(header: string, ...cells: string[]): Promise<ColumnRule | undefined> {
  const lines = [`Name\t${header}`, ...cells.map((cell, index) => `Item ${index}\t${cell}`)];
  return (await uploadTable(user, lines.join('\n'))).columnMapping[1];
}

async function importQuantities(content: string): Promise<number[][]> {
  const { collectionId } = await importTable(server, user, content);
  return (await readItems(user, collectionId)).map(({ qtyHeld, qtyWanted }) => [
    qtyHeld,
    qtyWanted,
  ]);
}

describe('the proposed target', () => {
  it.each([
    ['Notes', 'Light wear', 'description'],
    ['QtyOwned', '2', 'quantityHeld'],
    ['Quantity', 'a few', 'field'],
    ['Trade Quantity', '2', 'field'],
    ['wishlist', '1', 'quantityWanted'],
    ['Keywords', 'gold, rare', 'tags'],
    ['Tags', 'long '.repeat(20), 'field'],
    ['ISBN13', '9780060929879', 'barcode'],
    ['img_url', 'https://example.com/a.jpg', 'imageUrl'],
    ['Cover', 'Hardback', 'field'],
    ['CollectionFolder', 'Jazz', 'container'],
    ['invlocation', 'Attic', 'container'],
    ['Box', 'yes', 'field'],
    ['Rating', '', 'skip'],
  ])('of %s holding "%s" is %s', async (header, cell, target) => {
    expect((await proposeRule(header, cell))?.target).toBe(target);
  });

  it("prefers the item's own name to the names of its folder and set", async () => {
    const { preview } = await uploadTable(
      user,
      'Folder Name,Set Name,Card Name\nBinder,Alpha,Lotus',
    );

    expect(preview.items).toMatchObject([{ name: 'Lotus', path: ['Binder'] }]);
  });
});

describe('the proposed field', () => {
  it.each([
    ['Catalogue number of the first pressing in its home country', ['CL 1355'], 'string', ''],
    ['Year', ['1850', '1990'], 'number', ''],
    ['Price', ['€0.04', '€12.50'], 'number', '€0.00'],
    ['Diameter', ['21 mm', '23.5 mm'], 'number', '{v} mm'],
    ['Pieces', ['NA', '12'], 'number', ''],
    ['Price', ['€5', '$5'], 'string', ''],
    ['Set', ['0012', '7140'], 'string', ''],
    ['Version', ['1.10', '1.1'], 'string', ''],
    ['Sugar', ['5,00', 'Unknown'], 'string', ''],
    ['Added', ['2024-04-28 13:26:17'], 'date', ''],
    ['Date added', ['45410', '45411'], 'date', ''],
    ['Mintage', ['45410', '45411'], 'number', ''],
  ])('for %s holding %j is a %s with the format "%s"', async (header, cells, fieldType, format) => {
    expect(await proposeRule(header, ...cells)).toMatchObject({ fieldType, format });
  });

  it('is searchable, and three are shown in lists', async () => {
    const content =
      'Title,id,Label,Artist,Year,Format\nA,1,4AD,Pixies,1988,LP\nB,2,XL,Adele,2011,CD';

    const { fields } = await readContent(
      user,
      (await importTable(server, user, content)).collectionId,
    );

    expect(fields.every(({ searchable }) => searchable)).toBe(true);
    expect(fields.filter(({ showInList }) => showInList).map(({ label }) => label)).toEqual([
      'Artist',
      'Year',
      'Format',
    ]);
  });
});

describe('an open question', () => {
  it.each([
    ['name_column_required', 'first,last\nJohn,Doe'],
    ['ambiguous_date', 'Name,Bought\nCoin,01/02/2018'],
    ['ambiguous_number', 'Name,Weight\nCoin,1.234'],
  ])('refuses the import as %s', async (code, content) => {
    const { id } = await uploadTable(user, content);

    const response = await user.request('POST', `/imports/${id}/commit`);

    expect(response.json()).toMatchObject({ code: 'import_refused', details: { note: { code } } });
  });

  it('is settled by one unambiguous date in the column', async () => {
    const { collectionId } = await importTable(
      server,
      user,
      'Name,Bought\nA,31/12/2018\nB,01/02/2018',
    );

    expect((await readItems(user, collectionId)).map(({ values }) => values.Bought)).toEqual([
      '2018-12-31',
      '2018-02-01',
    ]);
  });

  it("is settled by the user's answer", async () => {
    const { id, columnMapping } = await uploadTable(user, 'Name,Bought\nCoin,01/02/2018');

    await startImport(user, id, {
      columnMapping: columnMapping.map((rule) => ({ ...rule, dateOrder: 'monthFirst' })),
    });

    const { collectionId } = await finishImport(server, user, id);
    expect(await readItems(user, collectionId)).toMatchObject([
      { values: { Bought: '2018-01-02' } },
    ]);
  });
});

describe('quantities', () => {
  it('come from flags', async () => {
    expect(await importQuantities('Name,own,wishlist\nA,x,\nB,,1\nC,,0')).toEqual([
      [1, 0],
      [0, 1],
      [0, 0],
    ]);
  });

  it('come from a status, beside a count that was never kept up', async () => {
    const content = 'Title,Exclusive Shelf,Owned Copies\nA,read,0\nB,to-read,0';

    expect(await importQuantities(content)).toEqual([
      [1, 0],
      [0, 1],
    ]);
  });

  it('come from a sparse count where a flag says that the item is held', async () => {
    const content = 'objectname,numowned,own,quantity\nA,50000,1,\nB,9000,1,3\nC,200,0,1';

    expect(await importQuantities(content)).toEqual([
      [1, 0],
      [3, 0],
      [0, 0],
    ]);
  });

  it('count what the status says', async () => {
    expect(await importQuantities('Name,Status,Qty\nA,Owned,2\nB,Wishlist,3\nC,Sold,1')).toEqual([
      [2, 0],
      [0, 3],
      [0, 0],
    ]);
  });

  it.each([
    [
      'a count that is mostly 0',
      'Name,Status,Qty\nA,In stock,0\nB,Sold,0\nC,In stock,40',
      [
        [0, 0],
        [0, 0],
        [40, 0],
      ],
    ],
    [
      'owned copies',
      'Title,Shelf,Owned Copies\nA,to-read,2\nB,read,3',
      [
        [2, 0],
        [3, 0],
      ],
    ],
    [
      'a list of statuses',
      'Title,Collections\nA,"Wishlist, To read"\nB,"Your library, To read"',
      [
        [0, 1],
        [1, 0],
      ],
    ],
    ['a count beside a total with orders', 'Wine,TotalQuantity,Quantity\nA,8,6', [[6, 0]]],
  ])('follow %s', async (_, content, expected) => {
    expect(await importQuantities(content)).toEqual(expected);
  });

  it('are totalled in the preview', async () => {
    const { preview } = await uploadTable(user, 'Name,Quantity,Wanted\nA,2,3\nB,,\nC,0,1');

    expect(preview.report).toMatchObject({ newCount: 3, qtyHeld: 3, qtyWanted: 4 });
  });
});

describe('values', () => {
  it('nests level columns from the outermost, and labels the levels', async () => {
    const { collectionId } = await importTable(
      server,
      user,
      'Name,Subtheme,Theme\nX-wing,Episode IV,Star Wars',
    );

    expect(await readItems(user, collectionId)).toMatchObject([
      { path: ['Star Wars', 'Episode IV'] },
    ]);
    expect((await readContent(user, collectionId)).collection.levelLabels).toEqual([
      'Theme',
      'Subtheme',
    ]);
  });

  it('does not mix two classifications', async () => {
    const { preview } = await uploadTable(
      user,
      'Name,Theme,Subtheme,Category\nA,Town,Police,Normal',
    );

    expect(preview.items).toMatchObject([{ path: ['Town', 'Police'] }]);
  });

  it('takes the barcode from another code column when the first is blank', async () => {
    const content =
      'Title,ean_isbn13,upc_isbn10\nA,9780060929879,0060929871\nB,,050000463916\nC,,none\nD,9780441172719,';
    const { collectionId } = await importTable(server, user, content);

    expect((await readItems(user, collectionId)).map(({ barcode }) => barcode)).toEqual([
      '9780060929879',
      '050000463916',
      null,
      '9780441172719',
    ]);
  });

  it('splits a path column', async () => {
    const { preview } = await uploadTable(user, 'Name,Path\nDrill,Garage/Shelf 2');

    expect(preview.items[0]?.path).toEqual(['Garage', 'Shelf 2']);
  });

  it('keeps a quoted barcode and invents none from a damaged one', async () => {
    const content = 'Title,ISBN\nA,="0060929871"\nB,=""\nC,9.78006E+12';

    const { collectionId, report } = await importTable(server, user, content);

    expect((await readItems(user, collectionId)).map(({ barcode }) => barcode)).toEqual([
      '0060929871',
      null,
      null,
    ]);
    expect(report?.notices).toMatchObject([{ code: 'damaged_barcode', rowNumber: 4 }]);
  });

  it('keeps a long name in the description and reports it', async () => {
    const name = 'n'.repeat(121);

    const { collectionId, report } = await importTable(server, user, `Name,Notes\n${name},Worn`);

    expect(await readItems(user, collectionId)).toMatchObject([
      { name: `${name.slice(2)}…`, description: `${name}\n\nWorn` },
    ]);
    expect(report?.notices).toMatchObject([{ code: 'name_shortened' }]);
  });
});
