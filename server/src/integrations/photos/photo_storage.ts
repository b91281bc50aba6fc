import type { Readable } from 'node:stream';

export const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

/** The JPEG bytes of each variant. */
export type PhotoImages = Record<PhotoVariant, Buffer>;

export interface StoredImage {
  stream: Readable;
  byteCount: number;
}

/** Immutable photo files, grouped by collection. A storage key belongs to one photo row. */
export interface PhotoStorage {
  /** Stores every variant durably and returns a new storage key. */
  save(collectionId: string, images: PhotoImages): Promise<string>;
  /** Resolves to `null` when the file does not exist. */
  open(storageKey: string, variant: PhotoVariant): Promise<StoredImage | null>;
  delete(storageKey: string): Promise<void>;
  deleteCollection(collectionId: string): Promise<void>;
}
