import type { ReadonlyStore } from '../utils/store';
import type { DeviceAuthentication } from './app-lock';
import type { Billing } from './billing';
import type { CallAudio } from './call-audio';
import type { CallUi } from './call-ui';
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
import type { MediaPlatform } from './media';
import type { Permissions } from './permissions';
import type { Push } from './push';
import type { DatabaseStorage, KeyValueStorage, SecureStorage } from './storage';
import type { WebRtc } from './webrtc';

/** Everything that the app needs from the phone. An entry point builds it and hands it in. */
export interface Platform extends MediaPlatform {
  config: AppConfig;
  clock: Clock;

  secureStorage: SecureStorage;
  /** Unencrypted: holds no message, name or key. */
  preferenceStorage: KeyValueStorage;
  databaseStorage: DatabaseStorage;

  network: ReadonlyStore<NetworkState>;
  appState: ReadonlyStore<AppState>;
  deviceLocale: ReadonlyStore<DeviceLocale>;

  billing: Billing;
  push: Push;
  callAudio: CallAudio;
  callUi: CallUi;
  webRtc: WebRtc;

  clipboard: Clipboard;
  deviceAuthentication: DeviceAuthentication;
  externalApps: ExternalApps;
  haptics: Haptics;
  layout: Layout;
  permissions: Permissions;
}
