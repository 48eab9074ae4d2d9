import { createStore } from 'zustand/vanilla';
import type { AuthenticationResult, DeviceAuthentication } from '../../src/platform/app-lock';

/** Answers every prompt with `result`. */
export class FakeDeviceAuthentication implements DeviceAuthentication {
  readonly deviceLock = createStore(() => ({ isLocked: false }));
  result: AuthenticationResult = 'success';

  authenticateUser(): Promise<AuthenticationResult> {
    return Promise.resolve(this.result);
  }
}
