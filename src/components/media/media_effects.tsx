import { usePhotoSync } from '@/hooks/use_photo_sync';

/** Mounted once while a user is signed in. */
export function MediaEffects(): null {
  usePhotoSync();
  return null;
}
