import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useChat, useServices } from '../../../hooks';

/** False while the app is in the background or something covers the whole chat. */
export function useIsChatVisible(): boolean {
  const { appLock, platform } = useServices();
  const isFocused = useIsFocused();
  const isActive = useStore(platform.appState, (state) => state.status === 'active');
  const isLocked = useStore(appLock.store, (state) => state.isLocked);
  const isUnderCall = useStore(
    useChat().calls.store,
    (state) => state.call !== null && !state.isMinimized,
  );
  return isFocused && isActive && !isLocked && !isUnderCall;
}
