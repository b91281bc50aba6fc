import type { SharingServices } from '@/services/sharing_services';

import { BrowserPasskeyService } from './browser_passkey_service';
import { FakePushService } from './fake_push_service';

export interface FakeSharingServices extends SharingServices {
  push: FakePushService;
}

export function createFakeSharingServices(): FakeSharingServices {
  return { push: new FakePushService(), passkeys: new BrowserPasskeyService() };
}
