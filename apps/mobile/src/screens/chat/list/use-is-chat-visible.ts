import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import { useServices } from '../../../hooks';

/** False while the app is in the background or something covers the whole chat. */
export function useIsChatVisible(): boolean {
  const { appLock, platform } = useServices();
  const isFocused = useIsFocused();
  const isActive = useStore(platform.appState, (state) => state.status === 'active');
  const isLocked = useStore(appLock.store, (state) => state.isLocked);
  return isFocused && isActive && !isLocked;
}
