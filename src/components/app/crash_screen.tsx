import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EmptyState } from '@/components/ui/empty_state';
import { ScrollScreen } from '@/components/ui/screen';

/** Replaces the app after a render error. Recovery mounts the navigation afresh, on Home. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <ScrollScreen>
      <EmptyState
        illustration="error"
        title="Something went wrong"
        message="Everything you saved is safe on this phone."
        action={{ label: 'Restart Vitrine', icon: 'refresh', onPress: () => resetErrorBoundary() }}
      />
    </ScrollScreen>
  );
}
