import { and, eq, gt, type SQL, sql } from 'drizzle-orm';
import { defineStatement, UNNAMED } from '../../database/connection.ts';
import {
  containers,
  fieldDefs,
  items,
  serverState,
  tombstones,
} from '../../database/schema/index.ts';
import { fieldColumns } from '../fields/reading.ts';
import { buildItemJson, VIEWER_PLACEHOLDERS } from '../items/item_json.ts';

const { collectionId, isMember } = VIEWER_PLACEHOLDERS;
const revision = sql.placeholder('revision');
const limit = sql.placeholder('limit');

function isAfterPosition(table: typeof items | typeof containers | typeof tombstones): SQL {
  return sql`${table.collectionId} = ${collectionId}
    and (${table.revision}, ${table.id}) > (${revision}, ${sql.placeholder('id')})`;
}

/** The public audience learns of a trashed row only if it may have downloaded that row. */
function isRelevant(table: typeof items | typeof containers): SQL {
  return sql`(${isMember} or ${table.deletedAt} is null or ${table.revision} > ${sql.placeholder('firstRevision')})`;
}

function selectLatestRevision(
  table: typeof fieldDefs | typeof containers | typeof items | typeof tombstones,
): SQL<number> {
  return sql`coalesce((select max(revision) from ${table} where collection_id = ${collectionId}), 0)`.mapWith(
    Number,
  );
}

/** The epoch, and each table's latest revision, which saves a query of every unchanged table. */
export const selectFeedHead = defineStatement((executor) =>
  executor
    .select({
      epoch: serverState.epoch,
      fields: selectLatestRevision(fieldDefs),
      containers: selectLatestRevision(containers),
      items: selectLatestRevision(items),
      tombstones: selectLatestRevision(tombstones),
    })
    .from(serverState)
    .prepare('select_feed_head'),
);

export const selectChangedFields = defineStatement((executor) =>
  executor
    .select(fieldColumns)
    .from(fieldDefs)
    .where(
      and(
        eq(fieldDefs.collectionId, collectionId),
        gt(fieldDefs.revision, revision),
        sql`(${isMember} or not ${fieldDefs.isMembersOnly})`,
      ),
    )
    .orderBy(fieldDefs.position)
    .prepare('select_changed_fields'),
);

export const selectTombstones = defineStatement((executor) =>
  executor
    .select()
    .from(tombstones)
    .where(isAfterPosition(tombstones))
    .orderBy(tombstones.revision, tombstones.id)
    .limit(limit)
    .prepare('select_tombstones'),
);

export const selectChangedContainers = defineStatement((executor) =>
  executor
    .select()
    .from(containers)
    .where(and(isAfterPosition(containers), isRelevant(containers)))
    .orderBy(containers.revision, containers.id)
    .limit(limit)
    .prepare('select_changed_containers'),
);

/** `json` is null for a trashed item that the audience may not see. */
export const selectChangedItems = defineStatement((executor) =>
  executor
    .select({
      id: items.id,
      revision: items.revision,
      json: sql<
        string | null
      >`case when ${isMember} or items.deleted_at is null then ${buildItemJson(VIEWER_PLACEHOLDERS)} end`,
    })
    .from(items)
    .where(and(isAfterPosition(items), isRelevant(items)))
    .orderBy(items.revision, items.id)
    .limit(limit)
    .prepare(UNNAMED),
);
