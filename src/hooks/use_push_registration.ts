import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { removePushDevice, savePushDevice } from '@/api/push_devices';

import { useIsOnline } from './use_is_online';
import { NOTIFICATION_SETTINGS_KEY, useNotificationSettings } from './use_notification_settings';
import { useServices } from './use_services';
import { useSession } from './use_session';
import { useSyncStatus } from './use_sync_status';

/**
 * Keeps the server's record of this device equal to the switch and the system permission. It is
 * sent again on each return to the foreground, because the token and the permission can both
 * change in the background.
 */
export function usePushRegistration(): void {
  const { appState, push } = useServices();
  const { api, onSignOut } = useSession();
  const queryClient = useQueryClient();
  const { settings } = useNotificationSettings();
  const isOnline = useIsOnline();
  const { isSignInRequired } = useSyncStatus();
  const canSend = isOnline && !isSignInRequired;
  const shouldReceive = settings && settings.isEnabled && settings.permission === 'granted';

  const { mutate: sendRegistration } = useMutation({
    mutationFn: async (isRegistered: boolean) =>
      isRegistered ? savePushDevice(api, await push.register()) : removePushDevice(api),
    // Requests of one scope run in order, so the last position of the switch wins.
    scope: { id: 'pushRegistration' },
    retry: 2,
  });

  useEffect(() => {
    if (shouldReceive === undefined) return;
    if (canSend) sendRegistration(shouldReceive);
    return appState.subscribe((isForeground) => {
      if (!isForeground) return;
      void queryClient.invalidateQueries({ queryKey: NOTIFICATION_SETTINGS_KEY });
      if (canSend && shouldReceive) sendRegistration(true);
    });
  }, [appState, canSend, queryClient, sendRegistration, shouldReceive]);

  // A sign-out without a network leaves the session on the server. Unregistering can fail or wait
  // for the network too, and must not hold up the sign-out.
  useEffect(
    () => onSignOut(async () => void push.unregister().catch(() => undefined)),
    [onSignOut, push],
  );
}
