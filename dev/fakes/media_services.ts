import type { MediaServices } from '@/services/media_services';

import { browserPhotoFiles, selectImageFiles } from './browser_photo_files';
import { createFakeCamera, type FakeCamera } from './fake_camera';
import { FakePhotoFiles } from './fake_photo_files';
import { FakePhotoLibrary } from './fake_photo_library';

export interface FakeMediaServices extends MediaServices {
  camera: FakeCamera;
  photoLibrary: FakePhotoLibrary;
}

export function createFakeMediaServices(): FakeMediaServices {
  return {
    camera: createFakeCamera(),
    photoLibrary: new FakePhotoLibrary(),
    photoFiles: new FakePhotoFiles(),
  };
}

/** For the preview: real images, chosen from disk and kept across reloads. */
export function createBrowserMediaServices(): FakeMediaServices {
  return {
    camera: createFakeCamera(),
    photoLibrary: new FakePhotoLibrary(selectImageFiles),
    photoFiles: browserPhotoFiles,
  };
}
