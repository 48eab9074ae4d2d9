import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, type RefObject } from 'react';
import { useChat } from '../../../hooks';
import type { ListItem } from './list-items';

type ViewabilityHandler = NonNullable<FlashListProps<ListItem>['onViewableItemsChanged']>;

/** Returns the list's `onViewableItemsChanged`, which tells the read tracker what is on screen. */
export function useReadTracking(
  listRef: RefObject<FlashListRef<ListItem> | null>,
  items: readonly ListItem[],
  isChatVisible: boolean,
): ViewabilityHandler {
  const { readTracker } = useChat();

  // FlashList compares indexes, so it misses a new message at an index that was already viewable.
  useEffect(() => {
    listRef.current?.recomputeViewableItems();
  }, [listRef, items, isChatVisible]);

  useEffect(() => {
    if (!isChatVisible) return;
    return () => readTracker.setVisibleMessages([]);
  }, [readTracker, isChatVisible]);

  return useCallback<ViewabilityHandler>(
    ({ viewableItems }) => {
      if (isChatVisible) readTracker.setVisibleMessages(viewableItems.map(({ key }) => key));
    },
    [readTracker, isChatVisible],
  );
}
