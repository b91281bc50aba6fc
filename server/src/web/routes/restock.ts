import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import type { Item } from '../../domain/model.ts';
import { sortNaturally } from '../../domain/sort_key.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { listRestockItems } from '../../modules/items/restock.ts';
import { appendQuery } from '../paths.ts';
import { sendPage } from '../rendering.ts';
import { PAGE_CONFIG } from '../session.ts';
import { type Catalogue, formatContainerPath, loadCatalogue } from '../views/catalogue.ts';
import { type ItemSummary, summarizeItem } from '../views/items.ts';
import { buildPager, getPageRange, pageNumberSchema } from '../views/paging.ts';

/** Large, so that most lists print from one page. */
const RESTOCK_PAGE_SIZE = 500;

interface RestockGroup {
  path: string;
  items: ItemSummary[];
}

function groupByContainer(catalogue: Catalogue, items: Item[]): RestockGroup[] {
  const groupsByContainerId = new Map<string, RestockGroup>();
  for (const item of items) {
    const group = groupsByContainerId.get(item.containerId) ?? {
      path: formatContainerPath(catalogue, item.containerId),
      items: [],
    };
    group.items.push(summarizeItem(catalogue, item));
    groupsByContainerId.set(item.containerId, group);
  }
  return sortNaturally([...groupsByContainerId.values()], (group) => group.path);
}

export function registerRestockPage(app: App, context: Context): void {
  app.get(
    '/c/:id/restock',
    {
      config: PAGE_CONFIG,
      schema: { params: idParamsSchema, querystring: z.object({ page: pageNumberSchema }) },
    },
    async (request, reply) => {
      const catalogue = await loadCatalogue(context, request, request.params.id);
      const range = getPageRange(request.query.page, RESTOCK_PAGE_SIZE);
      const { items, hasMore } = await listRestockItems(context.database, catalogue.access, range);
      return sendPage(reply, 'restock', {
        catalogue,
        title: 'Restock list',
        groups: groupByContainer(catalogue, items),
        pager: buildPager(request.query.page, hasMore, (page) =>
          appendQuery(`${catalogue.collectionPath}/restock`, { page }),
        ),
      });
    },
  );
}
