import type { PhotoLibraryService, PhotoPickResult } from '@/services/photo_services';

export class FakePhotoLibrary implements PhotoLibraryService {
  isDenied = false;

  /** `selectUris` stands in for the system picker. */
  constructor(public selectUris: () => Promise<string[]> = async () => []) {}

  async pickPhotos(maximumCount: number): Promise<PhotoPickResult> {
    if (this.isDenied) return { status: 'denied' };
    return { status: 'picked', uris: (await this.selectUris()).slice(0, maximumCount) };
  }
}
