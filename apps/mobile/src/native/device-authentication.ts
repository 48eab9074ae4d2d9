import { createStore } from 'zustand/vanilla';
import type { DeviceAuthentication } from '../platform/app-lock';
import type { AppState } from '../platform/device';
import type { ReadonlyStore } from '../utils/store';
import type { Spec as AppLockModule } from './specs/NativeAppLock';
import type { Spec as KeyguardModule } from './specs/NativeKeyguardAndroid';

/** `keyguard` is null on iOS, which never shows an app over the lock screen. */
export function createDeviceAuthentication(
  appLock: AppLockModule,
  keyguard: KeyguardModule | null | undefined,
  appState: ReadonlyStore<AppState>,
): DeviceAuthentication {
  const deviceLock = createStore(() => ({ isLocked: false }));
  function refreshDeviceLock(): void {
    deviceLock.setState({ isLocked: keyguard?.isLocked() ?? false });
  }

  refreshDeviceLock();
  keyguard?.onChange(refreshDeviceLock);
  // Android can lock some time after the screen turns off, and sends no broadcast for that.
  appState.subscribe(refreshDeviceLock);

  return {
    deviceLock,

    async authenticateUser(promptText) {
      if (!keyguard?.isLocked()) return appLock.authenticate(promptText);
      const isUnlocked = await keyguard.requestUnlock();
      deviceLock.setState({ isLocked: !isUnlocked && keyguard.isLocked() });
      return isUnlocked ? 'success' : 'cancelled';
    },
  };
}
