import { create } from 'zustand';

import type { UnsentPhoto } from '@/database/schema/photos';
import type { PhotoDirectories } from '@/services/photo_services';
import type { PhotoSync } from '@/sync/photos/photo_sync';

/** What the photo components need from the signed-in account. */
export interface PhotoAccess {
  directories: PhotoDirectories;
  /** The image source for a server-relative `path`. */
  getServerSource(path: string): { uri: string; headers: Record<string, string> };
  sync: PhotoSync;
}

interface PhotoState {
  /** `null` until the account's directories are open. */
  access: PhotoAccess | null;
  /** Mirrors the small `unsent_photos` table, so that a list row needs no query of its own. */
  unsentPhotos: UnsentPhoto[];
  /** Increments when an image that failed to load may have become available. */
  availabilityVersion: number;
}

export const usePhotoStore = create<PhotoState>(() => ({
  access: null,
  unsentPhotos: [],
  availabilityVersion: 0,
}));

/** For event handlers, which cannot run before the directories are open. */
export function getPhotoAccess(): PhotoAccess {
  const { access } = usePhotoStore.getState();
  if (!access) throw new Error('The photo directories are not open');
  return access;
}
