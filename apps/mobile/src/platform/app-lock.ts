/** `unavailable` means that the phone has no passcode. A lockout or a wrong face is `failed`. */
export type AuthenticationResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

export interface DeviceAuthentication {
  /** Shows the system prompt for biometrics, with the phone's passcode as its fallback. */
  authenticateUser(promptText: string): Promise<AuthenticationResult>;
}
