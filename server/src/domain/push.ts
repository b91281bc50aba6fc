export const PUSH_PLATFORMS = ['ios', 'android'] as const;
export type PushPlatform = (typeof PUSH_PLATFORMS)[number];

/** The Android notification channel that the app creates and the server addresses. */
export const NOTIFICATION_CHANNEL_ID = 'updates';

/** The minimum time between two notifications to one watcher about one collection. */
export const NOTIFICATION_INTERVAL_MINUTES = 5;

/** The address of one app installation at its platform's push service. */
export interface PushDevice {
  platform: PushPlatform;
  token: string;
  /** Whether the token belongs to the APNs sandbox, as in an iOS development build. */
  isSandbox: boolean;
}

export interface PushPayload {
  title: string;
  body: string;
  collectionId: string;
}
