import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '../../../components';
import { useChat, useIsScreenVisible } from '../../../hooks';
import { logRejection } from '../../../utils/errors';
import type { MessageHandlers } from '../bubble/InteractiveBubble';
import { JumpToLatestButton } from './JumpToLatestButton';
import { buildListItems, type ListItem } from './list-items';
import { MessageRow } from './MessageRow';
import { useListNavigation, type ListAnchor } from './use-list-navigation';
import { useReadTracking } from './use-read-tracking';
import { END_THRESHOLD, useScrollPosition } from './use-scroll-position';
import { useUnreadDivider } from './use-unread-divider';

/** In list heights. */
const PAGING_THRESHOLD = 1;
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 5, minimumViewTime: 150 };
/** Leaves some earlier messages in view above the anchor. */
const ANCHOR_PARAMS = { viewOffset: -96 };

export interface MessageListHandle {
  /** Scrolls to the message, however old, and highlights it. */
  showMessage: (messageId: string) => void;
  showSentMessage: () => void;
}

interface MessageListProps extends Omit<MessageHandlers, 'onShowMessage'> {
  ref: Ref<MessageListHandle>;
}

function getItemKey({ message }: ListItem): string {
  return message.id;
}

function getItemType({ message }: ListItem): string {
  return message.type;
}

/** Returns undefined for the end of the list. */
function findAnchorIndex(items: readonly ListItem[], anchor: ListAnchor): number | undefined {
  if (anchor.type === 'latest') return undefined;
  const index = items.findIndex(({ message, startsUnread }) =>
    anchor.type === 'message' ? message.id === anchor.id : startsUnread,
  );
  return index >= 0 ? index : undefined;
}

export function MessageList({ ref, onReply, onOpenOptions }: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const { timeline } = useChat();
  const { isLoaded, messages, hasOlder, hasNewer, unreadCount } = useStore(timeline.store);
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const isChatVisible = useIsScreenVisible();
  const { isAtEnd, listHandlers, handleContainerLayout } = useScrollPosition(
    listRef,
    messages.length,
  );
  const isAtLatest = isAtEnd && !hasNewer;
  const { dividerSortKey, clearDivider } = useUnreadDivider(isChatVisible && isAtLatest);
  const { anchor, listKey, highlightedId, showMessage, showLatest } = useListNavigation(listRef);
  const items = useMemo(
    () => buildListItems(messages, hasOlder, dividerSortKey),
    [messages, hasOlder, dividerSortKey],
  );
  const handleViewableItemsChanged = useReadTracking(listRef, items, isChatVisible);

  useEffect(() => timeline.setAtLatest(isAtLatest), [timeline, isAtLatest]);

  // A backlog usually arrives just after the app opens. Following it to its end would skip it.
  const scrollToDivider = useEffectEvent(() => {
    const index = findAnchorIndex(items, { type: 'unread' });
    if (isAtEnd && index !== undefined)
      void listRef.current?.scrollToIndex({ index, ...ANCHOR_PARAMS });
  });
  useLayoutEffect(() => scrollToDivider(), [dividerSortKey]);

  useImperativeHandle(ref, () => ({
    showMessage,
    showSentMessage(): void {
      clearDivider();
      if (!isAtLatest) showLatest();
    },
  }));

  const renderItem = useCallback<ListRenderItem<ListItem>>(
    ({ item }) => (
      <MessageRow
        {...item}
        isHighlighted={item.message.id === highlightedId}
        onReply={onReply}
        onOpenOptions={onOpenOptions}
        onShowMessage={showMessage}
      />
    ),
    [highlightedId, onReply, onOpenOptions, showMessage],
  );

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        {isLoaded && <EmptyState title={t('chat.empty.title')} body={t('chat.empty.body')} />}
      </ScrollView>
    );
  }
  const initialIndex = findAnchorIndex(items, anchor);
  return (
    <View onLayout={handleContainerLayout} style={styles.container}>
      <FlashList
        key={listKey}
        ref={listRef}
        testID="message-list"
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        initialScrollIndex={initialIndex}
        initialScrollIndexParams={initialIndex === undefined ? null : ANCHOR_PARAMS}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: hasNewer ? undefined : END_THRESHOLD,
          // The list stops following when another message arrives during an animated scroll.
          animateAutoScrollToBottom: false,
        }}
        onStartReached={hasOlder ? () => logRejection('loadOlder', timeline.loadOlder()) : null}
        onStartReachedThreshold={PAGING_THRESHOLD}
        onEndReached={hasNewer ? () => logRejection('loadNewer', timeline.loadNewer()) : null}
        onEndReachedThreshold={PAGING_THRESHOLD}
        {...listHandlers}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChanged}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      />
      {!isAtLatest && <JumpToLatestButton unreadCount={unreadCount} onPress={showLatest} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  empty: { flexGrow: 1 },
});
