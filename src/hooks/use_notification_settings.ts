import { useQuery, useQueryClient } from '@tanstack/react-query';

import { listPushPlatforms } from '@/api/push_devices';
import type { PushPermission } from '@/services/push_service';

import { useIsOnline } from './use_is_online';
import { useServices } from './use_services';
import { useSession } from './use_session';

export const NOTIFICATION_SETTINGS_KEY = ['notificationSettings'];
const STORAGE_KEY = 'notifications.isEnabled';

export interface NotificationSettings {
  /** The Settings switch of this device, which is on until the user turns it off. */
  isEnabled: boolean;
  permission: PushPermission;
}

interface NotificationSettingsState {
  /** `undefined` while loading. */
  settings: NotificationSettings | undefined;
  setIsEnabled: (isEnabled: boolean) => Promise<void>;
  requestPermission: () => Promise<PushPermission>;
}

export function useNotificationSettings(): NotificationSettingsState {
  const { push, settingsStorage } = useServices();
  const queryClient = useQueryClient();
  const { data: settings } = useQuery({
    queryKey: NOTIFICATION_SETTINGS_KEY,
    queryFn: async () => ({
      isEnabled: (await settingsStorage.getItem(STORAGE_KEY)) !== 'false',
      permission: await push.getPermission(),
    }),
  });

  async function setIsEnabled(isEnabled: boolean): Promise<void> {
    await settingsStorage.setItem(STORAGE_KEY, String(isEnabled));
    await queryClient.invalidateQueries({ queryKey: NOTIFICATION_SETTINGS_KEY });
  }

  async function requestPermission(): Promise<PushPermission> {
    const permission = await push.requestPermission();
    await queryClient.invalidateQueries({ queryKey: NOTIFICATION_SETTINGS_KEY });
    return permission;
  }

  return { settings, setIsEnabled, requestPermission };
}

/** Whether the server can send to this device's platform. `true` until the server has answered. */
export function useIsPushAvailable(): boolean {
  const { api } = useSession();
  const { push } = useServices();
  const { data: platforms } = useQuery({
    queryKey: ['pushPlatforms'],
    queryFn: () => listPushPlatforms(api),
    enabled: useIsOnline(),
    staleTime: Infinity,
  });
  return platforms?.includes(push.platform) ?? true;
}
