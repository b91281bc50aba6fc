import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { ErrorState } from '@/components/ui/error_state';
import { ModalBackground } from '@/components/ui/modal_layer';
import { ScrollScreen } from '@/components/ui/screen';
import { useAuth } from '@/hooks/use_session';
import { SignInScreen } from '@/screens/sign_in_screen';

import { SignedInApp } from './signed_in_app';
import type { PendingLink } from './use_pending_link';

/** Chooses between sign-in and the app. */
export function AppContent({ pendingLink }: { pendingLink: PendingLink }): ReactElement | null {
  const { status, restore } = useAuth();

  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
  }, [status]);

  switch (status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <ScrollScreen>
          <ErrorState
            title="Your collections could not be opened"
            message="Check that this phone has free storage, then try again. Nothing was deleted."
            onRetry={restore}
          />
        </ScrollScreen>
      );
    case 'signedOut':
      return (
        <ModalBackground>
          <SignInScreen hasPendingLink={pendingLink.route !== null} />
        </ModalBackground>
      );
    case 'signedIn':
      return <SignedInApp pendingLink={pendingLink} />;
  }
}
