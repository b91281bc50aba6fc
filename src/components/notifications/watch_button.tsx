import type { ReactElement } from 'react';

import { showSharingError } from '@/components/sharing/sharing_errors';
import { IconButton } from '@/components/ui/icon_button';
import { showToast } from '@/components/ui/toast';
import { useIsPushAvailable, useNotificationSettings } from '@/hooks/use_notification_settings';
import { useServices } from '@/hooks/use_services';
import { useSubmitChange } from '@/hooks/use_submit_change';
import type { Collection } from '@domain/model';

interface WatchButtonProps {
  collection: Pick<Collection, 'id' | 'isWatched'>;
}

/** The bell. The first watch is the moment at which the app asks for the permission. */
export function WatchButton({ collection: { id, isWatched } }: WatchButtonProps): ReactElement {
  const { haptics, system } = useServices();
  const submit = useSubmitChange();
  const { settings, setIsEnabled, requestPermission } = useNotificationSettings();
  const isPushAvailable = useIsPushAvailable();

  async function enableNotifications(): Promise<void> {
    await setIsEnabled(true);
    await confirmWatch(true);
  }

  async function confirmWatch(isEnabled: boolean): Promise<void> {
    if (!isPushAvailable) {
      showToast('Watching, but this server does not send notifications.');
    } else if (!isEnabled) {
      showToast('Watching, but notifications are off on this phone.', {
        action: { label: 'Turn on', onPress: () => enableNotifications().catch(showSharingError) },
      });
    } else if ((await requestPermission()) !== 'granted') {
      showToast('Watching, but Vitrine is not allowed to notify you.', {
        action: { label: 'Open settings', onPress: () => system.openSettings() },
      });
    } else {
      showToast('Watching. You’ll be notified when someone changes an item.');
    }
  }

  async function toggleWatch(): Promise<void> {
    haptics.play('selection');
    await submit(id, { kind: 'collection.watch', id, isWatched: !isWatched });
    if (isWatched) showToast('No longer watching');
    else await confirmWatch(settings?.isEnabled ?? true);
  }

  return (
    <IconButton
      icon={isWatched ? 'bell' : 'bell-outline'}
      label={isWatched ? 'Stop watching' : 'Watch'}
      onPress={() => toggleWatch().catch(showSharingError)}
    />
  );
}
