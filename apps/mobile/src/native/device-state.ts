import {
  addEventListener,
  configure,
  NetInfoStateType,
  refresh,
} from '@react-native-community/netinfo';
import { AppState as NativeAppState } from 'react-native';
import { getLocales, getTimeZone, uses24HourClock } from 'react-native-localize';
import { createStore } from 'zustand/vanilla';
import type { AppState, DeviceLocale, NetworkState } from '../platform/device';
import type { Push } from '../platform/push';
import { logRejection } from '../utils/errors';
import type { ReadonlyStore } from '../utils/store';

function toAppState(status: string | null | undefined): AppState {
  return { status: status === 'active' || status === 'inactive' ? status : 'background' };
}

function subscribeToForeground(appState: ReadonlyStore<AppState>, listener: () => void): void {
  appState.subscribe(({ status }) => {
    if (status === 'active') listener();
  });
}

function readDeviceLocale(): DeviceLocale {
  return {
    languageTags: getLocales().map((locale) => locale.languageTag),
    uses24HourClock: uses24HourClock(),
    timeZone: getTimeZone(),
  };
}

export function createAppStateStore(): ReadonlyStore<AppState> {
  const store = createStore(() => toAppState(NativeAppState.currentState));
  NativeAppState.addEventListener('change', (status) => {
    store.setState(toAppState(status));
  });
  return store;
}

export function createNetworkStore(
  appState: ReadonlyStore<AppState>,
  push: Pick<Push, 'subscribeToPayloads'>,
): ReadonlyStore<NetworkState> {
  // By default NetInfo probes a Google server to test reachability.
  configure({ reachabilityShouldRun: () => false });

  // An unknown state counts as connected, so that a launch does not wait for the first event.
  const store = createStore<NetworkState>(() => ({ isConnected: true, isWifi: false }));
  addEventListener(({ isConnected, type }) => {
    store.setState({ isConnected: isConnected !== false, isWifi: type === NetInfoStateType.wifi });
  });
  // iOS delivers no network events to a suspended app.
  subscribeToForeground(appState, () => {
    logRejection('refresh network state', refresh());
  });
  // A ring resumes the app in the background, where a stale offline state would fail the answer.
  push.subscribeToPayloads(() => {
    if (!store.getState().isConnected) store.setState({ isConnected: true });
  });
  return store;
}

export function createDeviceLocaleStore(
  appState: ReadonlyStore<AppState>,
): ReadonlyStore<DeviceLocale> {
  const store = createStore(readDeviceLocale);
  subscribeToForeground(appState, () => {
    const locale = readDeviceLocale();
    if (JSON.stringify(locale) !== JSON.stringify(store.getState())) store.setState(locale);
  });
  return store;
}
