import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { getItem } from '../../modules/items/reading.ts';
import { sendPhoto } from '../../modules/photos/serving.ts';
import { getAppUrl, getPhotoUrl, getSearchPath } from '../paths.ts';
import { sendPage } from '../rendering.ts';
import { findUserId, PAGE_CONFIG } from '../session.ts';
import { buildBreadcrumb, buildLinkPreview, loadCatalogue } from '../views/catalogue.ts';
import { findCoverUrl, formatValues, summarizeItem } from '../views/items.ts';

const itemParamsSchema = idParamsSchema.extend({ itemId: idSchema });
const imageParamsSchema = z.object({ photoId: idSchema, variant: z.enum(['full', 'thumbnail']) });

export function registerItemPages(app: App, context: Context): void {
  app.get(
    '/c/:id/items/:itemId',
    { config: PAGE_CONFIG, schema: { params: itemParamsSchema } },
    async (request, reply) => {
      const { id, itemId } = request.params;
      const catalogue = await loadCatalogue(context, request, id);
      const item = await getItem(context.database, catalogue.access, itemId);
      const summary = summarizeItem(catalogue, item);
      return sendPage(reply, 'item', {
        catalogue,
        title: item.name,
        linkPreview: buildLinkPreview(catalogue, {
          description: item.description || `From ${catalogue.collection.name} on Vitrine`,
          imageUrl: findCoverUrl([item]),
        }),
        appUrl: getAppUrl(summary.href),
        breadcrumb: buildBreadcrumb(catalogue, item.containerId),
        item,
        summary,
        values: formatValues(item, catalogue.fields),
        tags: item.tags.map((tag) => ({ label: tag, href: getSearchPath(id, { tag }) })),
        photos: item.photos.map((photo) => ({
          url: getPhotoUrl(photo, 'full'),
          thumbnailUrl: getPhotoUrl(photo, 'thumbnail'),
        })),
      });
    },
  );

  app.get(
    '/site/photos/:photoId/:variant',
    { config: PAGE_CONFIG, schema: { params: imageParamsSchema } },
    (request, reply) =>
      sendPhoto(context, reply, { ...request.params, userId: findUserId(request) }),
  );
}
