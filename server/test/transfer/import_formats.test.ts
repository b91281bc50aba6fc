import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { MAX_IMPORT_BYTES, MAX_ITEMS_PER_COLLECTION } from '../../src/domain/limits.ts';
import { MAX_IMPORT_COLUMNS, MEGABYTE } from '../../src/domain/transfer_limits.ts';
import type { ImportDraft } from '../../src/modules/imports/schemas.ts';
import { readBody } from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/test_user.ts';
import { createOversizedArchive } from './archives.ts';
import {
  importTable,
  postFile,
  readItems,
  uploadTable,
  type FileContent,
} from './transfer_steps.ts';
import { createWorkbook } from './workbooks.ts';

const server = await startTestServer();
const user = await createUser(server);

const HEADER = 'Name,Price,Bought';
const ROWS = 'Étagère blanche,12.5,2018-12-31\n"Café, noir",3,2018-02-01';
const CLEAN_FILE = `${HEADER}\n${ROWS}\n`;
const EXPECTED_ITEMS = [
  { name: 'Étagère blanche', values: { Price: 12.5, Bought: '2018-12-31' } },
  { name: 'Café, noir', values: { Price: 3, Bought: '2018-02-01' } },
];

const WORKBOOK_ROWS = [
  HEADER.split(','),
  ['Étagère blanche', 12.5, new Date('2018-12-31')],
  [
    { richText: [{ text: 'Café, ' }, { text: 'noir' }] },
    { formula: '1+2', result: 3 },
    new Date('2018-02-01'),
  ],
];

describe('the same rows, saved in another way', () => {
  it.each<[string, FileContent | Promise<FileContent>]>([
    ['UTF-8', CLEAN_FILE],
    ['a byte order mark', `\uFEFF${CLEAN_FILE}`],
    ['UTF-16', iconv.encode(CLEAN_FILE, 'utf-16le', { addBOM: true })],
    ['Windows-1252', iconv.encode(CLEAN_FILE, 'windows-1252')],
    ['decomposed accents', CLEAN_FILE.normalize('NFD')],
    ['old Mac line ends', CLEAN_FILE.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN_FILE.replace('\n', '\r\n')],
    ['a separator declaration', `"sep=,"\r\n${CLEAN_FILE}`],
    ['title and blank rows', `My things\nExported,2024-11-15\n\n${HEADER}\n,,\n${ROWS}\n\n,,\n`],
    ['a table of details above', `Date,Name,Owner\n2024-11-15,My list,Sam\n\n${CLEAN_FILE}`],
    ['a row of units', `${HEADER}\n,EUR,\n${ROWS}`],
    ['a row of totals', `${CLEAN_FILE}Total,15.5,`],
    ['tabs', 'Name\tPrice\tBought\nÉtagère blanche\t12.5\t12/31/2018\nCafé, noir\t3\t2/1/2018'],
    [
      'semicolons below a title',
      'Liste\nName;Price;Bought\nÉtagère blanche;12,50;31.12.2018\nCafé, noir;3,00;01.02.2018',
    ],
    ['a workbook', createWorkbook({ Items: WORKBOOK_ROWS })],
    [
      'a workbook with a cover sheet',
      createWorkbook({ About: [['My things']], Items: WORKBOOK_ROWS }),
    ],
  ])('imports alike with %s', async (_, content) => {
    const { collectionId } = await importTable(server, user, await content);

    expect(await readItems(user, collectionId)).toMatchObject(EXPECTED_ITEMS);
  });
});

