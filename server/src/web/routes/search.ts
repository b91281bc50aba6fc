import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { MAX_SEARCH_QUERY_LENGTH, MAX_TAGS_PER_ITEM } from '../../domain/limits.ts';
import { getQueryWords } from '../../domain/search.ts';
import { getTagKey, normalizeTags, removeTags } from '../../domain/tags.ts';
import { idParamsSchema, textListSchema, textSchema } from '../../http/schemas.ts';
import { searchItems } from '../../modules/search/service.ts';
import { listTags } from '../../modules/tags/listing.ts';
import { getSearchPath } from '../paths.ts';
import { sendPage } from '../rendering.ts';
import { PAGE_CONFIG } from '../session.ts';
import { formatContainerPath, loadCatalogue } from '../views/catalogue.ts';
import { summarizeItem } from '../views/items.ts';

/** Any further tag is found as text, or through its link on an item's page. */
const MAX_OFFERED_TAGS = 60;

const querySchema = z.object({
  query: textSchema.max(MAX_SEARCH_QUERY_LENGTH).default(''),
  tag: textListSchema.pipe(z.array(z.string()).max(MAX_TAGS_PER_ITEM)).default([]),
});

export function registerSearchPage(app: App, context: Context): void {
  app.get(
    '/c/:id/search',
    { config: PAGE_CONFIG, schema: { params: idParamsSchema, querystring: querySchema } },
    async (request, reply) => {
      const { id } = request.params;
      const { query } = request.query;
      const tags = normalizeTags(request.query.tag);
      const catalogue = await loadCatalogue(context, request, id);
      const queryWords = getQueryWords(query);
      const hasCriteria = queryWords.length > 0 || tags.length > 0;
      const [usedTags, result] = await Promise.all([
        listTags(context.database, catalogue.access),
        hasCriteria
          ? searchItems(context.database, catalogue.access, { query, tags })
          : { items: [], isTruncated: false },
      ]);

      const selectedKeys = new Set(tags.map(getTagKey));
      const offeredTags = [...tags, ...removeTags(usedTags, tags).slice(0, MAX_OFFERED_TAGS)];
      return sendPage(reply, 'search', {
        catalogue,
        title: 'Search',
        query,
        maxQueryLength: MAX_SEARCH_QUERY_LENGTH,
        selectedTags: tags,
        hasCriteria,
        tagToggles: offeredTags.map((label) => {
          const isSelected = selectedKeys.has(getTagKey(label));
          const tag = isSelected ? removeTags(tags, [label]) : [...tags, label];
          return { label, isSelected, href: getSearchPath(id, { query, tag }) };
        }),
        isTruncated: result.isTruncated,
        items: result.items.map((item) => ({
          ...summarizeItem(catalogue, item, queryWords),
          path: formatContainerPath(catalogue, item.containerId),
        })),
      });
    },
  );
}
