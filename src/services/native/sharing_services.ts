import type { SharingServices } from '../sharing_services';

export function createNativeSharingServices(): SharingServices {
  return {};
}
