import { createStore } from 'zustand/vanilla';
import { AdjustableClock } from '../../dev/stand-ins/adjustable-clock';
import { createDevConfig } from '../../dev/stand-ins/dev-config';
import { FakeBilling } from '../../dev/stand-ins/fake-billing';
import { FakeCallAudio } from '../../dev/stand-ins/fake-call-audio';
import { FakeCallUi } from '../../dev/stand-ins/fake-call-ui';
import { FakeDeviceAuthentication } from '../../dev/stand-ins/fake-device-authentication';
import { FakePermissions } from '../../dev/stand-ins/fake-permissions';
import { FakePush } from '../../dev/stand-ins/fake-push';
import { createImmediateLayout } from '../../dev/stand-ins/immediate-layout';
import type { Platform } from '../../src/platform';
import type { AppState, DeviceLocale, NetworkState } from '../../src/platform/device';
import type { AppProcess } from './app-process';
import { FakeMedia } from './fakes/fake-media';
import { FakeWebRtc } from './fakes/fake-webrtc';
import { MemoryDatabaseStorage } from './fakes/memory-database-storage';
import { MemoryStorage } from './fakes/memory-storage';

/** A phone's hardware and operating system. Its fields outlive the app's process. */
export class TestDevice {
  readonly clock = new AdjustableClock();

  readonly secureStorage = new MemoryStorage();
  readonly preferenceStorage = new MemoryStorage();
  readonly databaseStorage = new MemoryDatabaseStorage();
  readonly media = new FakeMedia();

  readonly network = createStore<NetworkState>(() => ({ isConnected: true, isWifi: true }));
  readonly appState = createStore<AppState>(() => ({ status: 'active' }));
  readonly deviceLocale = createStore<DeviceLocale>(() => ({
    languageTags: ['en-US'],
    uses24HourClock: false,
    timeZone: 'UTC',
  }));

  readonly deviceAuthentication = new FakeDeviceAuthentication();
  readonly permissions = new FakePermissions();

  readonly callAudio = new FakeCallAudio();
  readonly callUi = new FakeCallUi();
  readonly webRtc = new FakeWebRtc();

  readonly billing: FakeBilling;
  readonly push: FakePush;

  /** The store and the push stream reach `getApiUrl()` directly, also while the app is killed. */
  constructor(getApiUrl: () => string) {
    const system = { ...this, getApiUrl, storage: new MemoryStorage() };
    this.billing = new FakeBilling(system);
    this.push = new FakePush(system);
  }

  createPlatform(appProcess: AppProcess): Platform {
    const config = createDevConfig(appProcess.link.url);
    const clock = appProcess.guardClock(this.clock);
    return {
      ...this.media.createPlatform(appProcess),
      config,
      clock,

      secureStorage: appProcess.guardStorage(this.secureStorage),
      preferenceStorage: appProcess.guardStorage(this.preferenceStorage),
      databaseStorage: appProcess.guardDatabaseStorage(this.databaseStorage),

      network: this.network,
      appState: this.appState,
      deviceLocale: this.deviceLocale,
      layout: createImmediateLayout(),

      clipboard: { copyText: async () => undefined },
      externalApps: { shareText: async () => undefined, openUrl: async () => undefined },
      deviceAuthentication: this.deviceAuthentication,
      haptics: { playEffect: () => undefined },
      permissions: this.permissions,

      billing: this.billing,
      push: this.push,
      callAudio: this.callAudio,
      callUi: this.callUi,
      webRtc: this.webRtc,
    };
  }

  /** The keychain survives, as it does on iOS. */
  uninstallApp(): void {
    this.preferenceStorage.items.clear();
    this.databaseStorage.files.clear();
    this.media.files.deleteAllFiles();
  }
}
