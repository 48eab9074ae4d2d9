import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent } from 'react-native';

/** The distance that still counts as the end, as a fraction of the list's height. */
export const END_THRESHOLD = 0.2;

interface ScrollPosition<Item> {
  isAtEnd: boolean;
  listHandlers: Pick<FlashListProps<Item>, 'onScroll' | 'onLoad'>;
  /** Keeps the end in view while the keyboard, the composer or a banner takes space. */
  handleContainerLayout: (event: LayoutChangeEvent) => void;
}

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distance <= END_THRESHOLD * layoutMeasurement.height;
}

export function useScrollPosition<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  itemCount: number,
): ScrollPosition<Item> {
  const [isAtEnd, setIsAtEnd] = useState(true);
  const heightRef = useRef(0);

  // A list that mounts without scrolling sends no scroll event.
  function handleLoad(): void {
    setIsAtEnd(listRef.current?.computeVisibleIndices().endIndex === itemCount - 1);
  }

  function handleContainerLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (isAtEnd && layout.height < heightRef.current)
      listRef.current?.scrollToEnd({ animated: false });
    heightRef.current = layout.height;
  }

  return {
    isAtEnd,
    listHandlers: {
      onLoad: handleLoad,
      onScroll: ({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent)),
    },
    handleContainerLayout,
  };
}
