import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { Portal } from 'react-native-paper';

import { MediaEffects } from '@/components/media/media_effects';
import { SharingEffects } from '@/components/sharing/sharing_effects';
import { ProblemPrompt } from '@/components/sync/problem_prompt';
import { SyncBanner } from '@/components/sync/sync_banner';
import { TransferEffects } from '@/components/transfer/transfer_effects';
import { ModalBackground } from '@/components/ui/modal_layer';
import { ScreenBannerContext } from '@/components/ui/screen';
import { useQueryRefresh } from '@/hooks/use_query_refresh';
import { createNavigationTheme } from '@/theme/library_themes';
import { useTheme } from '@/theme/theme';

import { RootStack } from './root_stack';
import { catalogueRoutes } from './routes/catalogue_routes';
import { homeRoutes } from './routes/home_routes';
import { mediaRoutes } from './routes/media_routes';
import { sharingRoutes } from './routes/sharing_routes';
import { toolRoutes } from './routes/tool_routes';
import { transferRoutes } from './routes/transfer_routes';
import type { PendingLink } from './use_pending_link';

const SCREEN_BANNER = <SyncBanner />;

/**
 * Everything that needs a session. Sheets render in this portal host, so they can navigate, and
 * they unmount together with the screens at sign-out.
 */
export function SignedInApp({ pendingLink }: { pendingLink: PendingLink }): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  useQueryRefresh();

  useEffect(() => {
    if (!isReady || !pendingLink.route) return;
    navigationRef.dispatch(StackActions.push(pendingLink.route.name, pendingLink.route.params));
    pendingLink.clear();
  }, [isReady, navigationRef, pendingLink]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <Portal.Host>
        <ModalBackground>
          <ScreenBannerContext value={SCREEN_BANNER}>
            <RootStack.Navigator initialRouteName="Home" screenOptions={{ headerShown: false }}>
              {homeRoutes}
              {catalogueRoutes}
              {toolRoutes}
              {mediaRoutes}
              {sharingRoutes}
              {transferRoutes}
            </RootStack.Navigator>
          </ScreenBannerContext>
        </ModalBackground>
        {isReady && (
          <>
            <ProblemPrompt />
            <MediaEffects />
            <SharingEffects />
            <TransferEffects />
          </>
        )}
      </Portal.Host>
    </NavigationContainer>
  );
}
