/** The browser preview: the phone app with stand-ins for the device's services. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { createApp } from '@/create_app';
import { getDeviceLocale } from '@/services/native/locale';
import { nativeSqlite } from '@/services/native/sqlite';

import { createBrowserMediaServices } from '../fakes/media_services';
import { createFakeServices, type FakeServices } from '../fakes/services';
import { connectToBrowser } from './browser';

declare global {
  interface Window {
    /** Lets end-to-end tests drive and inspect the stand-ins. */
    vitrineFakes: FakeServices;
  }
}

const SERVER_URL_KEY = 'preview.serverUrl';

/** `?server=` overrides the configured address, and is remembered across reloads. */
function getServerUrl(): string {
  const requestedUrl = new URLSearchParams(location.search).get('server');
  if (requestedUrl) localStorage.setItem(SERVER_URL_KEY, requestedUrl);
  return (
    localStorage.getItem(SERVER_URL_KEY) ??
    process.env.EXPO_PUBLIC_API_URL ??
    'http://localhost:3000'
  );
}

const services = {
  ...createFakeServices({
    serverUrl: getServerUrl(),
    sqlite: nativeSqlite,
    createId: randomUUID,
    secureStorage: AsyncStorage,
    settingsStorage: AsyncStorage,
    // A browser does not report a currency.
    locale: { ...getDeviceLocale(), currencyCode: 'EUR' },
  }),
  ...createBrowserMediaServices(),
};
connectToBrowser(services);
window.vitrineFakes = services;

registerRootComponent(createApp(services));