describe('reading a file', () => {
  it('keeps a quoted separator and accepts a short row', async () => {
    const { collectionId } = await importTable(server, user, 'Name;Price;Note\n"A;B";1,50');

    expect(await readItems(user, collectionId)).toMatchObject([
      { name: 'A;B', description: '', values: { Price: 1.5 } },
    ]);
  });

  it('finds a legacy encoding whose first accent comes late', async () => {
    const content = `Name,Note\n${`Coin,${'plain '.repeat(200)}\n`.repeat(100)}Café crème,été`;

    const { collectionId } = await importTable(server, user, iconv.encode(content, 'windows-1252'));

    expect((await readItems(user, collectionId)).at(-1)?.name).toBe('Café crème');
  });

  it('reads the file again in the encoding that the user names', async () => {
    const { id } = await uploadTable(user, iconv.encode('Name\nŁódź', 'windows-1250'));

    const draft = await readBody<ImportDraft>(
      user.request('POST', `/imports/${id}/preview`, { readOptions: { encoding: 'windows-1250' } }),
    );

    expect(draft.preview.items[0]?.name).toBe('Łódź');
  });

  it('keeps the first row of a file without a header', async () => {
    expect(await uploadTable(user, 'Dune,1965\nEmma,1815')).toMatchObject({
      rowCount: 2,
      headerRowNumber: 0,
    });
  });

  it.each([
    ['00000', 7, '00007'],
    ['0.00', 1.234, 1.234],
    ['0%', 0.135, 13.5],
    ['[$-409]d\\-mmm\\-yy', 45322, '2024-01-31'],
    ['h:mm', 0.5, '12:00:00'],
  ])('reads a workbook cell of the format %s', async (numberFormat, value, expected) => {
    const workbook = await createWorkbook(
      {
        Items: [
          ['Name', 'Detail'],
          ['Coin', value],
        ],
      },
      numberFormat,
    );

    const { preview } = await uploadTable(user, workbook);

    expect(preview.items[0]?.values[0]?.value).toBe(expected);
  });

  it('keeps an item named Total', async () => {
    expect(
      (await uploadTable(user, 'Title,Year\nCloser,1980\nStill,1981\nTotal,2011')).rowCount,
    ).toBe(3);
  });

  it('reports a cell beyond the last column', async () => {
    const { preview } = await uploadTable(user, 'Name,Year\nDune,1965\nEmma, a novel,1815');

    expect(preview.report.notices).toContainEqual(
      expect.objectContaining({ code: 'extra_cells', rowNumber: 3 }),
    );
  });
});

describe('a file that cannot be imported', () => {
  it.each<[string, FileContent | Promise<FileContent>]>([
    ['empty_file', ''],
    ['empty_file', 'Name,Price\n'],
    ['unclosed_quote', 'Name,Note\nCoin,"cut off'],
    ['not_a_table', '<!DOCTYPE html><p>Sign in</p>'],
    ['not_a_table', Uint8Array.from({ length: 256 }, (_, index) => index)],
    ['legacy_workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['damaged_workbook', Buffer.from('504b03040000', 'hex')],
    ['backup_file', '{"format":"vitrine-backup"}'],
    ['too_large', createOversizedArchive()],
    ['too_many_rows', `Name\n${'a\n'.repeat(MAX_ITEMS_PER_COLLECTION + 1)}`],
    ['too_many_columns', `Name,Note\n${'a,'.repeat(MAX_IMPORT_COLUMNS + 1)}`],
    ['row_too_long', `Name,Note\nCoin,${'x'.repeat(2 * MEGABYTE)}`],
  ])('is refused as %s', async (code, content) => {
    const response = await postFile(user, '/imports', await content);

    expect(response.json()).toMatchObject({ code: 'import_refused', details: { note: { code } } });
  });

  it('names the cell that is too long, and the limit', async () => {
    const { status, message } = await importTable(
      server,
      user,
      `Name,Review\nDune,${'x'.repeat(10_001)}`,
    );

    expect(status).toBe('failed');
    expect(message).toContain('in Review, row 2 has more than 10,000 characters');
  });

  it('is refused by its declared length, before its body is read', async () => {
    const headers = {
      'content-type': 'multipart/form-data; boundary=x',
      'content-length': String(2 * MAX_IMPORT_BYTES),
    };

    expect((await user.request('POST', '/imports', '', headers)).statusCode).toBe(413);
  });
});
