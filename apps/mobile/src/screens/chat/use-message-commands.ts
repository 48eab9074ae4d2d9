import type { Message } from '../../database/message';
import { useChat, useRejectionToast, useServices } from '../../hooks';

export interface MessageCommands {
  /** Sets the user's reaction, or removes it when it is already `emoji`. */
  toggleReaction: (message: Message, emoji: string) => void;
  retryMessage: (message: Message) => void;
  unsendMessage: (message: Message) => void;
}

/** The actions that take effect at once. Each reports its failure in a toast. */
export function useMessageCommands(): MessageCommands {
  const { messages } = useChat();
  const { haptics } = useServices().platform;
  const showRejection = useRejectionToast();

  return {
    toggleReaction({ id, ownReaction }, emoji) {
      haptics.playEffect('selection');
      showRejection('setReaction', messages.setReaction(id, ownReaction === emoji ? null : emoji));
    },
    retryMessage: ({ id }) => showRejection('retryMessage', messages.retryMessage(id)),
    unsendMessage: ({ id }) => showRejection('unsendMessage', messages.unsendMessage(id)),
  };
}
