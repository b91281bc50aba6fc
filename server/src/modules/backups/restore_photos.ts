import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Context } from '../../context.ts';
import { MAX_PHOTO_DIMENSION } from '../../domain/photos.ts';
import { POSITION_STEP } from '../../domain/positions.ts';
import type { PhotoImages } from '../../integrations/photos/photo_storage.ts';
import { InvalidPhotoError, processPhoto } from '../../integrations/photos/process_photo.ts';
import type { PhotoSource } from '../items/storage/photos.ts';
import type { BackupItem } from './backup_format.ts';
import type { BackupSource } from './backup_source.ts';

const JPEG_END = Buffer.from([0xff, 0xd9]);

/** Stores an item's photos in their order. A missing or damaged one is left out. */
export async function restorePhotos(
  context: Context,
  collectionId: string,
  source: BackupSource,
  photos: BackupItem['photos'],
): Promise<PhotoSource[]> {
  const rows: PhotoSource[] = [];
  for (const photo of photos) {
    const row = { id: randomUUID(), position: (rows.length + 1) * POSITION_STEP };
    if ('url' in photo) {
      rows.push({ ...row, storageKey: null, sourceUrl: photo.url });
      continue;
    }
    const bytes = await source.readPhoto(photo.file);
    const images = bytes && (await prepareImages(bytes));
    if (!images) continue;
    rows.push({
      ...row,
      storageKey: await context.photoStorage.save(collectionId, images),
      sourceUrl: null,
    });
  }
  return rows;
}

/** Keeps the bytes of a photo that is already in stored form, since encoding again would degrade it. */
async function prepareImages(bytes: Buffer): Promise<PhotoImages | null> {
  try {
    const images = await processPhoto(bytes);
    const { format, width, height, exif, xmp, iptc } = await sharp(bytes).metadata();
    const isStoredForm =
      format === 'jpeg' &&
      Math.max(width, height) <= MAX_PHOTO_DIMENSION &&
      !(exif ?? xmp ?? iptc) &&
      bytes.indexOf(JPEG_END) === bytes.length - JPEG_END.length;
    return isStoredForm ? { ...images, full: bytes } : images;
  } catch (error) {
    if (error instanceof InvalidPhotoError) return null;
    throw error;
  }
}
