import type { PushDevice, PushPlatform } from '@domain/push';

import type { Unsubscribe } from './core_services';

/** `denied`: only the system settings can grant the permission. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

export interface PushNotification {
  collectionId: string;
  /** `false` for a notification that arrived while the app was in the foreground. */
  isTapped: boolean;
}

export interface PushService {
  platform: PushPlatform;
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt if the permission is undetermined. */
  requestPermission(): Promise<PushPermission>;
  /** Registers with the platform's push service. Rejects when that service is unreachable. */
  register(): Promise<PushDevice>;
  /** Invalidates the device token, so that the server can no longer reach this device with it. */
  unregister(): Promise<void>;
  /** Also reports, once, the tap that launched the app. */
  onNotification(listener: (notification: PushNotification) => void): Unsubscribe;
}
