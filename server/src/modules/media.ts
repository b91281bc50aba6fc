import type { Area } from '../area.ts';
import { idParamsSchema } from '../http/schemas.ts';
import type { BarcodeSource } from '../integrations/barcodes/barcode_source.ts';
import type { PhotoStorage } from '../integrations/photos/photo_storage.ts';
import { addJob } from '../jobs/add_job.ts';
import { deleteExpiredAnswers } from './lookup/cache.ts';
import { registerLookupRoutes } from './lookup/routes.ts';
import {
  DELETE_PHOTO_FILES_TASK,
  deleteCollectionFiles,
  deletePhotoFiles,
  purgeDeletedContent,
} from './photos/purge.ts';
import { registerPhotoRoutes } from './photos/routes.ts';

export interface MediaDependencies {
  photoStorage: PhotoStorage;
  /** `sources` are tried in order, each for at most `timeoutMs`. */
  barcodeLookup: { sources: BarcodeSource[]; timeoutMs: number };
}

export const mediaArea: Area = {
  async registerRoutes(app, context) {
    registerLookupRoutes(app, context);
    await registerPhotoRoutes(app, context);
  },
  hooks: {
    onCollectionDelete: (_context, transaction, id) =>
      addJob(transaction, 'delete_collection_files', { id }),
  },
  createTasks: (context) => ({
    purge_deleted_content: () => purgeDeletedContent(context),
    [DELETE_PHOTO_FILES_TASK]: (payload) => deletePhotoFiles(context, payload),
    delete_expired_lookups: () => deleteExpiredAnswers(context.database),
    delete_collection_files: (payload) =>
      deleteCollectionFiles(context, idParamsSchema.parse(payload).id),
  }),
  crontab: ['15 3 * * * purge_deleted_content ?fill=1d', '45 3 * * * delete_expired_lookups'],
};
