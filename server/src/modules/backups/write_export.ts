import { appendFile, writeFile } from 'node:fs/promises';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { readSnapshot, type Executor } from '../../database/connection.ts';
import { items, photos } from '../../database/schema/index.ts';
import type { Field, Item } from '../../domain/model.ts';
import { authorize, type CollectionRow } from '../collections/access.ts';
import { listFields } from '../fields/reading.ts';
import type { ReportProgress } from '../imports/progress.ts';
import { listLiveContainers, readItemBatches, type ContainerNode } from './read_collection.ts';

/** A collection without its items. */
export interface ExportSubject {
  collection: CollectionRow;
  fields: Field[];
  containers: ContainerNode[];
}

/** The text of one file format, in the order in which it is written. */
export interface ExportSerializer {
  header: string;
  serializeItems: (items: Item[]) => string;
  getFooter: () => string;
}

export interface ExportRequest {
  userId: string;
  collectionId: string;
  files: { path: string; createSerializer: (subject: ExportSubject) => ExportSerializer }[];
  reportProgress?: ReportProgress;
}

export interface ExportResult {
  collection: CollectionRow;
  photos: { fileName: string; storageKey: string }[];
}

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}

/** Writes local files from one snapshot, so that no slow download holds a database connection. */
export function writeExport(context: Context, request: ExportRequest): Promise<ExportResult> {
  const { userId, collectionId } = request;
  return readSnapshot(context.database, async (snapshot) => {
    const access = await authorize(snapshot, userId, collectionId, 'manageCollection');
    const { collection } = access;
    const fields = await listFields(snapshot, access);
    const containers = await listLiveContainers(snapshot, collectionId);
    const files = request.files.map(({ path, createSerializer }) => ({
      path,
      ...createSerializer({ collection, fields, containers }),
    }));

    for (const { path, header } of files) await writeFile(path, header);
    let writtenCount = 0;
    for await (const batch of readItemBatches(snapshot, collectionId, containers)) {
      for (const { path, serializeItems } of files) await appendFile(path, serializeItems(batch));
      writtenCount += batch.length;
      await request.reportProgress?.(writtenCount / collection.itemCount);
    }
    for (const { path, getFooter } of files) await appendFile(path, getFooter());
    return { collection, photos: await listStoredPhotos(snapshot, collectionId) };
  });
}

async function listStoredPhotos(
  executor: Executor,
  collectionId: string,
): Promise<ExportResult['photos']> {
  const rows = await executor
    .select({ id: photos.id, storageKey: photos.storageKey })
    .from(photos)
    .innerJoin(items, eq(items.id, photos.itemId))
    .where(
      and(
        eq(photos.collectionId, collectionId),
        isNotNull(photos.storageKey),
        isNull(photos.deletedAt),
        isNull(items.deletedAt),
      ),
    );
  return rows.flatMap(({ id, storageKey }) =>
    storageKey ? [{ fileName: getPhotoFileName(id), storageKey }] : [],
  );
}
