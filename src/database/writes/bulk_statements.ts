import { type Column, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Queryable } from '../database';

// Each helper passes its rows as one JSON parameter. A statement then crosses to native code once
// and stays below SQLite's limit on parameters, whatever the row count.

const ROWS_PER_STATEMENT = 2500;

export function isOneOf(column: Column, values: readonly string[]): SQL {
  return sql`${column} IN (SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** The `ON CONFLICT` clause that overwrites `properties` of the row with the same `id`. */
export function overwriteOnConflict(properties: readonly string[]): SQL {
  const assignments = properties
    .filter((property) => property !== 'id')
    .map(toSnakeCase)
    .map((column) => `${column} = excluded.${column}`);
  return sql.raw(`ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`);
}

/** A column's property name, and the function that yields its value for a row. */
export type ColumnSource<Row> = readonly [property: string, getValue: (row: Row) => unknown];

export function listColumnSources<Row>(
  properties: readonly (keyof Row & string)[],
): ColumnSource<Row>[] {
  return properties.map((property) => [property, (row) => row[property]]);
}

async function runInBatches<Row>(
  rows: readonly Row[],
  sources: readonly ColumnSource<Row>[],
  runStatement: (tuples: SQL) => Promise<unknown>,
): Promise<void> {
  const getters = sources.map(([, getValue]) => getValue);
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    // Encoding row by row lets each tuple be collected before it is promoted to the old generation.
    const tuples = rows
      .slice(start, start + ROWS_PER_STATEMENT)
      .map((row) => JSON.stringify(getters.map((getValue) => getValue(row))));
    // json_each renders `value` again for each reference to it. OFFSET keeps SQLite from flattening
    // the subquery, so that each tuple is converted once.
    await runStatement(
      sql`(SELECT jsonb(value) AS value FROM json_each(${`[${tuples.join(',')}]`}) LIMIT -1 OFFSET 0)`,
    );
  }
}

export function insertRows<Row>(
  transaction: Queryable,
  table: SQLiteTable,
  properties: readonly (keyof Row & string)[],
  rows: readonly Row[],
  conflictClause?: SQL,
): Promise<void> {
  return insertColumns(transaction, table, listColumnSources(properties), rows, conflictClause);
}

/** Like `insertRows`, for values that are computed from `rows`. */
export function insertColumns<Row>(
  transaction: Queryable,
  table: SQLiteTable,
  sources: readonly ColumnSource<Row>[],
  rows: readonly Row[],
  conflictClause: SQL = sql``,
): Promise<void> {
  const columns = sql.raw(sources.map(([property]) => toSnakeCase(property)).join(', '));
  const values = sql.raw(sources.map((_source, index) => `value ->> ${index}`).join(', '));
  // Without a WHERE clause, SQLite would parse ON CONFLICT as a join constraint.
  return runInBatches(rows, sources, (tuples) =>
    transaction.run(sql`
      INSERT INTO ${table} (${columns})
      SELECT ${values} FROM ${tuples} WHERE true ${conflictClause}`),
  );
}

/** Sets the columns of `sources` in the existing rows that have the ids of `rows`. */
export function updateColumns<Row extends { id: string }>(
  transaction: Queryable,
  table: SQLiteTable,
  sources: readonly ColumnSource<Row>[],
  rows: readonly Row[],
): Promise<void> {
  const assignments = sources.map(
    ([property], index) => `${toSnakeCase(property)} = tuple.value ->> ${index + 1}`,
  );
  return runInBatches(rows, [...listColumnSources<Row>(['id']), ...sources], (tuples) =>
    transaction.run(sql`
      UPDATE ${table} SET ${sql.raw(assignments.join(', '))}
      FROM ${tuples} AS tuple WHERE ${table}.id = tuple.value ->> 0`),
  );
}
