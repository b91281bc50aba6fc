import type { MediaServices } from '../media_services';

export function createNativeMediaServices(): MediaServices {
  return {};
}
