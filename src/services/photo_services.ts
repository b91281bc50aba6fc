/** `uris` is empty when the user cancels. */
export type PhotoPickResult = { status: 'picked'; uris: string[] } | { status: 'denied' };

export interface PhotoLibraryService {
  pickPhotos(maximumCount: number): Promise<PhotoPickResult>;
}

export interface PhotoImportOptions {
  /** Crops the photo to its central square. */
  isSquare: boolean;
}

/** JPEG files by photo id, in storage that the system does not clear. */
export interface PhotoDirectory {
  /** Returns `null` when the file does not exist. Synchronous, so that a row renders in one pass. */
  findUri(photoId: string): string | null;
  listPhotoIds(): string[];
  /** Moves the temporary image at `sourceUri` here: upright, resized and without metadata. */
  importPhoto(photoId: string, sourceUri: string, options: PhotoImportOptions): Promise<void>;
  writeBytes(photoId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  readDataUri(photoId: string): Promise<string>;
  appendToForm(photoId: string, form: FormData, fieldName: string): void;
  /** Does nothing when the file does not exist. */
  deletePhoto(photoId: string): Promise<void>;
}

export interface PhotoDirectories {
  /** Photos taken on this device, until they are uploaded. */
  originals: PhotoDirectory;
  thumbnails: PhotoDirectory;
}

export interface PhotoFileService {
  openDirectories(accountKey: string): Promise<PhotoDirectories>;
  deleteDirectories(accountKey: string): Promise<void>;
}
