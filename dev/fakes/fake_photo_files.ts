import type { PhotoDirectories, PhotoDirectory, PhotoFileService } from '@/services/photo_services';

/** Holds bytes in memory. An imported photo's bytes are the text of its source URI. */
class FakePhotoDirectory implements PhotoDirectory {
  private readonly files = new Map<string, Uint8Array<ArrayBuffer>>();

  constructor(private readonly name: string) {}

  findUri(photoId: string): string | null {
    return this.files.has(photoId) ? `file:///${this.name}/${photoId}.jpg` : null;
  }

  listPhotoIds(): string[] {
    return [...this.files.keys()];
  }

  importPhoto(photoId: string, sourceUri: string): Promise<void> {
    return this.writeBytes(photoId, new TextEncoder().encode(sourceUri));
  }

  async writeBytes(photoId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    this.files.set(photoId, bytes);
  }

  async readDataUri(photoId: string): Promise<string> {
    return `data:image/jpeg;base64,${btoa(String.fromCharCode(...this.readBytes(photoId)))}`;
  }

  appendToForm(photoId: string, form: FormData, fieldName: string): void {
    form.append(fieldName, new Blob([this.readBytes(photoId)]), `${photoId}.jpg`);
  }

  async deletePhoto(photoId: string): Promise<void> {
    this.files.delete(photoId);
  }

  private readBytes(photoId: string): Uint8Array<ArrayBuffer> {
    const bytes = this.files.get(photoId);
    if (!bytes) throw new Error(`Directory ${this.name} has no file for photoId ${photoId}`);
    return bytes;
  }
}

export class FakePhotoFiles implements PhotoFileService {
  readonly directoriesByAccountKey = new Map<string, PhotoDirectories>();

  async openDirectories(accountKey: string): Promise<PhotoDirectories> {
    const directories = this.directoriesByAccountKey.get(accountKey) ?? {
      originals: new FakePhotoDirectory('originals'),
      thumbnails: new FakePhotoDirectory('thumbnails'),
    };
    this.directoriesByAccountKey.set(accountKey, directories);
    return directories;
  }

  async deleteDirectories(accountKey: string): Promise<void> {
    this.directoriesByAccountKey.delete(accountKey);
  }
}
