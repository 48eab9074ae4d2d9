import { useLayoutEffect, useState } from 'react';
import { useChat } from '../../../hooks';
import { needsUnreadDivider } from './unread-divider';

interface UnreadDivider {
  dividerSortKey: string | null;
  clearDivider: () => void;
}

/** The divider's position, which stays while the messages below it become read. */
export function useUnreadDivider(isViewingLatest: boolean): UnreadDivider {
  const { timeline, conversation } = useChat();
  const [dividerSortKey, setDividerSortKey] = useState(
    timeline.store.getState().firstUnreadSortKey,
  );

  useLayoutEffect(
    () =>
      timeline.store.subscribe((current, previous) => {
        const serverTime = conversation.serverClock.getTime();
        if (needsUnreadDivider(previous, current, { isViewingLatest, serverTime })) {
          setDividerSortKey(current.firstUnreadSortKey);
        }
      }),
    [timeline, conversation, isViewingLatest],
  );

  return { dividerSortKey, clearDivider: () => setDividerSortKey(null) };
}
