import type { CoreServices } from './core_services';
import type { MediaServices } from './media_services';
import type { SharingServices } from './sharing_services';
import type { TransferServices } from './transfer_services';

/** Everything that the app needs from the device. An entry point hands it to `createApp`. */
export type Services = CoreServices & MediaServices & SharingServices & TransferServices;
