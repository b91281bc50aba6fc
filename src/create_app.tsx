import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';

import { AppProviders } from '@/components/app/app_providers';
import { useAppFonts } from '@/components/app/use_app_fonts';
import { AppContent } from '@/navigation/app_content';
import { usePendingLink } from '@/navigation/use_pending_link';
import type { Services } from '@/services/services';

/** Builds the root component. `AppContent` hides the splash screen. */
export function createApp(services: Services): ComponentType {
  void preventAutoHideAsync();

  return function App(): ReactElement | null {
    const areFontsReady = useAppFonts();
    // Held above the session, so that a link outlasts signing in.
    const pendingLink = usePendingLink(services);
    if (!areFontsReady) return null;
    return (
      <AppProviders services={services}>
        <AppContent pendingLink={pendingLink} />
      </AppProviders>
    );
  };
}
