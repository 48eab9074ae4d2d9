import type { Platform } from '../../src/platform';
import type { DeviceLocale } from '../../src/platform/device';
import { AdjustableClock } from '../stand-ins/adjustable-clock';
import { createDevConfig } from '../stand-ins/dev-config';
import { FakeBilling } from '../stand-ins/fake-billing';
import type { FakeCallAudio } from '../stand-ins/fake-call-audio';
import type { FakeCallUi } from '../stand-ins/fake-call-ui';
import { FakeDeviceAuthentication } from '../stand-ins/fake-device-authentication';
import { FakePermissions } from '../stand-ins/fake-permissions';
import { FakePush } from '../stand-ins/fake-push';
import { createImmediateLayout } from '../stand-ins/immediate-layout';
import { createLocalStorage, createWorkerDatabaseStorage } from './browser-storage';
import type { BrowserWebRtc } from './calls/browser-webrtc';
import { createCallStandIns } from './calls/create-call-stand-ins';
import { deriveStore, type DeviceState, type DeviceStore } from './device-state';
import type { BrowserCamera } from './media/browser-camera';
import type { BrowserFileStorage } from './media/browser-file-storage';
import { createBrowserMedia } from './media/create-browser-media';

/** Narrows the members whose stand-ins have controls of their own. */
export interface BrowserPlatform extends Platform {
  camera: BrowserCamera;
  clock: AdjustableClock;
  files: BrowserFileStorage;
  permissions: FakePermissions;
  billing: FakeBilling;
  push: FakePush;
  callAudio: FakeCallAudio;
  callUi: FakeCallUi;
  webRtc: BrowserWebRtc;
  deviceAuthentication: FakeDeviceAuthentication;
}

const BROWSER_LANGUAGE_TAGS = [...navigator.languages];

function selectDeviceLocale(state: DeviceState): DeviceLocale {
  const languageTags = state.languageTags ?? BROWSER_LANGUAGE_TAGS;
  const options = new Intl.DateTimeFormat(languageTags, { hour: 'numeric' }).resolvedOptions();
  return { languageTags, uses24HourClock: !options.hour12, timeZone: options.timeZone };
}

export function createBrowserPlatform(phoneName: string, device: DeviceStore): BrowserPlatform {
  const config = createDevConfig(location.origin);
  const clock = new AdjustableClock(device.getState().clockOffsetMs);
  const platform = {
    ...createBrowserMedia(phoneName, clock),
    config,
    clock,
    ...createCallStandIns(),

    secureStorage: createLocalStorage(`${phoneName}/secure`),
    preferenceStorage: createLocalStorage(`${phoneName}/preferences`),
    databaseStorage: createWorkerDatabaseStorage(`${phoneName}-databases`),

    network: deriveStore(device, ({ isOffline, isWifi }) => ({
      isConnected: !isOffline,
      isWifi: isWifi && !isOffline,
    })),
    appState: deriveStore(device, ({ isLocked, appStatus }) => ({
      status: isLocked ? 'background' : appStatus,
    })),
    deviceLocale: deriveStore(device, selectDeviceLocale),
    layout: createImmediateLayout(),

    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    externalApps: {
      shareText: (text) => navigator.clipboard.writeText(text),
      openUrl(url) {
        window.open(url, '_blank', 'noopener');
        return Promise.resolve();
      },
    },
    deviceAuthentication: new FakeDeviceAuthentication(),
    haptics: { playEffect: () => undefined },
    permissions: new FakePermissions(device.getState().permissionStatuses, (permissionStatuses) =>
      device.setState({ permissionStatuses }),
    ),
  } satisfies Omit<BrowserPlatform, 'billing' | 'push'>;

  const system = {
    ...platform,
    getApiUrl: () => config.apiUrl,
    storage: createLocalStorage(`${phoneName}/system`),
  };
  return { ...platform, billing: new FakeBilling(system), push: new FakePush(system) };
}
