import { type SQL, sql } from 'drizzle-orm';

import type { ItemSort } from '@domain/model';

import { items } from '../schema/catalogue';

export interface OrderTerm {
  expression: SQL;
  isDescending: boolean;
}

/** The values of the order terms in the last row of a page. */
export type KeysetCursor = (string | number)[];

/** SQLite orders numbers before text, so these two bound the values of every field type. */
const LOWEST_VALUE = -Number.MAX_VALUE;
const HIGHEST_VALUE = '\u{10ffff}';

function createTerm(expression: unknown, isDescending = false): OrderTerm {
  return { expression: sql`${expression}`, isDescending };
}

/**
 * A total order whose last term is the id. Equal values follow in name order, and empty values are
 * last in both directions.
 */
export function getOrderTerms(sort: ItemSort): OrderTerm[] {
  if (sort.key === 'position') return [createTerm(items.position), createTerm(items.id)];

  const isDescending = sort.direction === 'descending';
  if (sort.key === 'name') {
    return [createTerm(items.nameSortKey, isDescending), createTerm(items.id, isDescending)];
  }
  const emptyValue = isDescending ? LOWEST_VALUE : HIGHEST_VALUE;
  const value =
    sort.key === 'field'
      ? sql`ifnull(${items.sortValues} ->> ${`$."${sort.fieldId}"`}, ${emptyValue})`
      : items[sort.key];
  return [createTerm(value, isDescending), createTerm(items.nameSortKey), createTerm(items.id)];
}

export function toOrderBy(terms: OrderTerm[]): SQL[] {
  return terms.map(({ expression, isDescending }) =>
    isDescending ? sql`${expression} DESC` : expression,
  );
}

/** Matches the rows that follow `cursor` in the order of `terms`. */
export function isAfterCursor(terms: OrderTerm[], cursor: KeysetCursor): SQL {
  // A descending term swaps sides, which lets one row-value comparison serve mixed directions.
  const pairs = terms.map(({ expression, isDescending }, index) => {
    const value = sql`${cursor[index]}`;
    return isDescending
      ? { greater: value, lesser: expression }
      : { greater: expression, lesser: value };
  });
  const joinSide = (side: 'greater' | 'lesser'): SQL =>
    sql.join(
      pairs.map((pair) => pair[side]),
      sql`, `,
    );
  return sql`(${joinSide('greater')}) > (${joinSide('lesser')})`;
}
