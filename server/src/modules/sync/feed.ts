import { type Database, readSnapshot } from '../../database/connection.ts';
import { authorize } from '../collections/access.ts';
import { selectCollection } from '../collections/reading.ts';
import { encodeCursor, getPositionAfter, isPastRevision, resolveCursor } from './cursor.ts';
import { selectFeedHead } from './feed_statements.ts';
import {
  readChangedContainers,
  readChangedFields,
  readChangedItems,
  readTombstones,
  type TablePage,
} from './feed_tables.ts';

export interface FeedRequest {
  userId: string;
  collectionId: string;
  cursor?: string;
  /** Rows per table. */
  limit: number;
}

const NO_CHANGES: TablePage<never> = { rows: [], deletions: [], nextPosition: null };

/**
 * Adds `items` to `page` without parsing them. Encoding them one by one is faster than joining
 * them, where a single non-Latin character would widen the whole string.
 */
function encodePage(page: object, items: string[]): Buffer {
  const parts = [
    `${JSON.stringify(page).slice(0, -1)},"items":[`,
    ...items.flatMap((item, index) => (index === 0 ? item : [',', item])),
    ']}',
  ];
  const bytes = Buffer.allocUnsafe(
    parts.reduce((total, part) => total + Buffer.byteLength(part), 0),
  );
  let offset = 0;
  for (const part of parts) offset += bytes.write(part, offset);
  return bytes;
}

/** Returns one page of changes as JSON. The role check and all rows come from one snapshot. */
export function readFeedPage(database: Database, request: FeedRequest): Promise<Buffer> {
  const { userId, collectionId, limit } = request;
  return readSnapshot(database, async (snapshot) => {
    const access = await authorize(snapshot, userId, collectionId, 'view');
    const [head] = await selectFeedHead(snapshot).execute({ collectionId });
    if (!head) throw new Error('server_state is empty; run the migrations.');
    const { epoch } = head;
    const cursor = resolveCursor(request.cursor, access, epoch);
    const query = { snapshot, access, cursor, limit };
    const hasChanges = (table: 'containers' | 'items' | 'tombstones'): boolean =>
      !isPastRevision(cursor[table], head[table]);
    const containers = hasChanges('containers') ? await readChangedContainers(query) : NO_CHANGES;
    const items = hasChanges('items') ? await readChangedItems(query) : NO_CHANGES;
    const tombstones = hasChanges('tombstones') ? await readTombstones(query) : NO_CHANGES;
    const tables = [containers, items, tombstones];

    const { revision, itemCount, restoredRevision, restoredUpdatedAt } = access.collection;
    const end = getPositionAfter(revision);
    const page = {
      collection: await selectCollection(snapshot, collectionId, userId),
      role: access.role,
      fields: head.fields > cursor.fieldRevision ? await readChangedFields(query) : [],
      containers: containers.rows,
      deletions: tables.flatMap((table) => table.deletions),
      cursor: encodeCursor({
        ...cursor,
        fieldRevision: revision,
        containers: containers.nextPosition ?? end,
        items: items.nextPosition ?? end,
        tombstones: tombstones.nextPosition ?? end,
      }),
      hasMore: tables.some((table) => table.nextPosition !== null),
      revision,
      epoch,
      itemCount,
      ...(restoredUpdatedAt && {
        restorePoint: { revision: restoredRevision, updatedAt: restoredUpdatedAt.toISOString() },
      }),
    };
    return encodePage(page, items.rows);
  });
}
