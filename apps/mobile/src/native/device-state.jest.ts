import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { getLocales } from 'react-native-localize';
import { createStore } from 'zustand/vanilla';
import { createAppStateStore, createDeviceLocaleStore, createNetworkStore } from './device-state';

function createBackgroundAppState() {
  return createStore(() => ({ status: 'background' }));
}

describe('app state', () => {
  it.each([
    ['active', 'active'],
    ['inactive', 'inactive'],
    ['unknown', 'background'],
  ])('reports %s as %s', (nativeStatus, expectedStatus) => {
    const store = createAppStateStore();
    const [, listener] = AppState.addEventListener.mock.lastCall;

    listener(nativeStatus);

    expect(store.getState().status).toBe(expectedStatus);
  });
});

describe('network state', () => {
  const push = { subscribeToPayloads: jest.fn() };

  it("disables NetInfo's request to a third-party server", () => {
    createNetworkStore(createBackgroundAppState(), push);

    expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  it.each([
    ['wifi', true, { isConnected: true, isWifi: true }],
    ['none', false, { isConnected: false, isWifi: false }],
    ['unknown', null, { isConnected: true, isWifi: false }],
  ])('maps connection type %s', (type, isConnected, expectedState) => {
    const store = createNetworkStore(createBackgroundAppState(), push);

    addEventListener.mock.lastCall[0]({ type, isConnected });

    expect(store.getState()).toEqual(expectedState);
  });

  it('refreshes when the app returns to the foreground', () => {
    const appState = createBackgroundAppState();
    createNetworkStore(appState, push);

    appState.setState({ status: 'active' });

    expect(refresh).toHaveBeenCalledTimes(1);
  });

  it('replaces a stale offline state when a push arrives', () => {
    const store = createNetworkStore(createBackgroundAppState(), push);
    addEventListener.mock.lastCall[0]({ type: 'none', isConnected: false });

    push.subscribeToPayloads.mock.lastCall[0]({ type: 'ring', callId: 'call', kind: 'voice' });

    expect(store.getState().isConnected).toBe(true);
  });
});

describe('device locale', () => {
  it('follows a language that changed while the app was in the background', () => {
    const appState = createBackgroundAppState();
    const store = createDeviceLocaleStore(appState);

    getLocales.mockReturnValueOnce([{ languageTag: 'pt-BR' }]);
    appState.setState({ status: 'active' });

    expect(store.getState().languageTags).toEqual(['pt-BR']);
  });

  it('notifies nobody when nothing changed', () => {
    const appState = createBackgroundAppState();
    const listener = jest.fn();
    createDeviceLocaleStore(appState).subscribe(listener);

    appState.setState({ status: 'active' });

    expect(listener).not.toHaveBeenCalled();
  });
});
