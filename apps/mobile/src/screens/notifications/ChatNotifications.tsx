import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { logRejection } from '../../utils/errors';
import { NotificationPrompt } from './NotificationPrompt';

/** Mounted in the Chat route: a tapped notification opens the chat, and seeing the chat clears it. */
export function ChatNotifications(): ReactElement {
  const navigation = useAppNavigation();
  const { platform, appLock } = useServices();
  const { push } = platform;
  const isActive = useStore(platform.appState, (state) => state.status === 'active');
  const isLocked = useStore(appLock.store, (state) => state.isLocked);
  const isChatVisible = useIsFocused() && isActive && !isLocked;

  useEffect(() => push.subscribeToTaps(() => navigation.popTo('Chat')), [push, navigation]);

  useEffect(() => {
    if (isChatVisible) logRejection('Clearing notifications', push.clearNotifications());
  }, [push, isChatVisible]);

  return <NotificationPrompt />;
}
