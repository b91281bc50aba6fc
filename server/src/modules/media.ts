import type { Area } from '../area.ts';
import type { BarcodeSource } from '../integrations/barcodes/barcode_source.ts';
import type { PhotoStorage } from '../integrations/photos/photo_storage.ts';
import { registerLookupRoutes } from './lookup/routes.ts';

export interface MediaDependencies {
  photoStorage: PhotoStorage;
  /** `sources` are tried in order, each for at most `timeoutMs`. */
  barcodeLookup: { sources: BarcodeSource[]; timeoutMs: number };
}

export const mediaArea: Area = {
  registerRoutes(app, context) {
    registerLookupRoutes(app, context);
  },
};
