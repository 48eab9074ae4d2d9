import { useEffect, type ReactElement } from 'react';
import { useIsScreenVisible, useServices } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { logRejection } from '../../utils/errors';
import { NotificationPrompt } from './NotificationPrompt';

/** Mounted in the Chat route: a tapped notification opens the chat, and seeing the chat clears it. */
export function ChatNotifications(): ReactElement {
  const navigation = useAppNavigation();
  const { push } = useServices().platform;
  const isChatVisible = useIsScreenVisible();

  useEffect(() => push.subscribeToTaps(() => navigation.popTo('Chat')), [push, navigation]);

  useEffect(() => {
    if (isChatVisible) logRejection('clearNotifications', push.clearNotifications());
  }, [push, isChatVisible]);

  return <NotificationPrompt />;
}
