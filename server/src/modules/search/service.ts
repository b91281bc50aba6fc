import { and, asc, like, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { items, itemTags, tags } from '../../database/schema/index.ts';
import { MAX_SEARCH_RESULTS } from '../../domain/limits.ts';
import type { Item } from '../../domain/model.ts';
import { getQueryWords, toLikePattern } from '../../domain/search.ts';
import { normalizeTags } from '../../domain/tags.ts';
import type { Access } from '../collections/access.ts';
import { requireVisibleContainer, selectSubtreeIds } from '../containers/lookup.ts';
import { NAME_ORDER } from '../items/listing.ts';
import { queryItems } from '../items/reading.ts';
import { isTag } from '../tags/service.ts';

export interface Search {
  query: string;
  /** An item must carry all of them. */
  tags: string[];
  /** Limits the search to this container and its descendants. */
  containerId?: string;
  limit?: number;
}

export interface SearchResult {
  items: Item[];
  isTruncated: boolean;
}

/** The indexed text narrows the candidates for both audiences, since it contains the public text. */
function matchesWord(access: Access, word: string): SQL | undefined {
  const pattern = toLikePattern(word);
  const matchesPublicText = sql`coalesce(${like(items.publicSearchText, pattern)}, true)`;
  return and(
    like(items.searchText, pattern),
    access.audience === 'public' ? matchesPublicText : undefined,
  );
}

function hasTag(access: Access, name: string): SQL {
  return sql`${items.id} in (
    select ${itemTags.itemId} from ${itemTags}
    where ${itemTags.tagId} = (select ${tags.id} from ${tags} where ${isTag(access.collection.id, name)}))`;
}

/**
 * A word of three characters can use the trigram index. Sorting by an expression then keeps the
 * planner off the name index, whose scan is ten times slower when the matches sort late.
 */
function getOrder(words: string[]): SQL[] {
  return words.some((word) => word.length >= 3)
    ? [sql`${items.nameSortKey} || ''`, asc(items.id)]
    : NAME_ORDER;
}

/** The matching items in name order. The statement is unnamed, so that each term gets its own plan. */
export async function searchItems(
  executor: Executor,
  access: Access,
  search: Search,
): Promise<SearchResult> {
  const { containerId = access.collection.id, limit = MAX_SEARCH_RESULTS } = search;
  const words = getQueryWords(search.query);
  const rows = await queryItems(executor, access, {
    where: and(
      ...words.map((word) => matchesWord(access, word)),
      ...normalizeTags(search.tags).map((name) => hasTag(access, name)),
      containerId === access.collection.id
        ? undefined
        : sql`${items.containerId} in ${selectSubtreeIds(containerId)}`,
    ),
    orderBy: getOrder(words),
    limit: limit + 1,
  });
  if (rows.length === 0) await requireVisibleContainer(executor, access, containerId);
  return { items: rows.slice(0, limit), isTruncated: rows.length > limit };
}
