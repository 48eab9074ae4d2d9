import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '../../../components';
import type { Message } from '../../../database/message';
import { useCopyText } from '../../../hooks';
import { formatCountdown } from '../../../i18n/formatters';
import { canEditMessage, getUnsendTimeLeftMs } from '../../../messaging/message-rules';
import { SECOND_MS } from '../../../utils/time';
import { useMessageCommands } from '../use-message-commands';
import { useServerTime } from '../use-server-time';

interface MessageOptionsProps {
  message: Message;
  /** False leaves only the options that do not involve the partner. */
  canRespond: boolean;
  onReply: (message: Message) => void;
  onEdit: (message: Message) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function MessageOptions({
  message,
  canRespond,
  onReply,
  onEdit,
  onDelete,
  onClose,
}: MessageOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { unsendMessage } = useMessageCommands();
  const copyText = useCopyText();
  const serverTime = useServerTime(SECOND_MS);
  const unsendTimeLeftMs = getUnsendTimeLeftMs(message, serverTime);
  const { body } = message;

  function selectOption(action: (message: Message) => void): void {
    onClose();
    action(message);
  }

  return (
    <>
      {canRespond && (
        <Row
          icon={Reply}
          isIconDirectional
          title={t('chat.actions.reply')}
          onPress={() => selectOption(onReply)}
        />
      )}
      {body !== null && (
        <Row
          icon={Copy}
          title={t('chat.actions.copy')}
          onPress={() => selectOption(() => copyText(body))}
        />
      )}
      {canRespond && canEditMessage(message, serverTime) && (
        <Row icon={Pencil} title={t('chat.actions.edit')} onPress={() => selectOption(onEdit)} />
      )}
      {canRespond && unsendTimeLeftMs > 0 && (
        <Row
          testID="action-unsend"
          icon={Undo2}
          isIconDirectional
          title={t('chat.actions.unsend')}
          trailing={
            message.state !== 'queued' && (
              <Text variant="caption" color="textSecondary" isTabular>
                {t('format.timeLeft', { time: formatCountdown(unsendTimeLeftMs) })}
              </Text>
            )
          }
          onPress={() => selectOption(unsendMessage)}
        />
      )}
      <Row
        icon={Trash}
        title={t('chat.actions.deleteForMe')}
        isDestructive
        hasBorder={false}
        onPress={onDelete}
      />
    </>
  );
}
