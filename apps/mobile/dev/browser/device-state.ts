import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { AppState } from '../../src/platform/device';
import type { ReadonlyStore } from '../../src/utils/store';
import type { PermissionStatuses } from '../stand-ins/fake-permissions';

/** What a phone's owner controls outside the app. It survives a reload. */
export interface DeviceState {
  isOffline: boolean;
  isWifi: boolean;
  isLocked: boolean;
  /** The app's status while the phone is unlocked. */
  appStatus: AppState['status'];
  /** Null follows the browser's languages. */
  languageTags: string[] | null;
  /** Has an effect only while the browser emulates a mobile device. */
  textSizePercent: number;
  clockOffsetMs: number;
  permissionStatuses: PermissionStatuses;
}

export type DeviceStore = StoreApi<DeviceState>;

const INITIAL_STATE: DeviceState = {
  isOffline: false,
  isWifi: true,
  isLocked: false,
  appStatus: 'active',
  languageTags: null,
  textSizePercent: 100,
  clockOffsetMs: 0,
  permissionStatuses: {},
};

export function createDeviceStore(phoneName: string): DeviceStore {
  return createStore(persist(() => INITIAL_STATE, { name: `${phoneName}/device` }));
}

/** Returns a store that notifies its listeners only when a selected field changes. */
export function deriveStore<State extends object>(
  device: DeviceStore,
  select: (state: DeviceState) => State,
): ReadonlyStore<State> {
  const store = createStore(() => select(device.getState()));
  device.subscribe((deviceState) => {
    const state = select(deviceState);
    if (!shallow(state, store.getState())) store.setState(state);
  });
  return store;
}
