import type { SharingServices } from '../sharing_services';
import { createNativePasskeyService } from './passkey_service';
import { createNativePushService } from './push_service';

export function createNativeSharingServices(): SharingServices {
  return { push: createNativePushService(), passkeys: createNativePasskeyService() };
}
