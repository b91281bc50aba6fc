import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { showSharingError } from '@/components/sharing/sharing_errors';
import { Card, CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list_row';
import { Notice } from '@/components/ui/notice';
import { SwitchRow } from '@/components/ui/switch_row';
import { useIsPushAvailable, useNotificationSettings } from '@/hooks/use_notification_settings';
import { useServices } from '@/hooks/use_services';
import { spacing } from '@/theme/tokens';

export function NotificationSettings(): ReactElement {
  const { system } = useServices();
  const { settings, setIsEnabled, requestPermission } = useNotificationSettings();
  const isPushAvailable = useIsPushAvailable();
  const isEnabled = isPushAvailable && settings?.isEnabled === true;

  async function switchNotifications(value: boolean): Promise<void> {
    await setIsEnabled(value);
    if (value) await requestPermission();
  }

  return (
    <Card style={styles.card}>
      <SwitchRow
        label="Notifications"
        description={
          isPushAvailable
            ? 'For the collections you watch'
            : 'This server does not send notifications'
        }
        value={isEnabled && settings?.permission === 'granted'}
        disabled={!isPushAvailable || !settings}
        onValueChange={(value) => switchNotifications(value).catch(showSharingError)}
      />
      {isEnabled && settings?.permission === 'denied' && (
        <Notice
          icon="bell-off-outline"
          message="Notifications for Vitrine are turned off in your phone’s settings."
          action={{ label: 'Open settings', onPress: () => system.openSettings() }}
          style={styles.notice}
        />
      )}
    </Card>
  );
}

export function AccountRows(): ReactElement {
  const navigation = useNavigation();
  return (
    <CardList>
      <ListRow
        icon="fingerprint"
        title="Passkeys"
        hasChevron
        onPress={() => navigation.navigate('Passkeys')}
      />
      <ListRow
        icon="eye-off-outline"
        title="Hidden collectors"
        hasChevron
        onPress={() => navigation.navigate('HiddenOwners')}
      />
    </CardList>
  );
}

export function DeleteAccountRow(): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="account-remove-outline"
      title="Delete account"
      isDestructive
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  notice: { marginVertical: spacing.sm },
});
