import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { MAX_ITEMS_PER_COLLECTION } from '../../domain/limits.ts';
import { idParamsSchema, idSchema, limitEntries, textSchema } from '../../http/schemas.ts';
import { fieldValueSchema } from '../items/schemas.ts';
import { writeSchema } from '../sync/schemas.ts';
import { runRouteWrite } from '../sync/write_route.ts';
import { applyBulkEdit } from './service.ts';

/** Fits a selection of every item in a full collection. */
const BODY_LIMIT_BYTES = MAX_ITEMS_PER_COLLECTION * 100;

const bulkEditSchema = z.object({
  items: limitEntries(
    z.array(z.object({ id: idSchema, version: z.int() })),
    MAX_ITEMS_PER_COLLECTION,
  ),
  action: z.discriminatedUnion('type', [
    z.object({ type: z.literal('move'), containerId: idSchema }),
    z.object({ type: z.literal('addTags'), tags: limitEntries(z.array(z.string())) }),
    z.object({ type: z.literal('removeTags'), tags: limitEntries(z.array(textSchema)) }),
    z.object({
      type: z.literal('setField'),
      fieldId: idSchema,
      value: fieldValueSchema.nullable(),
    }),
    z.object({ type: z.literal('delete'), deletionId: idSchema }),
  ]),
});

export function registerBulkEditRoutes(app: App, context: Context): void {
  app.post(
    '/collections/:id/bulk-edits',
    {
      config: { policy: 'editContent' },
      bodyLimit: BODY_LIMIT_BYTES,
      schema: { ...writeSchema, params: idParamsSchema, body: bulkEditSchema },
    },
    (request) => {
      const { items, action } = request.body;
      return runRouteWrite(
        context,
        request,
        { type: 'collection', id: request.params.id },
        (write) => applyBulkEdit(write, items, action),
      );
    },
  );
}
