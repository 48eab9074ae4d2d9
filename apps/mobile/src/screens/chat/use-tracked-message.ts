import { useEffect, useState } from 'react';
import type { Message } from '../../database/message';
import { loadMessages } from '../../database/message-reads';
import { useChat } from '../../hooks';
import { logRejection } from '../../utils/errors';

/**
 * State that holds one message and follows its changes, also outside the timeline's window.
 * It becomes null when the message is unsent or deleted.
 */
export function useTrackedMessage(): [Message | null, (message: Message | null) => void] {
  const { conversation } = useChat();
  const [message, setMessage] = useState<Message | null>(null);
  const messageId = message?.id;

  useEffect(() => {
    if (!messageId) return;
    async function reloadMessage(id: string): Promise<void> {
      const [stored] = await loadMessages(conversation.database, [id]);
      const reloaded = stored && stored.state !== 'unsent' ? stored : null;
      setMessage((current) => (current?.id === id ? reloaded : current));
    }
    // A gesture can hand over a message that changed while the finger was down.
    logRejection('reloadMessage', reloadMessage(messageId));
    return conversation.messagesChanged.subscribe((changedIds) => {
      if (changedIds.has(messageId)) logRejection('reloadMessage', reloadMessage(messageId));
    });
  }, [conversation, messageId]);

  return [message, setMessage];
}
