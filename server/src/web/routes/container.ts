import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { items } from '../../database/schema/index.ts';
import { getLevelLabel } from '../../domain/tree.ts';
import { requireFound } from '../../http/api_error.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { listContainerSummaries } from '../../modules/containers/summaries.ts';
import { listItems } from '../../modules/items/listing.ts';
import { isLiveItem } from '../../modules/items/reading.ts';
import { appendQuery, getAppUrl, getContainerPath } from '../paths.ts';
import { type Page, sendPage } from '../rendering.ts';
import { PAGE_CONFIG } from '../session.ts';
import {
  buildBreadcrumb,
  buildLinkPreview,
  type Catalogue,
  loadCatalogue,
} from '../views/catalogue.ts';
import { findCoverUrl, summarizeItem } from '../views/items.ts';
import { buildPager, getPageRange, pageNumberSchema } from '../views/paging.ts';
import { listSortOptions } from '../views/sorting.ts';

/** Divisible by every column count of the grid. */
export const CONTAINER_PAGE_SIZE = 60;

const paramsSchema = idParamsSchema.extend({ containerId: idSchema.optional() });
const querySchema = z.object({
  sort: z.string().optional(),
  direction: z.enum(['ascending', 'descending']).default('ascending'),
  page: pageNumberSchema,
});

async function buildContainerPage(
  { database }: Context,
  catalogue: Catalogue,
  containerId: string,
  query: z.infer<typeof querySchema>,
): Promise<Page & Record<string, unknown>> {
  const { access, collection, containers, containersById, fields } = catalogue;
  const container = requireFound(containersById.get(containerId), `Container ${containerId}`);
  const sortOptions = listSortOptions(fields, query.direction);
  const sortOption = sortOptions.find(({ key }) => key === query.sort) ?? sortOptions[0];

  const [children, directItemCount, itemPage] = await Promise.all([
    listContainerSummaries(database, containers, containerId),
    database.$count(items, and(isLiveItem(collection.id), eq(items.containerId, containerId))),
    listItems(database, access, {
      containerId,
      sort: sortOption.sort,
      ...getPageRange(query.page, CONTAINER_PAGE_SIZE),
    }),
  ]);

  const isRoot = containerId === collection.id;
  const path = getContainerPath(collection.id, containerId);
  const breadcrumb = buildBreadcrumb(catalogue, containerId);
  return {
    catalogue,
    title: isRoot ? collection.name : container.name,
    description: isRoot ? collection.description : '',
    linkPreview: buildLinkPreview(catalogue, {
      description: collection.description || `${collection.name}, a collection on Vitrine`,
      imageUrl: findCoverUrl(itemPage.items),
    }),
    appUrl: getAppUrl(path),
    breadcrumb: breadcrumb.slice(0, -1),
    itemCount: children.reduce((sum, child) => sum + child.itemCount, directItemCount),
    levelLabel: getLevelLabel(collection.levelLabels, breadcrumb.length) ?? 'Containers',
    children: children.map((child) => ({
      ...child,
      href: getContainerPath(collection.id, child.id),
    })),
    sortOptions,
    sortKey: sortOption.key,
    direction: query.direction,
    items: itemPage.items.map((item) => summarizeItem(catalogue, item)),
    pager: buildPager(query.page, itemPage.hasMore, (page) =>
      appendQuery(path, { ...query, page }),
    ),
  };
}

export function registerContainerPages(app: App, context: Context): void {
  for (const url of ['/c/:id', '/c/:id/containers/:containerId']) {
    app.get(
      url,
      { config: PAGE_CONFIG, schema: { params: paramsSchema, querystring: querySchema } },
      async (request, reply) => {
        const { id, containerId = id } = request.params;
        const catalogue = await loadCatalogue(context, request, id);
        const page = await buildContainerPage(context, catalogue, containerId, request.query);
        return sendPage(reply, 'container', page);
      },
    );
  }
}
