import { and, eq, gt, isNull, not, or, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { containers, fieldDefs, items, tombstones } from '../../database/schema/index.ts';
import type { Container, Field } from '../../domain/model.ts';
import type { DeletionTable } from '../../domain/protocol.ts';
import type { Access } from '../collections/access.ts';
import { toContainer } from '../containers/lookup.ts';
import { fieldColumns } from '../fields/reading.ts';
import { getItemJson } from '../items/item_json.ts';
import type { Cursor, FeedPosition } from './cursor.ts';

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

export interface TablePage<Rows> {
  rows: Rows;
  deletions: Deletion[];
  /** Where the next page starts; `null` when the table has no more changes. */
  nextPosition: FeedPosition | null;
}

function isAfter(
  table: typeof items | typeof containers | typeof tombstones,
  access: Access,
  position: FeedPosition,
): SQL {
  return sql`${table.collectionId} = ${access.collection.id}
    and (${table.revision}, ${table.id}) > (${position.revision}, ${position.id})`;
}

/** The public audience learns of a trashed row only if it may have downloaded that row. */
function isRelevant(
  table: typeof items | typeof containers,
  { access, cursor }: FeedQuery,
): SQL | undefined {
  return access.audience === 'member'
    ? undefined
    : or(isNull(table.deletedAt), gt(table.revision, cursor.firstRevision));
}

function getNextPosition(rows: FeedPosition[], limit: number): FeedPosition | null {
  const lastRow = rows[limit - 1];
  return lastRow ? { revision: lastRow.revision, id: lastRow.id } : null;
}

export function readChangedFields({ snapshot, access, cursor }: FeedQuery): Promise<Field[]> {
  return snapshot
    .select(fieldColumns)
    .from(fieldDefs)
    .where(
      and(
        eq(fieldDefs.collectionId, access.collection.id),
        gt(fieldDefs.revision, cursor.fieldRevision),
        access.audience === 'member' ? undefined : not(fieldDefs.isMembersOnly),
      ),
    )
    .orderBy(fieldDefs.position);
}

export async function readTombstones({
  snapshot,
  access,
  cursor,
  limit,
}: FeedQuery): Promise<TablePage<null>> {
  const rows = await snapshot
    .select()
    .from(tombstones)
    .where(isAfter(tombstones, access, cursor.tombstones))
    .orderBy(tombstones.revision, tombstones.id)
    .limit(limit);
  return {
    rows: null,
    deletions: rows.map(({ tableName, id }) => ({ table: tableName, id })),
    nextPosition: getNextPosition(rows, limit),
  };
}

export async function readChangedContainers(query: FeedQuery): Promise<TablePage<Container[]>> {
  const { snapshot, access, cursor, limit } = query;
  const rows = await snapshot
    .select()
    .from(containers)
    .where(and(isAfter(containers, access, cursor.containers), isRelevant(containers, query)))
    .orderBy(containers.revision, containers.id)
    .limit(limit);
  const isVisible = (row: (typeof rows)[number]): boolean =>
    access.audience === 'member' || row.deletedAt === null;
  return {
    rows: rows.filter(isVisible).map(toContainer),
    deletions: rows.filter((row) => !isVisible(row)).map(({ id }) => ({ table: 'containers', id })),
    nextPosition: getNextPosition(rows, limit),
  };
}

/** Fewer than `limit` when the collection has large items, so that a page's size stays bounded. */
function getItemLimit({ access, limit }: FeedQuery): number {
  return Math.min(limit, Math.ceil(MAX_PAGE_LENGTH / (access.collection.maxItemLength + 1)));
}

/** `rows` is the text of a JSON array, which is sent without being parsed. */
export async function readChangedItems(query: FeedQuery): Promise<TablePage<string>> {
  const { snapshot, access, cursor } = query;
  const limit = getItemLimit(query);
  const isVisible = access.audience === 'member' ? sql`true` : isNull(items.deletedAt);
  const { rows } = await snapshot.execute<FeedPosition & { json: string | null }>(sql`
    select id, revision::float8, case when ${isVisible} then ${getItemJson(access)} end as json
    from ${items}
    where ${and(isAfter(items, access, cursor.items), isRelevant(items, query))}
    order by items.revision, id limit ${limit}`);
  return {
    rows: `[${rows.flatMap((row) => row.json ?? []).join(',')}]`,
    deletions: rows.filter((row) => row.json === null).map(({ id }) => ({ table: 'items', id })),
    nextPosition: getNextPosition(rows, limit),
  };
}
