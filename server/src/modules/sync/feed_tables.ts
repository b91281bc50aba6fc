import type { Executor } from '../../database/connection.ts';
import type { Container, Field } from '../../domain/model.ts';
import type { DeletionTable } from '../../domain/protocol.ts';
import type { Access } from '../collections/access.ts';
import { type ContainerRow, toContainer } from '../containers/lookup.ts';
import { getViewer } from '../items/item_json.ts';
import type { Cursor, FeedPosition } from './cursor.ts';
import {
  selectChangedContainers,
  selectChangedFields,
  selectChangedItems,
  selectTombstones,
} from './feed_statements.ts';

/** Characters of item content per page. */
const MAX_PAGE_LENGTH = 20_000_000;

export interface FeedQuery {
  snapshot: Executor;
  access: Access;
  cursor: Cursor;
  limit: number;
}

export interface Deletion {
  table: DeletionTable;
  id: string;
}

export interface TablePage<Row> {
  rows: Row[];
  deletions: Deletion[];
  /** Where the next page starts; `null` when the table has no more changes. */
  nextPosition: FeedPosition | null;
}

function getParameters(
  { access, cursor, limit }: FeedQuery,
  position: FeedPosition,
): Record<string, unknown> {
  return { ...getViewer(access), ...position, firstRevision: cursor.firstRevision, limit };
}

function getNextPosition(rows: FeedPosition[], limit: number): FeedPosition | null {
  const lastRow = rows[limit - 1];
  return lastRow ? { revision: lastRow.revision, id: lastRow.id } : null;
}

export function readChangedFields({ snapshot, access, cursor }: FeedQuery): Promise<Field[]> {
  return selectChangedFields(snapshot).execute({
    ...getViewer(access),
    revision: cursor.fieldRevision,
  });
}

export async function readTombstones(query: FeedQuery): Promise<Omit<TablePage<never>, 'rows'>> {
  const rows = await selectTombstones(query.snapshot).execute(
    getParameters(query, query.cursor.tombstones),
  );
  return {
    deletions: rows.map(({ tableName, id }) => ({ table: tableName, id })),
    nextPosition: getNextPosition(rows, query.limit),
  };
}

export async function readChangedContainers(query: FeedQuery): Promise<TablePage<Container>> {
  const { snapshot, access, cursor, limit } = query;
  const rows = await selectChangedContainers(snapshot).execute(
    getParameters(query, cursor.containers),
  );
  const isVisible = (row: ContainerRow): boolean =>
    access.audience === 'member' || row.deletedAt === null;
  return {
    rows: rows.filter(isVisible).map(toContainer),
    deletions: rows.filter((row) => !isVisible(row)).map(({ id }) => ({ table: 'containers', id })),
    nextPosition: getNextPosition(rows, limit),
  };
}

/** Each row is an item's JSON text. A collection with large items gets shorter pages. */
export async function readChangedItems(query: FeedQuery): Promise<TablePage<string>> {
  const { snapshot, access, cursor } = query;
  const limit = Math.min(query.limit, Math.ceil(MAX_PAGE_LENGTH / access.collection.maxItemLength));
  const rows = await selectChangedItems(snapshot).execute(
    getParameters({ ...query, limit }, cursor.items),
  );
  return {
    rows: rows.flatMap((row) => row.json ?? []),
    deletions: rows.filter((row) => row.json === null).map(({ id }) => ({ table: 'items', id })),
    nextPosition: getNextPosition(rows, limit),
  };
}
