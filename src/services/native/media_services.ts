import type { MediaServices } from '../media_services';
import { nativeCamera } from './camera';
import { nativePhotoFiles } from './photo_files';
import { nativePhotoLibrary } from './photo_library';

export function createNativeMediaServices(): MediaServices {
  return { camera: nativeCamera, photoLibrary: nativePhotoLibrary, photoFiles: nativePhotoFiles };
}
