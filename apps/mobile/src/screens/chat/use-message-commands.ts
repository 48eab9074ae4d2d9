import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../components';
import type { Message } from '../../database/message';
import { useChat, useServices } from '../../hooks';
import { getErrorText } from '../../i18n/error-text';
import { logError } from '../../utils/errors';

export interface MessageCommands {
  /** Sets the user's reaction, or removes it when it is already `emoji`. */
  toggleReaction: (message: Message, emoji: string) => void;
  retryMessage: (message: Message) => void;
  unsendMessage: (message: Message) => void;
  copyText: (text: string) => void;
  openLink: (href: string) => void;
}

/** The actions that take effect at once. Each reports its failure in a toast. */
export function useMessageCommands(): MessageCommands {
  const { t } = useTranslation();
  const { messages } = useChat();
  const { platform } = useServices();

  return useMemo(() => {
    function reportFailure(operation: string, promise: Promise<unknown>): void {
      promise.catch((error: unknown) => {
        logError(operation, error);
        showErrorToast(getErrorText(t, error));
      });
    }
    return {
      toggleReaction({ id, ownReaction }, emoji) {
        platform.haptics.playEffect('selection');
        reportFailure(
          'setReaction',
          messages.setReaction(id, ownReaction === emoji ? null : emoji),
        );
      },
      retryMessage: ({ id }) => reportFailure('retryMessage', messages.retryMessage(id)),
      unsendMessage: ({ id }) => reportFailure('unsendMessage', messages.unsendMessage(id)),
      copyText(text) {
        const showConfirmation = (): void => showToast(t('common.copied'));
        reportFailure('copyText', platform.clipboard.copyText(text).then(showConfirmation));
      },
      openLink: (href) => reportFailure('openUrl', platform.externalApps.openUrl(href)),
    };
  }, [t, messages, platform]);
}
