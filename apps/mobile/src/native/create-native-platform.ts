import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Platform } from '../platform';
import type { AppConfig } from '../platform/device';
import { createBilling } from './billing';
import { createCallUi } from './call-ui/call-ui';
import { createCallAudio } from './calls/call-audio';
import { createWebRtc } from './calls/webrtc';
import { createClock } from './clock';
import { createDatabaseStorage } from './database-storage';
import { createClipboard, createExternalApps, createHaptics } from './device-actions';
import { createDeviceAuthentication } from './device-authentication';
import { createAppStateStore, createDeviceLocaleStore, createNetworkStore } from './device-state';
import { createLayout } from './layout';
import { createNativeMedia } from './media/create-native-media';
import { createPermissions } from './permissions';
import { createPush } from './push/push';
import { createSecureStorage } from './secure-storage';
import NativeAppLock from './specs/NativeAppLock';
import NativeBilling from './specs/NativeBilling';
import NativeKeyguardAndroid from './specs/NativeKeyguardAndroid';

export function createNativePlatform(config: AppConfig): Platform {
  const appState = createAppStateStore();
  const push = createPush();
  return {
    ...createNativeMedia(),
    config,
    clock: createClock(),

    secureStorage: createSecureStorage(),
    preferenceStorage: createAsyncStorage('preferences'),
    databaseStorage: createDatabaseStorage(),

    network: createNetworkStore(appState, push),
    appState,
    deviceLocale: createDeviceLocaleStore(appState),

    clipboard: createClipboard(),
    deviceAuthentication: createDeviceAuthentication(
      NativeAppLock,
      NativeKeyguardAndroid,
      appState,
    ),
    externalApps: createExternalApps(),
    haptics: createHaptics(),
    layout: createLayout(),
    permissions: createPermissions(),

    billing: createBilling(NativeBilling),
    push,

    callAudio: createCallAudio(),
    callUi: createCallUi(),
    webRtc: createWebRtc(),
  };
}
