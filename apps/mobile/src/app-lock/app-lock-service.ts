import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Platform } from '../platform';
import type { AuthenticationResult } from '../platform/app-lock';
import { logError } from '../utils/errors';
import type { Unsubscribe } from '../utils/store';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/time';

const STORAGE_KEY = 'app-lock';
/** How long the app can take to become active after Android's passcode prompt has succeeded. */
const PROMPT_RETURN_TIMEOUT_MS = 3 * SECOND_MS;

export const LOCK_DELAYS_MS = [0, MINUTE_MS, 15 * MINUTE_MS, HOUR_MS] as const;

const settingsSchema = z.object({ isEnabled: z.boolean(), delayMs: z.number() });

type AppLockSettings = z.infer<typeof settingsSchema>;

export interface AppLockState extends AppLockSettings {
  isLoaded: boolean;
  /** Also true until the settings are loaded, and while the phone itself is locked. */
  isLocked: boolean;
}

type AppLockPlatform = Pick<
  Platform,
  'appState' | 'clock' | 'deviceAuthentication' | 'preferenceStorage'
>;

/**
 * Locks as soon as the app enters the background, and unlocks by itself on a return within the
 * delay. Locking only on the return would show the chat for a frame.
 */
export class AppLockService {
  readonly store = createStore<AppLockState>(() => ({
    isLoaded: false,
    isLocked: true,
    isEnabled: false,
    delayMs: 0,
  }));
  private readonly subscriptions: Unsubscribe[];
  private isAppLocked = true;
  /** Starts when the app leaves the foreground unlocked. A return within it needs no prompt. */
  private gracePeriod: { wallTime: number; monotonicTime: number; lengthMs: number } | null = null;
  private isAuthenticating = false;

  constructor(private readonly platform: AppLockPlatform) {
    this.subscriptions = [
      platform.appState.subscribe(({ status }) => {
        if (status === 'active') this.unlockWithinDelay();
        // Android's passcode prompt is another activity, which sends the app to the background.
        else if (!this.isAuthenticating) this.lockInBackground();
      }),
      platform.deviceAuthentication.deviceLock.subscribe(() => this.setAppLocked(this.isAppLocked)),
    ];
    void this.loadSettings();
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  async unlockApp(promptText: string): Promise<AuthenticationResult> {
    const result = await this.authenticateUser(promptText);
    // Only someone who knows the phone's passcode can remove it, and no prompt is possible after.
    if (result === 'success' || result === 'unavailable') this.setAppLocked(false);
    // The user can leave the app before the prompt reports its success.
    if (result === 'success') this.lockInBackground(PROMPT_RETURN_TIMEOUT_MS);
    if (result === 'unavailable') await this.saveSettings({ isEnabled: false });
    return result;
  }

  /** Changes the setting only after a successful authentication. */
  async setEnabled(isEnabled: boolean, promptText: string): Promise<AuthenticationResult> {
    const result = await this.authenticateUser(promptText);
    if (result === 'success') await this.saveSettings({ isEnabled });
    return result;
  }

  setDelay(delayMs: number): Promise<void> {
    return this.saveSettings({ delayMs });
  }

  private async authenticateUser(promptText: string): Promise<AuthenticationResult> {
    let result: AuthenticationResult = 'failed';
    this.isAuthenticating = true;
    try {
      result = await this.platform.deviceAuthentication.authenticateUser(promptText);
      return result;
    } finally {
      this.isAuthenticating = false;
      // Leaving the app dismisses the prompt, and that change of state was ignored.
      if (result !== 'success') this.lockInBackground();
    }
  }

  private setAppLocked(isAppLocked: boolean): void {
    this.isAppLocked = isAppLocked;
    const { deviceLock } = this.platform.deviceAuthentication;
    this.store.setState({ isLocked: isAppLocked || deviceLock.getState().isLocked });
  }

  private lockInBackground(minDelayMs = 0): void {
    const { appState, clock } = this.platform;
    const { isEnabled, delayMs } = this.store.getState();
    if (!isEnabled || this.isAppLocked || appState.getState().status !== 'background') return;
    this.gracePeriod = {
      wallTime: clock.getWallTime(),
      monotonicTime: clock.getMonotonicTime(),
      lengthMs: Math.max(delayMs, minDelayMs),
    };
    this.setAppLocked(true);
  }

  private unlockWithinDelay(): void {
    if (!this.gracePeriod) return;
    const { wallTime, monotonicTime, lengthMs } = this.gracePeriod;
    const { clock } = this.platform;
    // Both clocks must agree: the wall clock can be set back, and the monotonic clock can pause.
    const elapsedTimes = [clock.getWallTime() - wallTime, clock.getMonotonicTime() - monotonicTime];
    this.gracePeriod = null;
    if (elapsedTimes.every((elapsedMs) => elapsedMs >= 0 && elapsedMs < lengthMs)) {
      this.setAppLocked(false);
    }
  }

  private async saveSettings(changes: Partial<AppLockSettings>): Promise<void> {
    const { isEnabled, delayMs } = this.store.getState();
    await this.platform.preferenceStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ isEnabled, delayMs, ...changes }),
    );
    this.store.setState(changes);
  }

  private async loadSettings(): Promise<void> {
    try {
      const json = await this.platform.preferenceStorage.getItem(STORAGE_KEY);
      if (json !== null) this.store.setState(settingsSchema.parse(JSON.parse(json)));
    } catch (error) {
      logError('Loading app lock settings', error);
      // A failed read must not switch the lock off.
      this.store.setState({ isEnabled: true });
    }
    this.setAppLocked(this.store.getState().isEnabled);
    this.store.setState({ isLoaded: true });
  }
}
