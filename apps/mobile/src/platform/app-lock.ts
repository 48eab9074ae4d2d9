import type { ReadonlyStore } from '../utils/store';

/** `unavailable` means that the phone has no passcode. A lockout or a wrong face is `failed`. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

export interface DeviceAuthentication {
  /** Locked while Android shows the app above the phone's own lock screen, for a call. */
  deviceLock: ReadonlyStore<{ isLocked: boolean }>;
  /** Shows the system prompt for biometrics, with the phone's passcode as its fallback. */
  authenticateUser(promptText: string): Promise<AuthenticationResult>;
}
