import { TextInput } from 'react-native';

import type { Services } from '@/services/services';

import {
  FakeAppState,
  FakeBackButton,
  FakeHaptics,
  FakeLinks,
  FakeNetwork,
  FakePrinter,
  FakeSystem,
  MemoryStorage,
} from './core_fakes';
import { createFakeMediaServices } from './media_services';
import { createFakeSharingServices } from './sharing_services';
import { createFakeTransferServices } from './transfer_services';

type RequiredServices = Pick<Services, 'serverUrl' | 'sqlite' | 'createId'>;
type OptionalServices = Partial<Pick<Services, 'secureStorage' | 'settingsStorage' | 'locale'>>;

/** A stand-in for every device service, for the browser preview and for Jest. */
export function createFakeServices(environment: RequiredServices & OptionalServices) {
  return {
    appVersion: 'preview',
    secureStorage: new MemoryStorage(),
    settingsStorage: new MemoryStorage(),
    network: new FakeNetwork(),
    appState: new FakeAppState(),
    locale: {
      languageTag: 'en-US',
      decimalSeparator: '.',
      groupingSeparator: ',',
      dateOrder: 'MDY',
    },
    haptics: new FakeHaptics(),
    printer: new FakePrinter(),
    system: new FakeSystem(),
    links: new FakeLinks(),
    backButton: new FakeBackButton(),
    SheetTextInput: TextInput,
    ...createFakeMediaServices(),
    ...createFakeSharingServices(),
    ...createFakeTransferServices(),
    ...environment,
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
