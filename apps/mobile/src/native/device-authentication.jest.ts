import { createStore } from 'zustand/vanilla';
import { createEventEmitter } from '../../test/jest/event-emitter';
import { createDeviceAuthentication } from './device-authentication';

function setUpAndroid({ isLocked }) {
  const appLock = { authenticate: jest.fn(async () => 'failed') };
  const keyguard = {
    isLocked: jest.fn(() => isLocked),
    requestUnlock: jest.fn(async () => true),
    onChange: createEventEmitter(),
  };
  const appState = createStore(() => ({ status: 'background' }));
  return { keyguard, appState, ...createDeviceAuthentication(appLock, keyguard, appState) };
}

describe('device authentication', () => {
  it("returns the prompt's result on an unlocked phone", async () => {
    const { authenticateUser } = setUpAndroid({ isLocked: false });

    expect(await authenticateUser('Unlock')).toBe('failed');
  });

  it('starts locked when a ring launches the app over the lock screen', () => {
    const { deviceLock } = setUpAndroid({ isLocked: true });

    expect(deviceLock.getState().isLocked).toBe(true);
  });

  it('is locked before any service sees the app become active over the lock screen', () => {
    const { appState, deviceLock, keyguard } = setUpAndroid({ isLocked: false });
    const readLock = jest.fn(() => deviceLock.getState().isLocked);
    appState.subscribe(readLock);

    keyguard.isLocked.mockReturnValue(true);
    appState.setState({ status: 'active' });

    expect(readLock).toHaveLastReturnedWith(true);
  });

  it('unlocks a locked phone through the system', async () => {
    const { authenticateUser, deviceLock } = setUpAndroid({ isLocked: true });

    expect(await authenticateUser('Unlock')).toBe('success');
    expect(deviceLock.getState().isLocked).toBe(false);
  });

  it('stays locked when the user dismisses the system prompt', async () => {
    const { authenticateUser, deviceLock, keyguard } = setUpAndroid({ isLocked: true });
    keyguard.requestUnlock.mockResolvedValue(false);

    expect(await authenticateUser('Unlock')).toBe('cancelled');
    expect(deviceLock.getState().isLocked).toBe(true);
  });
});
