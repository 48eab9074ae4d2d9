import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { showErrorToast } from '../../../components';
import { useChat, useServices } from '../../../hooks';
import type { TimelineState } from '../../../messaging/timeline/timeline';
import { logRejection } from '../../../utils/errors';

const HIGHLIGHT_DURATION_MS = 2000;

/** Where the list starts when it mounts. */
export type ListAnchor = { type: 'unread' } | { type: 'latest' } | { type: 'message'; id: string };

interface ListNavigation {
  anchor: ListAnchor;
  /** Changes with `anchor`. A long jump remounts the list at its target. */
  listKey: number;
  highlightedId: string | null;
  showMessage: (messageId: string) => void;
  showLatest: () => void;
}

function containsAnchor({ messages, hasNewer }: TimelineState, anchor: ListAnchor): boolean {
  return anchor.type === 'message' ? messages.some(({ id }) => id === anchor.id) : !hasNewer;
}

export function useListNavigation<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
): ListNavigation {
  const { t } = useTranslation();
  const { timeline } = useChat();
  const { clock } = useServices().platform;
  const animated = !useReducedMotion();
  const [anchor, setAnchor] = useState<ListAnchor>({ type: 'unread' });
  const [listKey, setListKey] = useState(0);
  const [requestedAnchor, setRequestedAnchor] = useState(anchor);
  const [highlightedId, setHighlightedId] = useState<string | null>(null);

  // Switching in the render that receives the new window keeps the old list from drawing it.
  const isRequestLoaded = useStore(timeline.store, (state) =>
    containsAnchor(state, requestedAnchor),
  );
  if (requestedAnchor !== anchor && isRequestLoaded) {
    setAnchor(requestedAnchor);
    setListKey(listKey + 1);
  }

  useEffect(() => {
    if (highlightedId === null) return;
    return clock.setTimer(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
  }, [clock, highlightedId, listKey]);

  const showMessage = useCallback(
    (id: string) => {
      async function moveToMessage(): Promise<void> {
        const index = timeline.store.getState().messages.findIndex((message) => message.id === id);
        if (index >= 0)
          return listRef.current?.scrollToIndex({ index, animated, viewPosition: 0.4 });
        setRequestedAnchor({ type: 'message', id });
        if (!(await timeline.showMessage(id))) showErrorToast(t('chat.removed'));
      }
      setHighlightedId(id);
      logRejection('showMessage', moveToMessage());
    },
    [t, timeline, listRef, animated],
  );

  function showLatest(): void {
    setRequestedAnchor({ type: 'latest' });
    if (timeline.store.getState().hasNewer) logRejection('showLatest', timeline.showLatest());
  }

  return { anchor, listKey, highlightedId, showMessage, showLatest };
}
