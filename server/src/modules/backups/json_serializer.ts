import type { Item } from '../../domain/model.ts';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeaderSchema,
  type BackupHeader,
  type BackupItem,
} from './backup_format.ts';
import { getPhotoFileName, type ExportSerializer, type ExportSubject } from './write_export.ts';

/** Writes the backup document with one item per line. */
export function createJsonSerializer({
  collection,
  fields,
  containers,
}: ExportSubject): ExportSerializer {
  const toReference = (containerId: string | null): string | null =>
    containerId === collection.id ? null : containerId;
  // Parsing removes the properties that are not part of the format, such as the owner's id.
  const header = backupHeaderSchema.omit({ itemCount: true }).parse({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date().toISOString(),
    collection,
    fields,
    containers: containers
      .filter(({ id }) => id !== collection.id)
      .map(({ id, parentId, name }) => ({ id, parentId: toReference(parentId), name })),
  } satisfies Omit<BackupHeader, 'itemCount'>);

  const toBackupItem = (item: Item): BackupItem => ({
    containerId: toReference(item.containerId),
    name: item.name,
    description: item.description,
    qtyHeld: item.qtyHeld,
    qtyWanted: item.qtyWanted,
    barcode: item.barcode,
    fieldValues: item.fieldValues,
    tags: item.tags,
    photos: item.photos.map(({ id, sourceUrl }) =>
      sourceUrl ? { url: sourceUrl } : { file: getPhotoFileName(id) },
    ),
    createdAt: item.createdAt,
    updatedAt: item.updatedAt,
  });
  let writtenCount = 0;
  return {
    header: `${JSON.stringify(header).slice(0, -1)},"items":[`,
    serializeItems: (items) =>
      items
        .map((item) => `${writtenCount++ > 0 ? ',' : ''}\n${JSON.stringify(toBackupItem(item))}`)
        .join(''),
    getFooter: () => `\n],"itemCount":${writtenCount}}\n`,
  };
}
