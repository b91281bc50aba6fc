import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { HomeTabBar } from '@/components/home/home_tab_bar';
import { MyCollectionsScreen } from '@/screens/my_collections_screen';
import { PublicCollectionsScreen } from '@/screens/public_collections_screen';
import { SettingsScreen } from '@/screens/settings_screen';
import { SharedWithMeScreen } from '@/screens/shared_with_me_screen';

import type { HomeTabParams } from './route_params';

const Tabs = createBottomTabNavigator<HomeTabParams>();

export function HomeTabs(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <HomeTabBar {...props} />}
    >
      <Tabs.Screen name="MyCollections" component={MyCollectionsScreen} />
      <Tabs.Screen name="SharedWithMe" component={SharedWithMeScreen} />
      <Tabs.Screen name="Public" component={PublicCollectionsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
