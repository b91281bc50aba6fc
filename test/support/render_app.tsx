import { randomUUID } from 'node:crypto';

import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';

import { AppProviders } from '@/components/app/app_providers';
import { createApp } from '@/create_app';
import { useAuth } from '@/hooks/use_session';
import { getDatabaseFileName, storeSession } from '@/sync/session_storage';

import { createFakeServices, type FakeServices } from '../../dev/fakes/services';
import { createMemorySqlite } from './node_sqlite';
import { createTestDevice, type TestDevice } from './test_device';

export const TEST_USER = { id: randomUUID(), email: 'sam@vitrine.test', displayName: 'Sam' };

/** The stand-ins of a device that is offline and signed out. */
export function createTestServices(): FakeServices {
  const services = createFakeServices({
    serverUrl: 'http://127.0.0.1',
    sqlite: createMemorySqlite(),
    createId: randomUUID,
  });
  services.network.setOnline(false);
  return services;
}

/** Stores a session, and returns a device on its database for arranging and reading rows. */
export async function signInTestUser(services: FakeServices): Promise<TestDevice> {
  await storeSession(services, { token: 'token', user: TEST_USER });
  const fileName = await getDatabaseFileName(services, TEST_USER.email);
  const sqlite = { ...services.sqlite, openDatabase: () => services.sqlite.openDatabase(fileName) };
  return createTestDevice({ sqlite, user: TEST_USER });
}

/** Renders the whole app. `linkPath`, such as `/c/<id>`, acts as the launch link. */
export async function renderApp(services: FakeServices, linkPath = '/'): Promise<void> {
  services.links.initialUrl = services.serverUrl + linkPath;
  const App = createApp(services);
  await render(<App />);
}

function RestoredSession({ children }: { children: ReactNode }): ReactNode {
  return useAuth().status === 'loading' ? null : children;
}

/** Renders one component inside the app's providers. */
export async function renderComponent(
  element: ReactElement,
  services = createTestServices(),
): Promise<void> {
  await render(
    <AppProviders services={services}>
      <RestoredSession>
        <NavigationContainer>
          <Portal.Host>{element}</Portal.Host>
        </NavigationContainer>
      </RestoredSession>
    </AppProviders>,
  );
}
