import { Mutex } from 'async-mutex';

import { hasStatus } from '@/api/api_error';
import type { UnsentPhoto } from '@/database/schema/photos';
import {
  deleteUnsentPhoto,
  isOriginalInUse,
  readUnsentPhotos,
  updateUnsentPhoto,
} from '@/database/unsent_photos';
import type { NetworkService } from '@/services/core_services';

import type { PhotoSyncContext } from './photo_sync_context';
import { syncThumbnails } from './thumbnail_downloads';
import { uploadUnsentPhotos } from './uploads';

/** Keeps a persistent failure, such as a full disk, from becoming a busy loop. */
const FAILURE_PAUSE_MS = 5_000;

type PhotoSyncResources = Pick<PhotoSyncContext, 'database' | 'api' | 'engine' | 'directories'>;

export interface PhotoSyncOptions extends PhotoSyncResources {
  network: NetworkService;
  onUnsentPhotos(photos: UnsentPhoto[]): void;
  /** An image that failed to load may be available now. */
  onAvailabilityChange(): void;
}

export interface PhotoSync {
  /** Call it after a transaction that changed `unsent_photos`. Resolves once they are published. */
  notifyPhotosChanged(): Promise<void>;
  retryUpload(photoId: string): Promise<void>;
  discardPhoto(photoId: string): Promise<void>;
  stop(): void;
}

/** Deletes the files of photos that were removed, or whose editor never saved. */
async function deleteUnusedOriginals({ database, directories }: PhotoSyncResources): Promise<void> {
  for (const photoId of directories.originals.listPhotoIds()) {
    if (!(await isOriginalInUse(database.reader, photoId))) {
      await directories.originals.deletePhoto(photoId);
    }
  }
}

/** Uploads photos and downloads thumbnails beside the change queue, after each successful sync. */
export function startPhotoSync(options: PhotoSyncOptions): PhotoSync {
  const { database, api, engine, directories, network } = options;
  const timers = new Set<ReturnType<typeof setTimeout>>();
  let isStopped = false;
  let publishedJson: string | undefined;

  function canTransfer(): boolean {
    const { isServerReachable, isSignInRequired } = engine.store.getState();
    return !isStopped && network.isOnline() && isServerReachable && !isSignInRequired;
  }

  /** Never resolves after `stop`, which ends the task that waits. */
  function sleep(durationMs: number): Promise<void> {
    return new Promise((resolve) => {
      if (isStopped) return;
      const timer = setTimeout(() => {
        timers.delete(timer);
        resolve();
      }, durationMs);
      timers.add(timer);
    });
  }

  function reportError(error: unknown): void {
    if (!isStopped && !hasStatus(error, 0)) console.warn('Photo sync failed.', error);
  }

  /** Returns the function that requests a run. Requests during a run share the next one. */
  function createSerialTask(task: (context: PhotoSyncContext) => Promise<void>): () => void {
    const mutex = new Mutex();
    let isRequested = false;
    return () => {
      if (isRequested) return;
      isRequested = true;
      void mutex.runExclusive(async () => {
        isRequested = false;
        try {
          if (!isStopped) await task(context);
        } catch (error) {
          reportError(error);
          await sleep(FAILURE_PAUSE_MS);
        }
      });
    };
  }

  async function publishUnsentPhotos(): Promise<void> {
    try {
      const photos = await readUnsentPhotos(database.reader);
      const json = JSON.stringify(photos);
      if (!isStopped && json !== publishedJson) options.onUnsentPhotos(photos);
      publishedJson = json;
    } catch (error) {
      reportError(error);
    }
  }

  const context: PhotoSyncContext = {
    database,
    api,
    engine,
    directories,
    canTransfer,
    sleep,
    onUnsentPhotosChange: () => void publishUnsentPhotos(),
    onThumbnailsStored: options.onAvailabilityChange,
  };
  const requestUploads = createSerialTask(uploadUnsentPhotos);
  const requestThumbnails = createSerialTask(syncThumbnails);

  function notifyPhotosChanged(): Promise<void> {
    requestUploads();
    return publishUnsentPhotos();
  }

  const unsubscribe = engine.store.subscribe((state, previousState) => {
    if (state.problemCount !== previousState.problemCount) requestUploads();
    if (state.lastSyncedAt === previousState.lastSyncedAt) return;
    requestUploads();
    requestThumbnails();
    if (!previousState.isServerReachable) options.onAvailabilityChange();
  });
  const unsubscribeFromNetwork = network.subscribe((isOnline) => {
    if (isOnline) options.onAvailabilityChange();
  });
  deleteUnusedOriginals(options).catch(reportError);
  requestThumbnails();
  void notifyPhotosChanged();

  return {
    notifyPhotosChanged,
    async retryUpload(photoId) {
      await updateUnsentPhoto(database.reader, photoId, { failureCount: 0, errorCode: null });
      await notifyPhotosChanged();
    },
    async discardPhoto(photoId) {
      await deleteUnsentPhoto(database.reader, photoId);
      await publishUnsentPhotos();
      await directories.originals.deletePhoto(photoId);
    },
    stop() {
      isStopped = true;
      unsubscribe();
      unsubscribeFromNetwork();
      timers.forEach(clearTimeout);
    },
  };
}
