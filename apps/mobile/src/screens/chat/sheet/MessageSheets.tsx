import { lazy, Suspense, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmSheet, Sheet, Spinner } from '../../../components';
import type { Message } from '../../../database/message';
import { useChat } from '../../../hooks';
import { hasContent } from '../../../messaging/message-rules';
import { useHasEnded } from '../use-has-ended';
import { useMessageCommands } from '../use-message-commands';
import { useTrackedMessage } from '../use-tracked-message';
import { LiftedMessage } from './LiftedMessage';
import { MessageOptions } from './MessageOptions';
import { QuickReactions } from './QuickReactions';

const EMOJI_PICKER_HEIGHT = 340;

// The emoji table is 400 kB, and most sessions never open the picker.
const EmojiPicker = lazy(async () => ({ default: (await import('./EmojiPicker')).EmojiPicker }));

export interface MessageSheetsHandle {
  openOptions: (message: Message) => void;
}

interface MessageSheetsProps {
  ref: Ref<MessageSheetsHandle>;
  onReply: (message: Message) => void;
  onEdit: (message: Message) => void;
}

/** The sheet that a long press opens, and the sheets that it leads to. */
export function MessageSheets({ ref, onReply, onEdit }: MessageSheetsProps): ReactElement | null {
  const { t } = useTranslation();
  const { messages } = useChat();
  const { toggleReaction } = useMessageCommands();
  const hasEnded = useHasEnded();
  const [message, setMessage] = useTrackedMessage();
  const [openSheet, setOpenSheet] = useState<'options' | 'emoji' | 'delete' | null>(null);

  useImperativeHandle(ref, () => ({
    openOptions(selectedMessage): void {
      setMessage(selectedMessage);
      setOpenSheet('options');
    },
  }));

  if (!message) return null;
  const canRespond = hasContent(message) && !hasEnded;
  const closeSheet = (): void => setOpenSheet(null);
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
                onOpenPicker={() => setOpenSheet('emoji')}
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
          onDelete={() => setOpenSheet('delete')}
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
  picker: { height: EMOJI_PICKER_HEIGHT, justifyContent: 'center' },
});
