import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SessionProvider } from '@/components/session/session_provider';
import { DialogHost } from '@/components/ui/dialog_host';
import { ToastHost } from '@/components/ui/toast';
import { ServicesContext } from '@/hooks/use_services';
import type { Services } from '@/services/services';
import { createPaperTheme } from '@/theme/library_themes';
import { darkTheme, lightTheme, ThemeContext } from '@/theme/theme';

import { CrashScreen } from './crash_screen';

/** Queries and mutations run offline too, and fail at once so that the screen can say why. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <ThemeContext value={theme}>
              <QueryClientProvider client={queryClient}>
                <PaperProvider theme={paperTheme}>
                  <StatusBar style="auto" />
                  <SessionProvider>
                    <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
                  </SessionProvider>
                  <DialogHost />
                  <ToastHost />
                </PaperProvider>
              </QueryClientProvider>
            </ThemeContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
