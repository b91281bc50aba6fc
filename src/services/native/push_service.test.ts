import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativePushService } from './push_service';

jest.mock('expo-application', () => ({
  getIosPushNotificationServiceEnvironmentAsync: async () => 'development',
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: 'device-token' }),
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

function mockLaunchTap(data: object): void {
  let response = {
    notification: { request: { content: { data } } },
  } as Notifications.NotificationResponse | null;
  jest.mocked(Notifications.getLastNotificationResponse).mockImplementation(() => response);
  jest.mocked(Notifications.clearLastNotificationResponse).mockImplementation(() => {
    response = null;
  });
}

it('registers the platform token with its APNs environment', async () => {
  expect(await createNativePushService().register()).toEqual({
    platform: Platform.OS,
    token: 'device-token',
    isSandbox: Platform.OS === 'ios',
  });
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reports the status %j as %s', async (status, expected) => {
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValue(status as Notifications.NotificationPermissionsStatus);

  expect(await createNativePushService().getPermission()).toBe(expected);
});

it('reports the tap that launched the app once', () => {
  mockLaunchTap({ collectionId: 'coins' });
  const service = createNativePushService();
  const listener = jest.fn();

  service.onNotification(listener);
  service.onNotification(listener);

  expect(listener.mock.calls).toEqual([[{ collectionId: 'coins', isTapped: true }]]);
});

it('ignores a notification without a collection id', () => {
  mockLaunchTap({});
  const listener = jest.fn();

  createNativePushService().onNotification(listener);

  expect(listener).not.toHaveBeenCalled();
});
