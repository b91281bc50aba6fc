import type { CoreDependencies } from '../src/context.ts';
import { createBarcodeSource, SOURCE_NAMES } from '../src/integrations/barcodes/create_sources.ts';
import { FileSystemPhotoStorage } from '../src/integrations/photos/file_system_photo_storage.ts';
import { SOURCE_TIMEOUT_MS } from '../src/modules/lookup/service.ts';
import type { MediaDependencies } from '../src/modules/media.ts';
import { registerProductImageRoute, withLocalImages } from './barcodes/product_images.ts';
import { startProviderStandIn } from './barcodes/provider_stand_in.ts';
import { seedPhotos } from './seed/photos.ts';
import type { StandIns } from './stand_ins.ts';

/** The real barcode adapters, without quotas, against a local stand-in of their providers. */
export async function createMediaStandIns({
  settings,
}: CoreDependencies): Promise<StandIns<MediaDependencies>> {
  const providers = await startProviderStandIn();
  const sourceSettings = { userAgent: 'Vitrine/development', baseUrls: providers.baseUrls };
  const sources = SOURCE_NAMES.map((name) => ({
    ...withLocalImages(createBarcodeSource(name, sourceSettings), settings.publicUrl),
    quotas: [],
  }));
  return {
    dependencies: {
      photoStorage: new FileSystemPhotoStorage(settings.storageDirectory),
      barcodeLookup: { sources, timeoutMs: SOURCE_TIMEOUT_MS },
    },
    registerRoutes: registerProductImageRoute,
    seed: seedPhotos,
    close: () => providers.close(),
  };
}
