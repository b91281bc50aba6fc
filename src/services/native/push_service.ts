import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { NOTIFICATION_CHANNEL_ID } from '@domain/push';

import type { PushPermission, PushService } from '../push_service';

function toPushPermission(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
    name: 'Watched collections',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function createNativePushService(): PushService {
  // Without a handler, a notification that arrives in the foreground is not displayed.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    platform: Platform.OS === 'android' ? 'android' : 'ios',

    async getPermission() {
      return toPushPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      // Android 13 shows the prompt only to an app that has a channel.
      await createAndroidChannel();
      return toPushPermission(await Notifications.requestPermissionsAsync());
    },

    async register() {
      // Android 12 and older grant the permission without `requestPermission`.
      await createAndroidChannel();
      const { data: token } = await Notifications.getDevicePushTokenAsync();
      if (Platform.OS === 'android') return { platform: 'android', token, isSandbox: false };
      const environment = await getIosPushNotificationServiceEnvironmentAsync();
      return { platform: 'ios', token, isSandbox: environment === 'development' };
    },

    unregister: Notifications.unregisterForNotificationsAsync,

    onNotification(listener) {
      function emitNotification({ request }: Notifications.Notification, isTapped: boolean): void {
        const collectionId = request.content.data?.collectionId;
        if (typeof collectionId === 'string') listener({ collectionId, isTapped });
      }
      function emitTap({ notification }: Notifications.NotificationResponse): void {
        // The module keeps the last response, which the next subscriber would handle again.
        Notifications.clearLastNotificationResponse();
        emitNotification(notification, true);
      }

      const subscriptions = [
        Notifications.addNotificationReceivedListener((event) => emitNotification(event, false)),
        Notifications.addNotificationResponseReceivedListener(emitTap),
      ];
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) emitTap(launchResponse);

      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
