import type { Services } from '../services';
import { createNativeCoreServices } from './core_services';
import { createNativeMediaServices } from './media_services';
import { createNativeSharingServices } from './sharing_services';
import { createNativeTransferServices } from './transfer_services';

export function createNativeServices(): Services {
  return {
    ...createNativeCoreServices(),
    ...createNativeMediaServices(),
    ...createNativeSharingServices(),
    ...createNativeTransferServices(),
  };
}
