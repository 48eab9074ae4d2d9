import { lazy, Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet, Sheet, Spinner } from '../../../components';
import type { Message } from '../../../database/message';
import { useChat, useHasEnded } from '../../../hooks';
import { hasContent } from '../../../messaging/message-rules';
import { spacing } from '../../../theme';
import { useMessageCommands } from '../use-message-commands';
import { LiftedMessage } from './LiftedMessage';
import { MessageOptions } from './MessageOptions';
import { QuickReactions } from './QuickReactions';

const EMOJI_PICKER_HEIGHT = 340;

// The emoji table is 400 kB, and most sessions never open the picker.
const EmojiPicker = lazy(async () => ({ default: (await import('./EmojiPicker')).EmojiPicker }));

export type MessageSheetName = 'options' | 'emoji' | 'delete';

interface MessageSheetsProps {
  message: Message;
  openSheet: MessageSheetName | null;
  onChangeSheet: (sheet: MessageSheetName | null) => void;
  onReply: (message: Message) => void;
  onEdit: (message: Message) => void;
}

/** The sheet that a long press opens, and the sheets that it leads to. */
export function MessageSheets({
  message,
  openSheet,
  onChangeSheet,
  onReply,
  onEdit,
}: MessageSheetsProps): ReactElement {
  const { t } = useTranslation();
  const { messages } = useChat();
  const { toggleReaction } = useMessageCommands();
  const hasEnded = useHasEnded();
  const canRespond = hasContent(message) && !hasEnded;
  const closeSheet = (): void => onChangeSheet(null);
  const selectReaction = (emoji: string): void => {
    closeSheet();
    toggleReaction(message, emoji);
  };

  return (
    <>
      <Sheet
        isOpen={openSheet === 'options'}
        label={t('chat.actions.title')}
        onClose={closeSheet}
        accessory={
          <LiftedMessage message={message}>
            {canRespond && (
              <QuickReactions
                selectedEmoji={message.ownReaction}
                onSelect={selectReaction}
                onOpenPicker={() => onChangeSheet('emoji')}
              />
            )}
          </LiftedMessage>
        }
      >
        <MessageOptions
          message={message}
          canRespond={canRespond}
          onReply={onReply}
          onEdit={onEdit}
          onDelete={() => onChangeSheet('delete')}
          onClose={closeSheet}
        />
      </Sheet>
      <Sheet isOpen={openSheet === 'emoji'} label={t('chat.reactions.more')} onClose={closeSheet}>
        <View style={styles.picker}>
          <Suspense fallback={<Spinner />}>
            <EmojiPicker onSelect={selectReaction} />
          </Suspense>
        </View>
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        isDestructive
        title={t('chat.delete.title')}
        description={t('chat.delete.body')}
        confirmLabel={t('chat.delete.confirm')}
        onConfirm={() => messages.deleteForMe(message.id)}
        onClose={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  picker: { height: EMOJI_PICKER_HEIGHT, justifyContent: 'center', marginHorizontal: -spacing.sm },
});
