import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useOptionalStore } from './use-optional-store';
import { useServices, useServiceScopes } from './use-services';

export function useIsAppActive(): boolean {
  return useStore(useServices().platform.appState, (state) => state.status === 'active');
}

export function useIsCallOnScreen(): boolean {
  const store = useServiceScopes().chat?.calls.store;
  return useOptionalStore(store, (state) => state.call !== null && !state.isMinimized) ?? false;
}

/** False in the background, and under another route, the lock screen or a call. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isLocked = useStore(useServices().appLock.store, (state) => state.isLocked);
  const isCallOnScreen = useIsCallOnScreen();
  return isFocused && isAppActive && !isLocked && !isCallOnScreen;
}
