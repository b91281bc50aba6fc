import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand';

import type { AppStateService, NetworkService } from '../core_services';

export function createNativeNetwork(): NetworkService {
  // The sync engine finds out whether the server answers, so no third-party host is probed.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnlineStore = createStore(() => true);
  NetInfo.addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));
  return { isOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}

export const nativeAppState: AppStateService = {
  isForeground: () => AppState.currentState !== 'background',
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
