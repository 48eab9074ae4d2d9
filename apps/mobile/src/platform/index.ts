import type { ReadonlyStore } from '../utils/store';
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
  externalApps: ExternalApps;
  haptics: Haptics;
  permissions: Permissions;
}
