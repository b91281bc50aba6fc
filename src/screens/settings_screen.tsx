import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  AccountRows,
  DeleteAccountRow,
  NotificationSettings,
} from '@/components/account/settings_sections';
import { HomeHeader } from '@/components/home/home_header';
import { ProfileCard } from '@/components/settings/profile_card';
import { SignOutRow } from '@/components/settings/sign_out_row';
import { CardList } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list_row';
import { ScrollScreen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use_services';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const { appVersion } = useServices();
  return (
    <ScrollScreen header={<HomeHeader title="Settings" />}>
      <ProfileCard />
      <NotificationSettings />
      <AccountRows />
      <CardList>
        <ListRow
          icon="cloud-sync-outline"
          title="Sync"
          hasChevron
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </CardList>
      <CardList>
        <SignOutRow />
        <DeleteAccountRow />
      </CardList>
      <Text variant="caption" color="textSecondary" align="center">
        Vitrine {appVersion}
      </Text>
    </ScrollScreen>
  );
}
