import { getTableColumns, getTableName, is, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { createMemorySqlite } from '../../test/support/node_sqlite';
import { type Database, openDatabase } from './database';
import { readDraft, writeDraft } from './drafts';
import * as catalogueSchema from './schema/catalogue';
import * as photoSchema from './schema/photos';
import * as syncSchema from './schema/sync';

async function openTestDatabase(sqlite = createMemorySqlite()): Promise<Database> {
  return openDatabase(await sqlite.openDatabase('test.db'));
}

const tables = Object.values({ ...catalogueSchema, ...photoSchema, ...syncSchema }).flatMap(
  (value) => (is(value, SQLiteTable) ? [[getTableName(value), value] as const] : []),
);

test.each(tables)('the migrations create the columns of %s', async (tableName, table) => {
  const { reader } = await openTestDatabase();

  const columns = await reader.values(sql`SELECT name FROM pragma_table_info(${tableName})`);

  expect(columns.flat().sort()).toEqual(
    Object.keys(getTableColumns(table)).map(toSnakeCase).sort(),
  );
});

test('keeps its content when it is opened again', async () => {
  const sqlite = createMemorySqlite();
  await writeDraft((await openTestDatabase(sqlite)).reader, 'item', { name: 'Franc' });

  const { reader } = await openTestDatabase(sqlite);

  expect(await readDraft(reader, 'item')).toEqual({ name: 'Franc' });
});

test('refuses a file that a later release wrote', async () => {
  const connection = await createMemorySqlite().openDatabase('test.db');
  await connection.executeScript('PRAGMA user_version = 999');

  await expect(openDatabase(connection)).rejects.toThrow('Database version 999 is newer');
});

test('never shows a reader the rows of a transaction that rolls back', async () => {
  const database = await openTestDatabase();
  let concurrentRead: Promise<unknown> | undefined;

  const transaction = database.runTransaction(async (queryable) => {
    await writeDraft(queryable, 'item', 'uncommitted');
    concurrentRead = readDraft(database.reader, 'item');
    await readDraft(queryable, 'item');
    throw new Error('Failure after the write.');
  });

  await expect(transaction).rejects.toThrow('Failure after the write.');
  expect(await concurrentRead).toBeNull();
});
