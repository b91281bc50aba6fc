import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { activities, users } from '../../database/schema/index.ts';
import type { ActivityKind } from '../../domain/activity.ts';
import { formatCount } from '../../domain/formats.ts';
import type { Watcher } from './watchers.ts';

/** The item changes by other users that no notification has covered yet. */
export type ChangeSummary = {
  revision: number;
  /** Counts an item that changed several times once. */
  itemCount: number;
  /** In the order of their first change. A deleted account has no name. */
  authorNames: (string | null)[];
  kinds: ActivityKind[];
  lastSubjectName: string;
};

export async function readChangeSummary(
  executor: Executor,
  watcher: Watcher,
): Promise<ChangeSummary | undefined> {
  const { rows } = await executor.execute<ChangeSummary>(sql`
    with changes as (
      select revision, user_id, kind, subject_name, item_ids, item_count
      from ${activities}
      where collection_id = ${watcher.collectionId}
        and revision > ${watcher.lastNotification?.revision ?? 0}
        and created_at >= ${watcher.watchedAt}
        and user_id is distinct from ${watcher.userId}
        and item_count > 0
        and kind <> 'field.delete'
    )
    select
      revision::float8 as "revision",
      subject_name as "lastSubjectName",
      (select count(distinct item_id)::int from changes, unnest(item_ids) item_id)
        + (select sum(item_count - cardinality(item_ids))::int from changes) as "itemCount",
      array(select distinct kind from changes) as "kinds",
      array(
        select author.display_name
        from changes left join ${users} author on author.id = changes.user_id
        group by author.id
        order by min(changes.revision)
      ) as "authorNames"
    from changes
    order by revision desc
    limit 1`);
  return rows[0];
}

const ADDING_KINDS: ActivityKind[] = ['item.create', 'items.import'];
const DELETING_KINDS: ActivityKind[] = ['item.delete', 'items.delete', 'container.delete'];
/** The kinds whose `subjectName` is an item's name. */
const SINGLE_ITEM_KIND = /^(item|photo)\./;

function getVerb(kinds: ActivityKind[]): string {
  if (kinds.every((kind) => ADDING_KINDS.includes(kind))) return 'added';
  if (kinds.every((kind) => DELETING_KINDS.includes(kind))) return 'deleted';
  return 'changed';
}

function describeAuthors(authorNames: (string | null)[]): string {
  const [first = '', ...others] = authorNames.map((name) => name ?? 'A former member');
  if (others.length === 0) return first;
  return `${first} and ${others.length === 1 ? others[0] : `${others.length} others`}`;
}

/** A non-member gets only a count: member names and deleted items are not public. */
export function describeChanges(summary: ChangeSummary, isMember: boolean): string {
  const { itemCount, kinds, authorNames, lastSubjectName } = summary;
  const countedItems = `${formatCount(itemCount)} ${itemCount === 1 ? 'item' : 'items'}`;
  if (!isMember) return `${countedItems} changed`;

  const hasItemName = itemCount === 1 && kinds.every((kind) => SINGLE_ITEM_KIND.test(kind));
  const subject = hasItemName ? `“${lastSubjectName}”` : countedItems;
  return `${describeAuthors(authorNames)} ${getVerb(kinds)} ${subject}`;
}
