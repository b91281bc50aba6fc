import { z } from 'zod';

import { parseEnvironment } from '../config.ts';
import type { CoreDependencies } from '../context.ts';
import { SOURCE_TIMEOUT_MS } from '../modules/lookup/service.ts';
import type { MediaDependencies } from '../modules/media.ts';
import { createBarcodeSource, SOURCE_NAMES } from './barcodes/create_sources.ts';
import { FileSystemPhotoStorage } from './photos/file_system_photo_storage.ts';

const PROVIDER_URLS = {
  open_library: 'https://openlibrary.org',
  open_food_facts: 'https://world.openfoodfacts.org',
  upcitemdb: 'https://api.upcitemdb.com',
  musicbrainz: 'https://musicbrainz.org',
  cover_art_archive: 'https://coverartarchive.org',
};

const environmentSchema = z.object({
  BARCODE_SOURCES: z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(z.enum(SOURCE_NAMES))),
  BARCODE_CONTACT_EMAIL: z.email().optional(),
  UPCITEMDB_KEY: z.string().optional(),
});

export function createMediaIntegrations(
  environment: NodeJS.ProcessEnv,
  { settings }: Pick<CoreDependencies, 'settings'>,
): MediaDependencies {
  const variables = parseEnvironment(environmentSchema, environment);
  const sources = variables.BARCODE_SOURCES.map((name) =>
    createBarcodeSource(name, {
      userAgent: `Vitrine/1.0 (${variables.BARCODE_CONTACT_EMAIL ?? settings.publicUrl})`,
      baseUrls: PROVIDER_URLS,
      upcItemDbKey: variables.UPCITEMDB_KEY,
    }),
  );
  return {
    photoStorage: new FileSystemPhotoStorage(settings.storageDirectory),
    barcodeLookup: { sources, timeoutMs: SOURCE_TIMEOUT_MS },
  };
}
