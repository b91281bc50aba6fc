import type { ApiClient } from '@/api/api_client';
import type { Database } from '@/database/database';
import type { PhotoDirectories } from '@/services/photo_services';

import type { SyncEngine } from '../sync_engine';

export interface PhotoSyncContext {
  database: Database;
  api: ApiClient;
  engine: SyncEngine;
  directories: PhotoDirectories;
  /** False while offline, while sign-in is required, and after the session has closed. */
  canTransfer(): boolean;
  /** Resolves after `durationMs`. */
  sleep(durationMs: number): Promise<void>;
  /** Called after `unsent_photos` has changed. */
  onUnsentPhotosChange(): void;
  onThumbnailsStored(): void;
}
