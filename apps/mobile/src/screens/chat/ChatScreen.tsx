import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Screen } from '../../components';
import type { Message } from '../../database/message';
import { useHasEnded, useServices } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { durations } from '../../theme';
import { Composer } from './composer/Composer';
import { ChatBanners } from './header/ChatBanners';
import { ChatHeader } from './header/ChatHeader';
import { MessageList, type MessageListHandle } from './list/MessageList';
import { PartnerLeftFooter } from './PartnerLeftFooter';
import { MessageSheets, type MessageSheetName } from './sheet/MessageSheets';
import { UnsendRefusedSheet } from './UnsendRefusedSheet';
import { useNewMessageAnnouncements } from './use-new-message-announcements';
import { useTrackedMessage } from './use-tracked-message';

export function ChatScreen({ route, navigation }: ScreenProps<'Chat'>): ReactElement {
  const { haptics } = useServices().platform;
  const hasEnded = useHasEnded();
  const listRef = useRef<MessageListHandle>(null);
  const [selectedMessage, setSelectedMessage] = useTrackedMessage();
  const [openSheet, setOpenSheet] = useState<MessageSheetName | null>(null);
  const [replyTarget, setReplyTarget] = useTrackedMessage();
  const [editTarget, setEditTarget] = useTrackedMessage();
  const requestedMessageId = route.params?.messageId;

  useNewMessageAnnouncements();

  useEffect(() => {
    if (!requestedMessageId) return;
    listRef.current?.showMessage(requestedMessageId);
    navigation.setParams({ messageId: undefined });
  }, [requestedMessageId, navigation]);

  const startReply = useCallback(
    (message: Message) => {
      setEditTarget(null);
      setReplyTarget(message);
    },
    [setEditTarget, setReplyTarget],
  );

  const openOptions = useCallback(
    (message: Message) => {
      haptics.playEffect('impact');
      setSelectedMessage(message);
      setOpenSheet('options');
    },
    [haptics, setSelectedMessage],
  );

  // The other bubbles would compete with the one that the sheet lifts.
  const listOpacity = selectedMessage && openSheet === 'options' ? 0 : 1;
  const listStyle = useAnimatedStyle(() => ({
    opacity: withTiming(listOpacity, { duration: durations.sheet }),
  }));

  function handleSent(): void {
    setReplyTarget(null);
    listRef.current?.showSentMessage();
  }

  return (
    <Screen>
      <ChatHeader />
      <ChatBanners />
      {/* It pads only by the keyboard's overlap, so the keyboard replaces the bottom inset. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Animated.View style={[styles.fill, listStyle]}>
          <MessageList ref={listRef} onReply={startReply} onOpenOptions={openOptions} />
        </Animated.View>
        {hasEnded ? (
          <PartnerLeftFooter />
        ) : (
          <Composer
            replyTarget={replyTarget}
            editTarget={editTarget}
            onCloseReply={() => setReplyTarget(null)}
            onCloseEdit={() => setEditTarget(null)}
            onSent={handleSent}
          />
        )}
      </KeyboardAvoidingView>
      {selectedMessage && (
        <MessageSheets
          message={selectedMessage}
          openSheet={openSheet}
          onChangeSheet={setOpenSheet}
          onReply={startReply}
          onEdit={setEditTarget}
        />
      )}
      <UnsendRefusedSheet />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
