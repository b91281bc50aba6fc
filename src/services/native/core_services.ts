import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { BackHandler, Share } from 'react-native';

import type { CoreServices, HapticEffect } from '../core_services';
import { createNativeNetwork, nativeAppState } from './connectivity';
import { getDeviceLocale } from './locale';
import { nativePrinter } from './printer';
import { nativeSqlite } from './sqlite';

const HAPTIC_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

/** Readable while the phone is locked, and never restored onto another phone. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled.');
  return serverUrl.replace(/\/+$/, '');
}

export function createNativeCoreServices(): CoreServices {
  return {
    serverUrl: getServerUrl(),
    appVersion: Constants.expoConfig?.version ?? '',
    secureStorage: {
      getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
      setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
      removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
    },
    settingsStorage: AsyncStorage,
    sqlite: nativeSqlite,
    network: createNativeNetwork(),
    appState: nativeAppState,
    createId: randomUUID,
    locale: getDeviceLocale(),
    haptics: { play: (effect) => void HAPTIC_EFFECTS[effect]() },
    printer: nativePrinter,
    system: {
      shareText: async (message) => void (await Share.share({ message })),
      openUrl: async (url) => void (await Linking.openURL(url)),
      openSettings: Linking.openSettings,
    },
    links: {
      getInitialUrl: Linking.getInitialURL,
      subscribe(listener) {
        const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
        return () => subscription.remove();
      },
    },
    backButton: {
      subscribe(listener) {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
          listener();
          return true;
        });
        return () => subscription.remove();
      },
    },
    // Its ref is React Native's input, although the library types it as Gesture Handler's.
    SheetTextInput: BottomSheetTextInput as CoreServices['SheetTextInput'],
  };
}
