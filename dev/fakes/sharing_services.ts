import type { SharingServices } from '@/services/sharing_services';

export function createFakeSharingServices(): SharingServices {
  return {};
}
