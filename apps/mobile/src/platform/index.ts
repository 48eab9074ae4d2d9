import type { ReadonlyStore } from '../utils/store';
import type { DeviceAuthentication } from './app-lock';
import type { Clock } from './clock';
import type {
  AppConfig,
  AppState,
  Clipboard,
  DeviceLocale,
  ExternalApps,
  Haptics,
  NetworkState,
} from './device';
import type { Layout } from './layout';
import type { Permissions } from './permissions';
import type { DatabaseStorage, KeyValueStorage, SecureStorage } from './storage';

/** Everything that the app needs from the phone. An entry point builds it and hands it in. */
export interface Platform {
  config: AppConfig;
  clock: Clock;

  secureStorage: SecureStorage;
  /** Unencrypted: holds no message, name or key. */
  preferenceStorage: KeyValueStorage;
  databaseStorage: DatabaseStorage;

  network: ReadonlyStore<NetworkState>;
  appState: ReadonlyStore<AppState>;
  deviceLocale: ReadonlyStore<DeviceLocale>;

  clipboard: Clipboard;
  deviceAuthentication: DeviceAuthentication;
  externalApps: ExternalApps;
  haptics: Haptics;
  layout: Layout;
  permissions: Permissions;
}
