import type { MediaServices } from '@/services/media_services';

export function createFakeMediaServices(): MediaServices {
  return {};
}
