import type { PasskeyService } from './passkey_service';
import type { PushService } from './push_service';

export interface SharingServices {
  push: PushService;
  passkeys: PasskeyService;
}
