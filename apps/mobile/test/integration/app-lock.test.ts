import { describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { FakeDeviceAuthentication } from '../../dev/stand-ins/fake-device-authentication';
import { AppLockService } from '../../src/app-lock/app-lock-service';
import { MINUTE_MS } from '../../src/utils/time';

async function startAppLock({
  isEnabled = true,
  delayMs = 0,
  getItem = async () => JSON.stringify({ isEnabled, delayMs }),
} = {}) {
  const time = { wall: 0, monotonic: 0 };
  const appState = createStore(() => ({ status: 'active' }));
  const deviceAuthentication = new FakeDeviceAuthentication();
  const appLock = new AppLockService({
    appState,
    deviceAuthentication,
    clock: { getWallTime: () => time.wall, getMonotonicTime: () => time.monotonic },
    preferenceStorage: { getItem, setItem: vi.fn() },
  });
  await vi.waitUntil(() => appLock.store.getState().isLoaded, { interval: 1 });
  return {
    appLock,
    appState,
    deviceAuthentication,
    isLocked: () => appLock.store.getState().isLocked,
    simulateBackgroundPeriod({ wallMs, monotonicMs = wallMs }) {
      if (appState.getState().status !== 'background') appState.setState({ status: 'background' });
      time.wall += wallMs;
      time.monotonic += monotonicMs;
      appState.setState({ status: 'active' });
    },
  };
}

async function startUnlocked(options) {
  const fixture = await startAppLock(options);
  await fixture.appLock.unlockApp('prompt');
  return fixture;
}

describe('AppLockService', () => {
  it('starts locked when enabled', async () => {
    expect((await startAppLock()).isLocked()).toBe(true);
  });

  it('starts unlocked without stored settings', async () => {
    expect((await startAppLock({ getItem: async () => null })).isLocked()).toBe(false);
  });

  it('starts locked when reading the settings fails', async () => {
    const { isLocked } = await startAppLock({ getItem: () => Promise.reject(new Error('EIO')) });
    expect(isLocked()).toBe(true);
  });

  it.each(['cancelled', 'failed'])('stays locked after a %s authentication', async (result) => {
    const { appLock, deviceAuthentication, isLocked } = await startAppLock();
    deviceAuthentication.result = result;
    await appLock.unlockApp('prompt');
    expect(isLocked()).toBe(true);
  });

  it('disables itself when the phone no longer has a passcode', async () => {
    const { appLock, deviceAuthentication } = await startAppLock();
    deviceAuthentication.result = 'unavailable';
    await appLock.unlockApp('prompt');
    expect(appLock.store.getState()).toMatchObject({ isEnabled: false, isLocked: false });
  });

  it('cannot be disabled without authentication', async () => {
    const { appLock, deviceAuthentication } = await startUnlocked();
    deviceAuthentication.result = 'cancelled';
    await appLock.setEnabled(false, 'prompt');
    expect(appLock.store.getState().isEnabled).toBe(true);
  });

  it('follows the device lock while the app lock is disabled', async () => {
    const { deviceAuthentication, isLocked } = await startAppLock({ isEnabled: false });
    deviceAuthentication.deviceLock.setState({ isLocked: true });
    expect(isLocked()).toBe(true);
    deviceAuthentication.deviceLock.setState({ isLocked: false });
    expect(isLocked()).toBe(false);
  });

  it('does not lock while the app is only inactive', async () => {
    const { appState, isLocked } = await startUnlocked();
    appState.setState({ status: 'inactive' });
    expect(isLocked()).toBe(false);
  });

  it.each([
    ['within the delay', { wallMs: MINUTE_MS - 1 }, false],
    ['at the delay', { wallMs: MINUTE_MS }, true],
    ['with the wall clock set back', { wallMs: 1, monotonicMs: MINUTE_MS }, true],
    ['with the monotonic clock paused', { wallMs: MINUTE_MS, monotonicMs: 1 }, true],
  ])('on a return %s (%o), isLocked is %s', async (_name, elapsed, expected) => {
    const { simulateBackgroundPeriod, isLocked } = await startUnlocked({ delayMs: MINUTE_MS });
    simulateBackgroundPeriod(elapsed);
    expect(isLocked()).toBe(expected);
  });

  it.each([
    [100, false],
    [MINUTE_MS, true],
  ])('%i ms after an unlock in the background, isLocked is %s', async (wallMs, expected) => {
    const { appLock, appState, simulateBackgroundPeriod, isLocked } = await startAppLock();
    const unlocking = appLock.unlockApp('prompt');
    appState.setState({ status: 'background' });
    await unlocking;
    simulateBackgroundPeriod({ wallMs });
    expect(isLocked()).toBe(expected);
  });

  it('does not unlock on a quick return when it was locked before', async () => {
    const { simulateBackgroundPeriod, isLocked } = await startAppLock({ delayMs: MINUTE_MS });
    simulateBackgroundPeriod({ wallMs: 1 });
    expect(isLocked()).toBe(true);
  });
});
