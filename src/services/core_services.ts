import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { SqliteService } from './sqlite';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkService {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppStateService {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** A BCP 47 tag, such as `de-DE`. */
  languageTag: string;
  decimalSeparator: string;
  groupingSeparator: string;
  /** The ISO 4217 code of the region's currency. */
  currencyCode?: string;
  /** The order of day, month and year in a typed date. */
  dateOrder: 'DMY' | 'MDY' | 'YMD';
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

export interface HapticsService {
  play(effect: HapticEffect): void;
}

export interface PrinterService {
  /** Opens the system print dialog. Resolves also when the user cancels it. */
  print(html: string): Promise<void>;
  /** Renders `html` to a PDF and offers it in the share sheet. `fileName` ends in `.pdf`. */
  saveAsPdf(html: string, fileName: string): Promise<void>;
}

export interface SystemService {
  shareText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export interface LinkService {
  /** The link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface BackButtonService {
  /** Until it unsubscribes, the latest listener receives Android's back action in place of the stack. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface CoreServices {
  /** The server's address, without a trailing slash. */
  serverUrl: string;
  appVersion: string;
  /** The keychain or keystore. Keys may contain only letters, digits, `.`, `-` and `_`. */
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  sqlite: SqliteService;
  network: NetworkService;
  appState: AppStateService;
  /** Returns a random UUID. */
  createId(): string;
  locale: DeviceLocale;
  haptics: HapticsService;
  printer: PrinterService;
  system: SystemService;
  links: LinkService;
  backButton: BackButtonService;
  /** The text input that keeps a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
}
