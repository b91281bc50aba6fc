import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import type { Context } from '../../src/context.ts';
import { collections, fieldDefs, items } from '../../src/database/schema/index.ts';
import { createPhoto } from '../../src/modules/photos/upload.ts';
import { drawItemPictures, renderPicture } from '../pictures/item_pictures.ts';

async function seedCollectionPhotos(
  context: Context,
  { id, icon, ownerId }: typeof collections.$inferSelect,
): Promise<void> {
  const { database } = context;
  const fields = await database.select().from(fieldDefs).where(eq(fieldDefs.collectionId, id));
  const yearFieldId = fields.find((field) => field.label === 'Year')?.id ?? '';
  const itemRows = await database
    .select()
    .from(items)
    .where(eq(items.collectionId, id))
    .orderBy(items.containerId, items.position);

  for (const [itemIndex, { id: itemId, name, tags, fieldValues }] of itemRows.entries()) {
    const year = String(fieldValues[yearFieldId] ?? '');
    for (const svg of drawItemPictures({ icon, name, year, tags, itemIndex })) {
      const file = await renderPicture(svg);
      await createPhoto(context, { userId: ownerId }, { id: randomUUID(), itemId, file });
    }
  }
}

/** Draws a picture for each item of the demo collections. */
export async function seedPhotos(context: Context): Promise<void> {
  const collectionRows = await context.database.select().from(collections);
  await Promise.all(collectionRows.map((collection) => seedCollectionPhotos(context, collection)));
}
