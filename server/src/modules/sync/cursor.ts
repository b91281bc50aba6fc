import { z } from 'zod';
import { ApiError } from '../../http/api_error.ts';
import type { Access } from '../collections/access.ts';

/** A point in a table's (revision, id) order. Everything up to it has been sent. */
const positionSchema = z.object({ revision: z.int(), id: z.guid() });
export type FeedPosition = z.infer<typeof positionSchema>;

/** Each table has its own position, so that the first page already holds every field. */
const cursorSchema = z.object({
  scope: z.string(),
  /** The revision of the first page. The device holds no row that was deleted before it. */
  firstRevision: z.int(),
  fieldRevision: z.int(),
  containers: positionSchema,
  items: positionSchema,
  tombstones: positionSchema,
});
export type Cursor = z.infer<typeof cursorSchema>;

const MAX_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export function getPositionAfter(revision: number): FeedPosition {
  return { revision, id: MAX_ID };
}

/** Whether every row of `revision` and of earlier ones has been sent. */
export function isPastRevision(position: FeedPosition, revision: number): boolean {
  return position.revision > revision || (position.revision === revision && position.id === MAX_ID);
}

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

function decodeCursor(text: string): Cursor | null {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return null;
  }
}

/** Returns the start of the feed when `text` is absent, and throws `cursor_expired` when it is unusable. */
export function resolveCursor(
  text: string | undefined,
  { collection, audience }: Access,
  epoch: string,
): Cursor {
  const scope = [epoch, collection.id, collection.generation, audience].join(':');
  if (!text) {
    const start = getPositionAfter(0);
    const { revision } = collection;
    return {
      scope,
      firstRevision: revision,
      fieldRevision: 0,
      containers: start,
      items: start,
      tombstones: getPositionAfter(revision),
    };
  }
  const cursor = decodeCursor(text);
  if (cursor?.scope !== scope || cursor.fieldRevision > collection.revision) {
    throw new ApiError(
      'cursor_expired',
      'The cursor is from another epoch, generation or audience; start without one.',
      { epoch },
    );
  }
  return cursor;
}
