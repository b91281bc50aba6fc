import { randomUUID } from 'node:crypto';
import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  PHOTO_VARIANTS,
  type PhotoImages,
  type PhotoStorage,
  type PhotoVariant,
  type StoredImage,
} from './photo_storage.ts';

/** Keeps `<storageDirectory>/photos/<collectionId>/<random id>.<variant>.jpg`. */
export class FileSystemPhotoStorage implements PhotoStorage {
  private readonly rootDirectory: string;

  constructor(storageDirectory: string) {
    this.rootDirectory = path.resolve(storageDirectory, 'photos');
  }

  async save(collectionId: string, images: PhotoImages): Promise<string> {
    const storageKey = `${collectionId}/${randomUUID()}`;
    await mkdir(path.join(this.rootDirectory, collectionId), { recursive: true });
    try {
      for (const variant of PHOTO_VARIANTS) {
        await writeFile(this.getFilePath(storageKey, variant), images[variant], { flush: true });
      }
    } catch (error) {
      await this.delete(storageKey);
      throw error;
    }
    return storageKey;
  }

  async open(storageKey: string, variant: PhotoVariant): Promise<StoredImage | null> {
    try {
      const file = await open(this.getFilePath(storageKey, variant));
      const { size } = await file.stat();
      return { stream: file.createReadStream(), byteCount: size };
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
      throw error;
    }
  }

  async delete(storageKey: string): Promise<void> {
    for (const variant of PHOTO_VARIANTS) {
      await rm(this.getFilePath(storageKey, variant), { force: true });
    }
  }

  async deleteCollection(collectionId: string): Promise<void> {
    await rm(path.join(this.rootDirectory, collectionId), { recursive: true, force: true });
  }

  private getFilePath(storageKey: string, variant: PhotoVariant): string {
    return path.join(this.rootDirectory, `${storageKey}.${variant}.jpg`);
  }
}
