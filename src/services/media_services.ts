import type { CameraService } from './camera_service';
import type { PhotoFileService, PhotoLibraryService } from './photo_services';

export interface MediaServices {
  camera: CameraService;
  photoLibrary: PhotoLibraryService;
  photoFiles: PhotoFileService;
}
